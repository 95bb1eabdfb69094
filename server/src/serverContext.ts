import type { Database } from './database';
import type { Mailer } from './mail/mailer';

/** What an entry point injects into the routes. */
export interface ServerContext {
  database: Database;
  mailer: Mailer;
  getCurrentTime: () => Date;
  /** The base of the links in mail, without a trailing slash. */
  publicUrl: string;
  /** Requests that one IP address may send to each route that takes a password or a code. */
  rateLimitPerMinute: number;
}
