import type { FastifyInstance } from 'fastify';

import { RuleError } from '../../../src/domain/errors';
import type { ServerContext } from '../serverContext';

export function registerHealthRoute(server: FastifyInstance, { database }: ServerContext): void {
  server.get('/health', { logLevel: 'warn' }, async (request) => {
    try {
      await database.checkConnection();
    } catch (error) {
      request.log.error({ err: error }, 'database health check failed');
      throw new RuleError('database_unavailable', 'database did not answer');
    }
    return { status: 'ok' };
  });
}
