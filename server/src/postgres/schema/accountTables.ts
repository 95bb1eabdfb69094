import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  displayName: text(),
  passwordHash: text(),
  isEmailVerified: boolean().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
    passwordResetExpiresAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.userId)],
);

export const signInLinks = pgTable('sign_in_links', {
  email: text().primaryKey(),
  tokenHash: text().notNull().unique('sign_in_links_token_hash_unique'),
  codeHash: text().notNull(),
  codeAttemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
