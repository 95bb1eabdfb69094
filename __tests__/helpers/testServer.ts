import { createFakeClock, TEST_START_TIME } from '../../dev/fakes/fakeClock';
import { createInMemoryDatabase } from '../../dev/server/createInMemoryDatabase';
import { createServer } from '../../server/src/createServer';

export const PUBLIC_URL = 'https://throwline.example';

async function openDatabase(databaseType) {
  if (databaseType === 'memory') return createInMemoryDatabase();
  // Required on demand, so that screen tests do not load pg and Drizzle.
  return require('./postgresDatabase').openTemporaryDatabase();
}

/**
 * Starts the real routes on a free loopback port, over a new `memory` or `postgres` database.
 * `serverOptions` override those of `createServer`.
 */
export async function createTestServer({
  database: databaseType = 'memory',
  getCurrentTime = createFakeClock(TEST_START_TIME).getCurrentTime,
  ...serverOptions
} = {}) {
  const sentMails = [];
  const database = await openDatabase(databaseType);
  const server = await createServer({
    database,
    mailer: { sendMail: async (mail) => sentMails.push({ ...mail, ...parseSignInMail(mail) }) },
    getCurrentTime,
    publicUrl: PUBLIC_URL,
    rateLimitPerMinute: 100_000,
    trustedProxies: [],
    logStream: null,
    ...serverOptions,
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    /** `{ to, subject, text, html, linkToken, verificationCode }` of each mail, oldest first. */
    sentMails,
    database,
    getCurrentTime,
    async close() {
      server.server.closeAllConnections();
      await server.close();
    },
  };
}

/** Runs one server for the calling file. The result is populated before its first test. */
export function setUpTestServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await createTestServer());
  });
  afterAll(() => server.close());
  return server;
}

export function parseSignInMail({ text }) {
  return {
    linkToken: text.match(/\?token=([\w-]+)/)[1],
    verificationCode: text.match(/^\d{6}$/m)[0],
  };
}
