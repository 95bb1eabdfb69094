import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { parseInput } from '../../../src/domain/errors';
import { idSchema } from '../../../src/domain/fieldSchemas';

const idParametersSchema = v.object({ id: idSchema });

export function parseIdParameter(request: FastifyRequest): string {
  return parseInput(idParametersSchema, request.params).id;
}

/** Accepts an empty JSON body, and passes a body of an unknown content type on as a `Buffer`. */
export function registerBodyParsers(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}
