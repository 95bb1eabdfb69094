import type { Membership } from '../teams/teamRepository';

export interface User {
  id: string;
  email: string;
  displayName: string | null;
  passwordHash: string | null;
  /** True once a sign-in link for `email` has been redeemed. */
  isEmailVerified: boolean;
}

export interface UserRepository {
  /** Returns false, and stores nothing, when `user.email` is taken. */
  insertUser: (user: User) => Promise<boolean>;
  findUser: (email: string) => Promise<User | undefined>;
  /** Like `findUser`, and locks the user until the transaction ends. */
  lockUser: (email: string) => Promise<User | undefined>;
  updateUser: (userId: string, fields: Partial<Omit<User, 'id' | 'email'>>) => Promise<void>;
  /** Also deletes the user's sessions. */
  deleteUser: (userId: string) => Promise<void>;
}

export interface StoredSession {
  tokenHash: string;
  userId: string;
  lastUsedAt: Date;
  /** Until this time the session may set a password without the current one. */
  passwordResetExpiresAt: Date | null;
}

/** What every request reads about its sender. Each further column would slow every sync. */
export interface Caller extends Pick<StoredSession, 'tokenHash' | 'lastUsedAt'> {
  membership: Membership | null;
  /** 0 without a membership. */
  teamVersion: number;
  databaseEpoch: string;
}

/** What the routes that manage an account or set up a team read about a `Caller`. */
export interface Account {
  session: StoredSession;
  user: User;
  membership: (Membership & { displayName: string }) | null;
}

export interface SessionRepository {
  insertSession: (session: StoredSession) => Promise<void>;
  findCaller: (tokenHash: string) => Promise<Caller | undefined>;
  findAccount: (tokenHash: string) => Promise<Account | undefined>;
  setLastUsedTime: (tokenHash: string, lastUsedAt: Date) => Promise<void>;
  deleteSession: (tokenHash: string) => Promise<void>;
  deleteUserSessions: (userId: string) => Promise<void>;
  deleteIdleSessions: (lastUsedBefore: Date) => Promise<void>;
}

export interface SignInLink {
  email: string;
  tokenHash: string;
  codeHash: string;
  codeAttemptCount: number;
  expiresAt: Date;
}

export interface SignInLinkRepository {
  /** Replaces any earlier link for `link.email`. */
  saveLink: (link: SignInLink) => Promise<void>;
  /** Atomically increments `codeAttemptCount` and returns the updated link. */
  incrementCodeAttempts: (email: string) => Promise<SignInLink | undefined>;
  /** Deletes and returns the link. Of concurrent calls, only one receives it. */
  consumeLink: (tokenHash: string) => Promise<SignInLink | undefined>;
  deleteExpiredLinks: (currentTime: Date) => Promise<void>;
}

export interface AttemptRepository {
  /**
   * Atomically increments the counter `key` and returns its value. A counter that is absent or
   * expired at `currentTime` starts at 1 and lasts until `expiresAt`.
   */
  incrementCounter: (key: string, currentTime: Date, expiresAt: Date) => Promise<number>;
  deleteCounter: (key: string) => Promise<void>;
  deleteExpiredCounters: (currentTime: Date) => Promise<void>;
}
