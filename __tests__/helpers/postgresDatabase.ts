import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { Client } from 'pg';

import {
  applyMigrations,
  createPostgresDatabase,
} from '../../server/src/postgres/createPostgresDatabase';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../server/migrations');

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

async function runQuery(databaseUrl, text, values = []) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it or set TEST_DATABASE_URL.`,
    );
  }
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database without tables on the server at `TEST_DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const name = `throwline_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(ADMIN_URL, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return {
    url: url.href,
    runQuery: (text, values = []) => runQuery(url.href, text, values),
    setConnectionsAllowed: (isAllowed) =>
      runQuery(ADMIN_URL, `alter database ${name} allow_connections ${isAllowed}`),
    terminateConnections: () =>
      runQuery(
        ADMIN_URL,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [name],
      ),
    drop: () => runQuery(ADMIN_URL, `drop database ${name} with (force)`),
  };
}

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
