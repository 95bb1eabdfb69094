import { randomUUID } from 'node:crypto';

/** Returns a function that restores this backup with a new `databaseEpoch`. */
export function takeBackup(server) {
  const { tables } = server.database;
  const { userById, sessionByTokenHash, teamById } = tables;
  const backup = structuredClone({ userById, sessionByTokenHash, teamById });
  return () => {
    for (const [tableName, rows] of Object.entries(backup)) {
      tables[tableName].clear();
      rows.forEach((row, key) => tables[tableName].set(key, row));
    }
    tables.databaseEpoch = randomUUID();
  };
}

export const listLostRecords = (device) =>
  device
    .listUnsavedEntries()
    .filter(({ reasonCode }) => reasonCode === 'server_restored')
    .map(({ content }) => content.change.record);
