import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import type {
  LoginRequest,
  Session,
  SetPasswordRequest,
  SignUpRequest,
} from '../../../src/domain/api/accountSchemas';
import { RuleError } from '../../../src/domain/errors';
import type { ServerContext } from '../serverContext';
import { countAttempt, resetAttempts } from './attemptLimits';
import type { Account } from './authRepositories';
import { createSession, lockAccount } from './sessions';

// The algorithm defaults to Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether an accented letter is one code point or two.
const UNICODE_FORM = 'NFKC';

function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM), ARGON2_OPTIONS);
}

/** Counts a mismatch against the attempt limit of `email`. */
async function verifyPassword(
  context: ServerContext,
  { email, password }: LoginRequest,
  passwordHash: string | null,
): Promise<boolean> {
  await countAttempt(context, 'password', email);
  if (passwordHash === null) {
    // Takes as long as a comparison, so that timing does not reveal which accounts have a password.
    await hashPassword(password);
    return false;
  }
  const isMatch = await verify(passwordHash, password.normalize(UNICODE_FORM));
  if (isMatch) await resetAttempts(context, 'password', email);
  return isMatch;
}

export async function signUp(
  { database, getCurrentTime }: ServerContext,
  { email, password, displayName }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const user = { id: randomUUID(), email, displayName, passwordHash, isEmailVerified: false };
  return database.runTransaction(async (transaction) => {
    const isInserted = await transaction.users.insertUser(user);
    if (!isInserted) throw new RuleError('email_taken', 'email already has an account');
    return createSession(transaction, user.id, getCurrentTime());
  });
}

function createCredentialsError(): RuleError {
  return new RuleError('invalid_credentials', 'email and password do not match an account');
}

export async function logIn(context: ServerContext, request: LoginRequest): Promise<Session> {
  const { database, getCurrentTime } = context;
  const passwordHash = (await database.users.findUser(request.email))?.passwordHash ?? null;
  if (!(await verifyPassword(context, request, passwordHash))) throw createCredentialsError();

  return database.runTransaction(async (transaction) => {
    // The password may have been changed or cleared while it was being verified.
    const user = await transaction.users.lockUser(request.email);
    if (user?.passwordHash !== passwordHash) throw createCredentialsError();
    return createSession(transaction, user.id, getCurrentTime());
  });
}

export function isCurrentPasswordRequired({ user, session }: Account, currentTime: Date): boolean {
  const { passwordResetExpiresAt } = session;
  const canReset = passwordResetExpiresAt !== null && currentTime < passwordResetExpiresAt;
  return user.passwordHash !== null && !canReset;
}

/** Ends every session of the user except `account.session`. */
export async function setPassword(
  context: ServerContext,
  account: Account,
  { password, currentPassword }: SetPasswordRequest,
): Promise<void> {
  const { user, session } = account;
  const currentTime = context.getCurrentTime();
  if (isCurrentPasswordRequired(account, currentTime)) {
    const credentials = { email: user.email, password: currentPassword ?? '' };
    if (!(await verifyPassword(context, credentials, user.passwordHash))) {
      throw new RuleError('wrong_password', 'currentPassword is missing or does not match');
    }
  }

  const passwordHash = await hashPassword(password);
  await context.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, account);
    await transaction.users.updateUser(user.id, { passwordHash });
    await transaction.sessions.deleteUserSessions(user.id);
    await transaction.sessions.insertSession({
      ...session,
      lastUsedAt: currentTime,
      passwordResetExpiresAt: null,
    });
  });
  await resetAttempts(context, 'password', user.email);
}
