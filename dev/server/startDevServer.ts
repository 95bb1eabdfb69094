import cors from '@fastify/cors';

import { createServer } from '../../server/src/createServer';
import type { Mailer } from '../../server/src/mail/mailer';
import { createConsoleMailer } from './createConsoleMailer';
import { createInMemoryDatabase } from './createInMemoryDatabase';
import { registerFaultInjection } from './faultInjection';

interface DevServerOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The base of the sign-in links in mail. */
  publicUrl?: string;
  mailer?: Mailer;
}

export interface DevServer {
  url: string;
  close: () => Promise<void>;
}

/** Serves the real routes over an empty in-memory database, with CORS and fault injection. */
export async function startDevServer({
  host,
  port,
  publicUrl = `http://localhost:${port}`,
  mailer = createConsoleMailer(),
}: DevServerOptions): Promise<DevServer> {
  const server = await createServer({
    database: createInMemoryDatabase(),
    mailer,
    getCurrentTime: () => new Date(),
    publicUrl,
    rateLimitPerMinute: 100_000,
    trustedProxies: [],
    logStream: null,
  });
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 3600 });
  registerFaultInjection(server);

  return {
    url: await server.listen({ host, port }),
    async close() {
      server.server.closeAllConnections();
      await server.close();
    },
  };
}
