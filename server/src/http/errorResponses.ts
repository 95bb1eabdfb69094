import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HTTP_STATUS_BY_ERROR_CODE, RuleError } from '../../../src/domain/errors';

export function sendRuleError(
  reply: FastifyReply,
  { code, message }: RuleError,
  additionalFields: object = {},
): FastifyReply {
  return reply
    .code(HTTP_STATUS_BY_ERROR_CODE[code])
    .send({ error: { code, message }, ...additionalFields });
}

function convertToRuleError(error: FastifyError | RuleError, request: FastifyRequest): RuleError {
  if (error instanceof RuleError) return error;

  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new RuleError('payload_too_large', `body must be at most ${bodyLimit} bytes`);
  }
  if (statusCode < 500) return new RuleError('invalid_request', error.message);
  return new RuleError('internal_error', 'internal server error');
}

export function handleError(
  error: FastifyError | RuleError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const ruleError = convertToRuleError(error, request);
  if (ruleError.code === 'internal_error') request.log.error({ err: error }, 'request failed');
  sendRuleError(reply, ruleError);
}

export function handleUnknownRoute(_request: FastifyRequest, reply: FastifyReply): void {
  sendRuleError(reply, new RuleError('not_found', 'no route matches the method and path'));
}
