import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write: (line: string) => void;
}

/**
 * Describes the root cause by its type, code and stack frames. Its message is left out, because
 * database and SMTP errors quote query parameters and email addresses.
 */
function serializeError(error: Error): { type: string; message: string; stack: string } {
  if (error.cause instanceof Error) return serializeError(error.cause);
  return {
    type: error.constructor.name,
    message: 'code' in error ? `code ${String(error.code)}` : 'no code',
    stack: error.stack?.replace(error.message, '[redacted]') ?? '',
  };
}

export function createLoggerOptions(stream: LogStream | null): FastifyServerOptions['logger'] {
  if (stream === null) return false;
  return {
    stream,
    serializers: {
      // The route pattern replaces the URL, whose query can hold a sign-in token.
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err: serializeError,
    },
  };
}

/** Replaces Fastify's two lines a request with one, because each line is a blocking write. */
export function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', async (request, reply) => {
    const details = { req: request, res: reply, responseTime: reply.elapsedTime };
    request.log.info(details, 'request completed');
  });
}
