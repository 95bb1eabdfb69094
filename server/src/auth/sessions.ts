import { subDays } from 'date-fns/subDays';

import type { Session } from '../../../src/domain/api/accountSchemas';
import { RuleError } from '../../../src/domain/errors';
import type { Repositories } from '../database';
import type { ServerContext } from '../serverContext';
import type { Caller } from './authRepositories';
import { computeSha256, generateToken } from './tokens';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;

async function requireCaller({ sessions }: Repositories, tokenHash: string): Promise<Caller> {
  const caller = await sessions.findCaller(tokenHash);
  if (caller === undefined) {
    throw new RuleError('unauthenticated', 'bearer token does not match a session');
  }
  return caller;
}

export async function createSession(
  transaction: Repositories,
  userId: string,
  currentTime: Date,
  passwordResetExpiresAt: Date | null = null,
): Promise<Session> {
  const token = generateToken();
  const tokenHash = computeSha256(token);
  await transaction.sessions.insertSession({
    tokenHash,
    userId,
    lastUsedAt: currentTime,
    passwordResetExpiresAt,
  });
  const { user, membership } = await requireCaller(transaction, tokenHash);
  return { token, userId, teamId: membership?.teamId ?? null, email: user.email };
}

export async function authenticateToken(
  { database, getCurrentTime }: ServerContext,
  token: string,
): Promise<Caller> {
  const caller = await requireCaller(database, computeSha256(token));
  const { tokenHash, lastUsedAt } = caller.session;
  const currentTime = getCurrentTime();
  if (lastUsedAt < subDays(currentTime, SESSION_IDLE_TIMEOUT_DAYS)) {
    throw new RuleError(
      'unauthenticated',
      `session expired after ${SESSION_IDLE_TIMEOUT_DAYS} days without use`,
    );
  }
  // At most once a day, so that polling does not write.
  if (lastUsedAt < subDays(currentTime, 1)) {
    await database.sessions.setLastUsedTime(tokenHash, currentTime);
  }
  return caller;
}

/** Locks the user and returns the caller's current state, or throws if the session has ended. */
export async function lockCaller(transaction: Repositories, caller: Caller): Promise<Caller> {
  await transaction.users.lockUser(caller.user.email);
  return requireCaller(transaction, caller.session.tokenHash);
}
