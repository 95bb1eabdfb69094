import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { sendRuleError } from '../../server/src/http/errorResponses';
import { pushRequestSchema } from '../../src/domain/api/syncSchemas';
import { parseInput, RuleError } from '../../src/domain/errors';
import { createIntegerSchema, defaultToNull } from '../../src/domain/fieldSchemas';

const FAULTS_PATH = '/dev/faults';

const faultsSchema = v.strictObject({
  /** Delays every request. */
  delayMs: v.optional(createIntegerSchema(0, 600_000), 0),
  /** Answers every request with this status instead of running it. */
  failureStatus: defaultToNull(createIntegerSchema(500, 599)),
  /** Rejects the first mutation of every push with 409. */
  isPushRejected: v.optional(v.boolean(), false),
});

/** Adds `PUT /dev/faults`, whose body replaces the active faults. `{}` clears them. */
export function registerFaultInjection(server: FastifyInstance): void {
  let faults = parseInput(faultsSchema, {});

  server.put(FAULTS_PATH, async (request) => {
    faults = parseInput(faultsSchema, request.body);
    return faults;
  });

  server.addHook('preHandler', async (request, reply) => {
    const route = request.routeOptions.url;
    if (route === FAULTS_PATH) return;

    const { delayMs, failureStatus, isPushRejected } = faults;
    if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });

    if (failureStatus !== null) {
      const error = { code: 'internal_error', message: `failure injected by ${FAULTS_PATH}` };
      await reply.code(failureStatus).send({ error });
    } else if (isPushRejected && request.method === 'POST' && route === '/sync') {
      const [mutation] = parseInput(pushRequestSchema, request.body).mutations;
      if (mutation === undefined) return;
      const error = new RuleError('record_immutable', `rejection injected by ${FAULTS_PATH}`);
      await sendRuleError(reply, error, {
        rejectedMutationId: mutation.id,
        appliedMutationIds: [],
      });
    }
  });
}
