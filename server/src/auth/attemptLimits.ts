import { addMinutes } from 'date-fns/addMinutes';

import { RuleError } from '../../../src/domain/errors';
import type { ServerContext } from '../serverContext';
import { computeSha256 } from './tokens';

const ATTEMPT_LIMITS = {
  password: { maxCount: 10, windowMinutes: 15 },
  signInLink: { maxCount: 5, windowMinutes: 15 },
  // Spans links, because each new link would otherwise grant more guesses at six digits.
  verificationCode: { maxCount: 20, windowMinutes: 24 * 60 },
  inviteCode: { maxCount: 10, windowMinutes: 15 },
};

type AttemptType = keyof typeof ATTEMPT_LIMITS;

function getCounterKey(type: AttemptType, email: string): string {
  return `${type}:${computeSha256(email)}`;
}

/**
 * Counts one attempt for `email` and throws `rate_limited` above the limit. Call it before checking
 * the secret, so that concurrent requests cannot exceed the limit.
 */
export async function countAttempt(
  { database, getCurrentTime }: ServerContext,
  type: AttemptType,
  email: string,
): Promise<void> {
  const { maxCount, windowMinutes } = ATTEMPT_LIMITS[type];
  const currentTime = getCurrentTime();
  const attemptCount = await database.attempts.incrementCounter(
    getCounterKey(type, email),
    currentTime,
    addMinutes(currentTime, windowMinutes),
  );
  if (attemptCount > maxCount) {
    throw new RuleError(
      'rate_limited',
      `${type} allows ${maxCount} attempts per account in ${windowMinutes} minutes`,
    );
  }
}

export function resetAttempts(
  { database }: ServerContext,
  type: AttemptType,
  email: string,
): Promise<void> {
  return database.attempts.deleteCounter(getCounterKey(type, email));
}
