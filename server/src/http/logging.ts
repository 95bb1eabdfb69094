import type { FastifyInstance, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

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

/**
 * Replaces Fastify's two lines a request with one, because each line is a blocking write. An
 * `onResponse` hook would miss a request whose connection closes before the response.
 */
export function logRequestOnClose(request: FastifyRequest, reply: FastifyReply): void {
  reply.raw.once('close', () => {
    const details = { req: request, responseTime: reply.elapsedTime };
    if (reply.raw.writableEnded) request.log.info({ ...details, res: reply }, 'request completed');
    else request.log.info(details, 'request aborted');
  });
}

export function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onRequest', (request, reply, done) => {
    logRequestOnClose(request, reply);
    done();
  });
}
