import { randomInt, randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  type RedeemLinkRequest,
  type RedeemLinkResponse,
} from '../../../src/domain/api/accountSchemas';
import { RuleError } from '../../../src/domain/errors';
import type { Repositories } from '../database';
import type { Mail } from '../mail/mailer';
import { buildSignInMail } from '../mail/signInMail';
import type { ServerContext } from '../serverContext';
import { countAttempt, resetAttempts } from './attemptLimits';
import type { SignInLink, User } from './authRepositories';
import { createSession } from './sessions';
import { SIGN_IN_LINK_PATH } from './signInLinkPage';
import { computeSha256, generateToken } from './tokens';

const MAX_CODE_ATTEMPT_COUNT = 5;
const PASSWORD_RESET_WINDOW_MINUTES = 15;

/** Stores a new link for `email` and returns the mail that carries it. */
export async function createSignInLink(context: ServerContext, email: string): Promise<Mail> {
  await countAttempt(context, 'signInLink', email);
  const token = generateToken();
  const verificationCode = String(randomInt(1_000_000)).padStart(6, '0');
  await context.database.signInLinks.saveLink({
    email,
    tokenHash: computeSha256(token),
    codeHash: computeSha256(verificationCode),
    codeAttemptCount: 0,
    expiresAt: addMinutes(context.getCurrentTime(), SIGN_IN_LINK_LIFETIME_MINUTES),
  });
  const linkUrl = `${context.publicUrl}${SIGN_IN_LINK_PATH}?token=${token}`;
  return buildSignInMail(email, linkUrl, verificationCode);
}

function requireUsableLink(link: SignInLink | undefined, currentTime: Date): SignInLink {
  if (
    link === undefined ||
    link.expiresAt <= currentTime ||
    link.codeAttemptCount > MAX_CODE_ATTEMPT_COUNT
  ) {
    throw new RuleError('link_expired', 'sign-in link is used, expired or out of attempts');
  }
  return link;
}

async function resolveTokenHash(
  context: ServerContext,
  request: RedeemLinkRequest,
): Promise<string> {
  if ('linkToken' in request) return computeSha256(request.linkToken);

  const link = requireUsableLink(
    await context.database.signInLinks.incrementCodeAttempts(request.email),
    context.getCurrentTime(),
  );
  await countAttempt(context, 'verificationCode', request.email);
  if (computeSha256(request.verificationCode) !== link.codeHash) {
    throw new RuleError('invalid_verification_code', 'verificationCode does not match');
  }
  return link.tokenHash;
}

async function lockOrCreateUser({ users }: Repositories, email: string): Promise<User> {
  await users.insertUser({
    id: randomUUID(),
    email,
    displayName: null,
    passwordHash: null,
    isEmailVerified: true,
  });
  const user = await users.lockUser(email);
  if (user === undefined) throw new RuleError('link_expired', 'account was deleted during sign-in');
  return user;
}

export async function redeemSignInLink(
  context: ServerContext,
  request: RedeemLinkRequest,
): Promise<RedeemLinkResponse> {
  const tokenHash = await resolveTokenHash(context, request);
  const currentTime = context.getCurrentTime();

  const response = await context.database.runTransaction(async (transaction) => {
    const link = await transaction.signInLinks.consumeLink(tokenHash);
    const { email } = requireUsableLink(link, currentTime);
    const user = await lockOrCreateUser(transaction, email);

    // Sign-up does not verify the address, so the password may have been set by someone else.
    const isPasswordCleared = !user.isEmailVerified;
    if (isPasswordCleared) {
      await transaction.users.updateUser(user.id, { passwordHash: null, isEmailVerified: true });
      await transaction.sessions.deleteUserSessions(user.id);
    }
    const passwordResetExpiresAt = addMinutes(currentTime, PASSWORD_RESET_WINDOW_MINUTES);
    const session = await createSession(transaction, user.id, currentTime, passwordResetExpiresAt);
    return { ...session, isPasswordCleared };
  });

  await resetAttempts(context, 'signInLink', response.email);
  await resetAttempts(context, 'verificationCode', response.email);
  return response;
}
