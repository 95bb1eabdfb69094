import type { FastifyInstance, FastifyRequest } from 'fastify';

import { TEAM_ID_HEADER } from '../../../src/domain/api/syncSchemas';
import { RuleError } from '../../../src/domain/errors';
import type { Account, Caller } from '../auth/authRepositories';
import { authenticateToken, requireAccount } from '../auth/sessions';
import type { ServerContext } from '../serverContext';
import type { Membership } from '../teams/teamRepository';

const CALLER_DECORATOR = 'caller';

/** Makes every route of `scope` require a session, which is checked before the body is read. */
export function registerAuthentication(scope: FastifyInstance, context: ServerContext): void {
  scope.decorateRequest(CALLER_DECORATOR, null);
  scope.addHook('preParsing', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token === undefined) {
      throw new RuleError('unauthenticated', 'Authorization header must be "Bearer <token>"');
    }
    request.setDecorator<Caller>(CALLER_DECORATOR, await authenticateToken(context, token));
  });
}

export function getCaller(request: FastifyRequest): Caller {
  return request.getDecorator<Caller>(CALLER_DECORATOR);
}

export function loadAccount(
  { database }: ServerContext,
  request: FastifyRequest,
): Promise<Account> {
  return requireAccount(database, getCaller(request).tokenHash);
}

export function requireMembership(request: FastifyRequest): Membership {
  const { membership } = getCaller(request);
  if (membership === null) throw new RuleError('not_a_member', 'user does not belong to a team');

  const expectedTeamId = request.headers[TEAM_ID_HEADER];
  if (expectedTeamId !== undefined && expectedTeamId !== membership.teamId) {
    throw new RuleError('not_a_member', `user does not belong to the team in ${TEAM_ID_HEADER}`);
  }
  return membership;
}
