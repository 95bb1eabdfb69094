import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import { RuleError } from '../../../src/domain/errors';

/** Gives a route its own request counter for each IP address. */
export const RATE_LIMITED_ROUTE: RouteShorthandOptions = { config: { rateLimit: {} } };

export async function registerRateLimit(
  server: FastifyInstance,
  rateLimitPerMinute: number,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new RuleError('rate_limited', `route allows ${max} requests per minute from one IP address`),
  });
}
