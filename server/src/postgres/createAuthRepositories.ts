import { eq, lt, lte, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type {
  AttemptRepository,
  SessionRepository,
  SignInLinkRepository,
  UserRepository,
} from '../auth/authRepositories';
import { attemptCounters, sessions, signInLinks, users } from './schema/accountTables';
import { databaseEpoch, teams } from './schema/syncTables';
import { members } from './schema/teamTables';

export function createUserRepository(connection: NodePgDatabase): UserRepository {
  return {
    async insertUser(user) {
      const { rowCount } = await connection.insert(users).values(user).onConflictDoNothing();
      return rowCount === 1;
    },
    async findUser(email) {
      const [user] = await connection.select().from(users).where(eq(users.email, email));
      return user;
    },
    async lockUser(email) {
      const [user] = await connection
        .select()
        .from(users)
        .where(eq(users.email, email))
        .for('no key update');
      return user;
    },
    async updateUser(userId, fields) {
      await connection.update(users).set(fields).where(eq(users.id, userId));
    },
    async deleteUser(userId) {
      await connection.delete(users).where(eq(users.id, userId));
    },
  };
}

const MEMBERSHIP_COLUMNS = { id: members.id, teamId: members.teamId, role: members.role };

export function createSessionRepository(connection: NodePgDatabase): SessionRepository {
  const callerQuery = connection
    .select({
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      membership: MEMBERSHIP_COLUMNS,
      teamVersion: sql`coalesce(${teams.version}, 0)`.mapWith(Number),
      databaseEpoch: sql<string>`(select ${databaseEpoch.epoch} from ${databaseEpoch})`,
    })
    .from(sessions)
    .leftJoin(members, eq(members.userId, sessions.userId))
    .leftJoin(teams, eq(teams.id, members.teamId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_caller');

  return {
    async insertSession(session) {
      await connection.insert(sessions).values(session);
    },
    async findCaller(tokenHash) {
      const [caller] = await callerQuery.execute({ tokenHash });
      return caller;
    },
    async findAccount(tokenHash) {
      const [account] = await connection
        .select({
          session: sessions,
          user: users,
          membership: { ...MEMBERSHIP_COLUMNS, displayName: members.displayName },
        })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .leftJoin(members, eq(members.userId, users.id))
        .where(eq(sessions.tokenHash, tokenHash));
      return account;
    },
    async setLastUsedTime(tokenHash, lastUsedAt) {
      await connection
        .update(sessions)
        .set({ lastUsedAt })
        .where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteSession(tokenHash) {
      await connection.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteUserSessions(userId) {
      await connection.delete(sessions).where(eq(sessions.userId, userId));
    },
    async deleteIdleSessions(lastUsedBefore) {
      await connection.delete(sessions).where(lt(sessions.lastUsedAt, lastUsedBefore));
    },
  };
}

export function createSignInLinkRepository(connection: NodePgDatabase): SignInLinkRepository {
  return {
    async saveLink(link) {
      await connection
        .insert(signInLinks)
        .values(link)
        .onConflictDoUpdate({ target: signInLinks.email, set: link });
    },
    async incrementCodeAttempts(email) {
      const [link] = await connection
        .update(signInLinks)
        .set({ codeAttemptCount: sql`${signInLinks.codeAttemptCount} + 1` })
        .where(eq(signInLinks.email, email))
        .returning();
      return link;
    },
    async consumeLink(tokenHash) {
      const [link] = await connection
        .delete(signInLinks)
        .where(eq(signInLinks.tokenHash, tokenHash))
        .returning();
      return link;
    },
    async deleteExpiredLinks(currentTime) {
      await connection.delete(signInLinks).where(lte(signInLinks.expiresAt, currentTime));
    },
  };
}

export function createAttemptRepository(connection: NodePgDatabase): AttemptRepository {
  return {
    async incrementCounter(key, currentTime, expiresAt) {
      const isExpired = lte(attemptCounters.expiresAt, currentTime);
      const [counter] = await connection
        .insert(attemptCounters)
        .values({ key, attemptCount: 1, expiresAt })
        .onConflictDoUpdate({
          target: attemptCounters.key,
          set: {
            attemptCount: sql`case when ${isExpired} then 1 else ${attemptCounters.attemptCount} + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attemptCounters.expiresAt} end`,
          },
        })
        .returning();
      if (counter === undefined) throw new Error('upsert into attempt_counters returned no row');
      return counter.attemptCount;
    },
    async deleteCounter(key) {
      await connection.delete(attemptCounters).where(eq(attemptCounters.key, key));
    },
    async deleteExpiredCounters(currentTime) {
      await connection.delete(attemptCounters).where(lte(attemptCounters.expiresAt, currentTime));
    },
  };
}
