import type {
  AttemptRepository,
  SessionRepository,
  SignInLinkRepository,
  User,
  UserRepository,
} from '../../server/src/auth/authRepositories';
import type { Member } from '../../src/domain/records/team';
import { deleteWhere, listTeamChanges, type InMemoryTables } from './inMemoryTables';

export function createUserRepository({
  userById,
  sessionByTokenHash,
}: InMemoryTables): UserRepository {
  async function findUser(email: string): Promise<User | undefined> {
    return [...userById.values()].find((user) => user.email === email);
  }

  return {
    findUser,
    lockUser: findUser,
    async insertUser(user) {
      if ((await findUser(user.email)) !== undefined) return false;
      userById.set(user.id, user);
      return true;
    },
    async updateUser(userId, fields) {
      const user = userById.get(userId);
      if (user !== undefined) userById.set(userId, { ...user, ...fields });
    },
    async deleteUser(userId) {
      userById.delete(userId);
      deleteWhere(sessionByTokenHash, (session) => session.userId === userId);
    },
  };
}

function findMembership(
  { teamById }: InMemoryTables,
  userId: string,
): { membership: Member | null; teamVersion: number } {
  for (const team of teamById.values()) {
    for (const { entity, record } of listTeamChanges(team)) {
      if (entity === 'member' && record?.userId === userId) {
        return { membership: record, teamVersion: team.counters.version };
      }
    }
  }
  return { membership: null, teamVersion: 0 };
}

export function createSessionRepository(tables: InMemoryTables): SessionRepository {
  const { sessionByTokenHash, userById } = tables;
  return {
    async insertSession(session) {
      sessionByTokenHash.set(session.tokenHash, session);
    },
    async findCaller(tokenHash) {
      const session = sessionByTokenHash.get(tokenHash);
      if (session === undefined) return undefined;
      const { databaseEpoch } = tables;
      return { ...session, databaseEpoch, ...findMembership(tables, session.userId) };
    },
    async findAccount(tokenHash) {
      const session = sessionByTokenHash.get(tokenHash);
      const user = session && userById.get(session.userId);
      if (session === undefined || user === undefined) return undefined;
      return { session, user, membership: findMembership(tables, user.id).membership };
    },
    async setLastUsedTime(tokenHash, lastUsedAt) {
      const session = sessionByTokenHash.get(tokenHash);
      if (session !== undefined) sessionByTokenHash.set(tokenHash, { ...session, lastUsedAt });
    },
    async deleteSession(tokenHash) {
      sessionByTokenHash.delete(tokenHash);
    },
    async deleteUserSessions(userId) {
      deleteWhere(sessionByTokenHash, (session) => session.userId === userId);
    },
    async deleteIdleSessions(lastUsedBefore) {
      deleteWhere(sessionByTokenHash, (session) => session.lastUsedAt < lastUsedBefore);
    },
  };
}

export function createSignInLinkRepository({ linkByEmail }: InMemoryTables): SignInLinkRepository {
  return {
    async saveLink(link) {
      linkByEmail.set(link.email, link);
    },
    async incrementCodeAttempts(email) {
      const link = linkByEmail.get(email);
      if (link === undefined) return undefined;
      const updatedLink = { ...link, codeAttemptCount: link.codeAttemptCount + 1 };
      linkByEmail.set(email, updatedLink);
      return updatedLink;
    },
    async consumeLink(tokenHash) {
      const link = [...linkByEmail.values()].find((row) => row.tokenHash === tokenHash);
      if (link !== undefined) linkByEmail.delete(link.email);
      return link;
    },
    async deleteExpiredLinks(currentTime) {
      deleteWhere(linkByEmail, (link) => link.expiresAt <= currentTime);
    },
  };
}

export function createAttemptRepository({ counterByKey }: InMemoryTables): AttemptRepository {
  return {
    async incrementCounter(key, currentTime, expiresAt) {
      const storedCounter = counterByKey.get(key);
      const counter =
        storedCounter === undefined || storedCounter.expiresAt <= currentTime
          ? { attemptCount: 1, expiresAt }
          : { ...storedCounter, attemptCount: storedCounter.attemptCount + 1 };
      counterByKey.set(key, counter);
      return counter.attemptCount;
    },
    async deleteCounter(key) {
      counterByKey.delete(key);
    },
    async deleteExpiredCounters(currentTime) {
      deleteWhere(counterByKey, (counter) => counter.expiresAt <= currentTime);
    },
  };
}
