import path from 'node:path';

import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import {
  applyMigrations,
  createPostgresDatabase,
} from '../../server/src/postgres/createPostgresDatabase';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../server/migrations');

/** Returns a migrated `Database` that is dropped when it is closed. */
export async function openTemporaryDatabase() {
  const { drop, ...temporaryDatabase } = await createTemporaryDatabase();
  await applyMigrations(temporaryDatabase.url, MIGRATIONS_DIRECTORY);
  const connectionErrors = [];
  const database = createPostgresDatabase(temporaryDatabase.url, (error) =>
    connectionErrors.push(error),
  );
  return {
    ...database,
    ...temporaryDatabase,
    connectionErrors,
    async close() {
      await database.close();
      await drop();
    },
  };
}
