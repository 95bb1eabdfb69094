import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Creates Helmet's middleware once; @fastify/helmet creates it again for each request. */
export function registerSecurityHeaders(server: FastifyInstance): void {
  const setHelmetHeaders = helmet();
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('Cache-Control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, () => done());
  });
}
