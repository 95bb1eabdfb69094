import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';

import type { Database, Repositories } from '../database';
import {
  createAttemptRepository,
  createSessionRepository,
  createSignInLinkRepository,
  createUserRepository,
} from './createAuthRepositories';
import { createPhotoRepository } from './createPhotoRepository';
import { createRecordRepository } from './createRecordRepository';
import { createTeamRepository } from './createTeamRepository';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Replicas that start together take turns, and the later ones find nothing to apply. */
export async function applyMigrations(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // Held until the connection ends.
    await client.query(`select pg_advisory_lock(hashtext('throwline_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}

function createRepositories(connection: NodePgDatabase): Repositories {
  return {
    users: createUserRepository(connection),
    sessions: createSessionRepository(connection),
    signInLinks: createSignInLinkRepository(connection),
    attempts: createAttemptRepository(connection),
    teams: createTeamRepository(connection),
    records: createRecordRepository(connection),
    photos: createPhotoRepository(connection),
  };
}

/** The pool replaces a lost connection by itself; `onConnectionError` only has to report it. */
export function createPostgresDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases a team's lock when the replica that holds it stops responding.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process, and the pool listens to idle clients only.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  return {
    ...createRepositories(drizzle(pool, DRIZZLE_OPTIONS)),
    async runTransaction(operation) {
      // Given the pool, Drizzle would never release a client whose `begin` fails.
      const client = await pool.connect();
      try {
        return await drizzle(client, DRIZZLE_OPTIONS).transaction((transaction) =>
          operation(createRepositories(transaction)),
        );
      } finally {
        client.release();
      }
    },
    async checkConnection() {
      await pool.query('select 1');
    },
    close: () => pool.end(),
  };
}
