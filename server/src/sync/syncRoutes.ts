import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { pushRequestSchema } from '../../../src/domain/api/syncSchemas';
import { parseInput } from '../../../src/domain/errors';
import { MAX_PUSH_BYTES } from '../../../src/domain/limits';
import { getCaller, requireMembership } from '../http/authentication';
import { sendRuleError } from '../http/errorResponses';
import type { ServerContext } from '../serverContext';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';

const pullQuerySchema = v.object({
  since: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number), v.safeInteger()), '0'),
});

export function registerSyncRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get('/sync', async (request) => {
    const membership = requireMembership(request);
    const { since } = parseInput(pullQuerySchema, request.query);
    return pullChanges(context.database, getCaller(request), membership, since);
  });

  server.post('/sync', { bodyLimit: MAX_PUSH_BYTES }, async (request, reply) => {
    const membership = requireMembership(request);
    const { mutations } = parseInput(pushRequestSchema, request.body);
    const { appliedMutationIds, rejection } = await pushMutations(context, membership, mutations);
    if (rejection === null) return { appliedMutationIds };
    return sendRuleError(reply, rejection.error, {
      rejectedMutationId: rejection.mutationId,
      appliedMutationIds,
    });
  });
}
