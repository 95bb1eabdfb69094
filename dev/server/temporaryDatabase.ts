import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

export interface TemporaryDatabase {
  url: string;
  runQuery: (text: string, values?: unknown[]) => Promise<unknown[]>;
  setConnectionsAllowed: (isAllowed: boolean) => Promise<unknown>;
  /** Resolves with one row per terminated connection. */
  terminateConnections: () => Promise<unknown[]>;
  drop: () => Promise<void>;
}

async function runQuery(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<unknown[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it or set TEST_DATABASE_URL.`,
    );
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database without tables on the server at `TEST_DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `throwline_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(ADMIN_URL, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;

  // Only a superuser may terminate an autovacuum worker, which also rules out `drop … with (force)`.
  function terminateConnections(): Promise<unknown[]> {
    return runQuery(
      ADMIN_URL,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
  }

  return {
    url: url.href,
    runQuery: (text, values) => runQuery(url.href, text, values),
    setConnectionsAllowed: (isAllowed) =>
      runQuery(ADMIN_URL, `alter database ${name} allow_connections ${isAllowed}`),
    terminateConnections,
    async drop() {
      await terminateConnections();
      await runQuery(ADMIN_URL, `drop database ${name}`);
    },
  };
}
