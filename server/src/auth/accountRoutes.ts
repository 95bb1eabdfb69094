import type { FastifyInstance } from 'fastify';

import {
  setPasswordRequestSchema,
  type AccountResponse,
} from '../../../src/domain/api/accountSchemas';
import { parseInput } from '../../../src/domain/errors';
import { getCaller, loadAccount } from '../http/authentication';
import { RATE_LIMITED_ROUTE } from '../http/rateLimit';
import type { ServerContext } from '../serverContext';
import { leaveOrDeleteTeam } from '../teams/memberRemoval';
import { isCurrentPasswordRequired, setPassword } from './passwords';

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database, getCurrentTime } = context;

  server.post('/auth/logout', async (request, reply) => {
    await database.sessions.deleteSession(getCaller(request).tokenHash);
    return reply.code(204).send();
  });

  server.get('/account', async (request): Promise<AccountResponse> => {
    const account = await loadAccount(context, request);
    const { user, membership } = account;
    return {
      userId: user.id,
      teamId: membership?.teamId ?? null,
      email: user.email,
      isEmailVerified: user.isEmailVerified,
      displayName: membership?.displayName ?? user.displayName,
      isCurrentPasswordRequired: isCurrentPasswordRequired(account, getCurrentTime()),
      databaseEpoch: getCaller(request).databaseEpoch,
    };
  });

  server.put('/account/password', RATE_LIMITED_ROUTE, async (request, reply) => {
    const body = parseInput(setPasswordRequestSchema, request.body);
    await setPassword(context, await loadAccount(context, request), body);
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    const { user, membership } = await loadAccount(context, request);
    await database.runTransaction(async (transaction) => {
      if (membership !== null) await leaveOrDeleteTeam(transaction, membership, getCurrentTime());
      await transaction.users.deleteUser(user.id);
    });
    return reply.code(204).send();
  });
}
