import type { Database, Repositories } from '../../server/src/database';
import {
  createAttemptRepository,
  createSessionRepository,
  createSignInLinkRepository,
  createUserRepository,
} from './inMemoryAuthRepositories';
import { createInMemoryTables, type InMemoryTables } from './inMemoryTables';
import {
  createPhotoRepository,
  createRecordRepository,
  createTeamRepository,
} from './inMemoryTeamRepositories';

/**
 * Transactions run one at a time, which replaces row locks. They do not roll back: the routes check
 * every rule before they write.
 */
export function createInMemoryDatabase(): Database & { tables: InMemoryTables } {
  const tables = createInMemoryTables();
  const repositories: Repositories = {
    users: createUserRepository(tables),
    sessions: createSessionRepository(tables),
    signInLinks: createSignInLinkRepository(tables),
    attempts: createAttemptRepository(tables),
    teams: createTeamRepository(tables),
    records: createRecordRepository(tables),
    photos: createPhotoRepository(tables),
  };
  let lastTransaction: Promise<unknown> = Promise.resolve();

  return {
    ...repositories,
    tables,
    runTransaction(operation) {
      const result = lastTransaction.then(() => operation(repositories));
      lastTransaction = Promise.allSettled([result]);
      return result;
    },
    checkConnection: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
