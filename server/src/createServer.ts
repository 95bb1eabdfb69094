import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastify, { LogController, type FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './auth/accountRoutes';
import { registerSignInLinkPage } from './auth/signInLinkPage';
import { registerSignInRoutes } from './auth/signInRoutes';
import { registerAuthentication } from './http/authentication';
import { handleError, handleUnknownRoute } from './http/errorResponses';
import { registerHealthRoute } from './http/healthRoute';
import {
  createLoggerOptions,
  logRequestOnClose,
  registerRequestLog,
  type LogStream,
} from './http/logging';
import { registerRateLimit } from './http/rateLimit';
import { registerBodyParsers } from './http/requestParsing';
import { registerSecurityHeaders } from './http/securityHeaders';
import { registerPhotoRoutes } from './photos/photoRoutes';
import type { ServerContext } from './serverContext';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerTeamRoutes } from './teams/teamRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
// Longer than the two minutes that the phone allows for a photo upload.
const REQUEST_TIMEOUT_MS = 150_000;

interface ServerOptions extends ServerContext {
  /** IP addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** Null turns logging off. */
  logStream: LogStream | null;
}

/** Returns a server that is not listening yet. Closing it closes `context.database`. */
export async function createServer({
  trustedProxies,
  logStream,
  ...context
}: ServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    logger: createLoggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The router rejects a malformed URL before any hook runs.
    frameworkErrors(error, request, reply) {
      logRequestOnClose(request, reply);
      handleError(error, request, reply);
    },
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onClose', () => context.database.close());
  registerRequestLog(server);
  registerSecurityHeaders(server);
  registerBodyParsers(server);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerRateLimit(server, context.rateLimitPerMinute);

  registerHealthRoute(server, context);
  registerSignInRoutes(server, context);

  await server.register(async (htmlScope) => {
    await htmlScope.register(helmet);
    registerSignInLinkPage(htmlScope);
  });

  await server.register(async (authenticatedScope) => {
    registerAuthentication(authenticatedScope, context);
    registerAccountRoutes(authenticatedScope, context);
    registerTeamRoutes(authenticatedScope, context);
    registerSyncRoutes(authenticatedScope, context);
    registerPhotoRoutes(authenticatedScope, context);
  });
  return server;
}
