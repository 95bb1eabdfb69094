import { execFileSync } from 'node:child_process';
import path from 'node:path';

import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { HEADLESS_EXPO_ENVIRONMENT } from '../../expoEnvironment';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist');

interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** `exportFlags` go to `expo export`. */
export function exportPreview(exportFlags: string[] = []): void {
  execFileSync('npm', ['run', 'export:preview', '--', ...exportFlags], {
    env: { ...process.env, ...HEADLESS_EXPO_ENVIRONMENT },
    // After a failure, the error message holds the standard error output.
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}

/** Serves the output of `exportPreview` on a free port, with `/api` proxied to `apiUrl`. */
export async function servePreview(apiUrl: string): Promise<PreviewServer> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyHttpProxy, { upstream: apiUrl, prefix: '/api' });
  await server.register(fastifyStatic, { root: EXPORT_DIRECTORY });
  server.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
