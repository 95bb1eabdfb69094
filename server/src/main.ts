import path from 'node:path';
import { setInterval, setTimeout } from 'node:timers';

import type { FastifyInstance } from 'fastify';

import { parseConfig } from './config';
import { createServer } from './createServer';
import type { Database } from './database';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { applyMigrations, createPostgresDatabase } from './postgres/createPostgresDatabase';
import { pruneExpiredData } from './pruneExpiredData';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
const PRUNE_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

function schedulePruning(server: FastifyInstance, database: Database): void {
  function startPruning(): void {
    pruneExpiredData(database, new Date()).catch((error: unknown) => {
      server.log.error({ err: error }, 'pruning expired data failed');
    });
  }
  startPruning();
  setInterval(startPruning, PRUNE_INTERVAL_MS).unref();
}

/** The process then exits by itself, once running requests and outgoing mail are finished. */
async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('shutting down');
  setTimeout(() => {
    server.log.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // Otherwise the connection of a running request stays open after its response.
  server.server.keepAliveTimeout = 1;
  await server.close();
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await applyMigrations(config.DATABASE_URL, MIGRATIONS_DIRECTORY).catch((cause: unknown) => {
    throw new Error('cannot migrate the database at DATABASE_URL', { cause });
  });

  const database = createPostgresDatabase(config.DATABASE_URL, (error) => {
    server.log.warn({ err: error }, 'database connection was lost');
  });
  const server = await createServer({
    database,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    getCurrentTime: () => new Date(),
    publicUrl: config.PUBLIC_URL,
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    trustedProxies: config.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  process.once('SIGTERM', () => stopServer(server));
  process.once('SIGINT', () => stopServer(server));
  await server.listen({ host: config.HOST, port: config.PORT }).catch((cause: unknown) => {
    throw new Error('cannot listen on HOST and PORT', { cause });
  });
  schedulePruning(server, database);
}

function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

startServer().catch((error: unknown) => {
  console.error(`Start-up failed: ${describeError(error)}`);
  process.exitCode = 1;
});
