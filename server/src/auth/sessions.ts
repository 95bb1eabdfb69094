import { subDays } from 'date-fns/subDays';

import type { Session } from '../../../src/domain/api/accountSchemas';
import { RuleError } from '../../../src/domain/errors';
import type { Repositories } from '../database';
import type { ServerContext } from '../serverContext';
import type { Account, Caller } from './authRepositories';
import { computeSha256, generateToken } from './tokens';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;

function createUnknownTokenError(): RuleError {
  return new RuleError('unauthenticated', 'bearer token does not match a session');
}

export async function requireAccount(
  { sessions }: Repositories,
  tokenHash: string,
): Promise<Account> {
  const account = await sessions.findAccount(tokenHash);
  if (account === undefined) throw createUnknownTokenError();
  return account;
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
  const { user, membership } = await requireAccount(transaction, tokenHash);
  return { token, userId, teamId: membership?.teamId ?? null, email: user.email };
}

export async function authenticateToken(
  { database, getCurrentTime }: ServerContext,
  token: string,
): Promise<Caller> {
  const caller = await database.sessions.findCaller(computeSha256(token));
  if (caller === undefined) throw createUnknownTokenError();

  const { tokenHash, lastUsedAt } = caller;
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

/** Locks the user and returns the current state of `account`, or throws if its session has ended. */
export async function lockAccount(transaction: Repositories, account: Account): Promise<Account> {
  await transaction.users.lockUser(account.user.email);
  return requireAccount(transaction, account.session.tokenHash);
}
