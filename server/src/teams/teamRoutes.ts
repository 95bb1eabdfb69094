import type { FastifyInstance } from 'fastify';

import {
  createTeamRequestSchema,
  joinTeamRequestSchema,
  transferOwnershipRequestSchema,
} from '../../../src/domain/api/teamSchemas';
import { parseInput } from '../../../src/domain/errors';
import { loadAccount, requireMembership } from '../http/authentication';
import { RATE_LIMITED_ROUTE } from '../http/rateLimit';
import { parseIdParameter } from '../http/requestParsing';
import type { ServerContext } from '../serverContext';
import { removeMember } from './memberRemoval';
import { replaceInviteCode, transferOwnership } from './ownerActions';
import { createTeam, joinTeam } from './teamSetup';

export function registerTeamRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/teams', async (request, reply) => {
    const body = parseInput(createTeamRequestSchema, request.body);
    const response = await createTeam(context, await loadAccount(context, request), body);
    return reply.code(201).send(response);
  });

  server.post('/teams/join', RATE_LIMITED_ROUTE, async (request) => {
    const body = parseInput(joinTeamRequestSchema, request.body);
    return joinTeam(context, await loadAccount(context, request), body);
  });

  server.post('/teams/invite-code', async (request) => ({
    inviteCode: await replaceInviteCode(context, requireMembership(request)),
  }));

  server.put('/teams/owner', async (request, reply) => {
    const membership = requireMembership(request);
    const { memberId } = parseInput(transferOwnershipRequestSchema, request.body);
    await transferOwnership(context, membership, memberId);
    return reply.code(204).send();
  });

  server.delete('/members/:id', async (request, reply) => {
    await removeMember(context, requireMembership(request), parseIdParameter(request));
    return reply.code(204).send();
  });
}
