import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type PoolClient } from 'pg';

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
import { PLANNER_SETTINGS, type Connection } from './preparedStatements';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;
// Longer than a phone's polling interval, so that a quiet server keeps its prepared statements.
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;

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

function createRepositories(connection: Connection): Repositories {
  const queryBuilder = drizzle(connection, { casing: 'snake_case' });
  return {
    users: createUserRepository(queryBuilder),
    sessions: createSessionRepository(queryBuilder),
    signInLinks: createSignInLinkRepository(queryBuilder),
    attempts: createAttemptRepository(queryBuilder),
    teams: createTeamRepository(queryBuilder),
    records: createRecordRepository(connection),
    photos: createPhotoRepository(queryBuilder),
  };
}

const repositoriesByClient = new WeakMap<PoolClient, Repositories>();

function getClientRepositories(client: PoolClient): Repositories {
  const repositories = repositoriesByClient.get(client) ?? createRepositories(client);
  repositoriesByClient.set(client, repositories);
  return repositories;
}

// Drizzle's `transaction` never releases a client whose `begin` fails, and replaces the cause of a
// failure with the error of its `rollback`.
async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: Repositories) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await operation(getClientRepositories(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Given an error, `release` closes the connection, whose transaction may still be open.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

/** The pool replaces a lost connection by itself; `onConnectionError` only has to report it. */
export function createPostgresDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Enforced by the client, so it also ends a query on a connection that has stopped responding.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // Releases a team's lock when the replica that holds it stops responding.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    onConnect: (client) => client.query(PLANNER_SETTINGS),
  });
  // An `error` event without a listener ends the process, and the pool listens to idle clients only.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));

  return {
    ...createRepositories(pool),
    runTransaction: (operation) => runTransaction(pool, operation),
    async checkConnection() {
      await pool.query('select 1');
    },
    close: () => pool.end(),
  };
}
