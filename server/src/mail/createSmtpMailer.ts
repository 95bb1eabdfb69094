import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(smtpUrl, { from });
}
