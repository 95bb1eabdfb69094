import { isIP } from 'node:net';

import * as v from 'valibot';

// No message here quotes the received value, because a URL can hold a password.

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  const prefixes = protocols.map((protocol) => `${protocol}://`);
  return v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && prefixes.some((prefix) => text.startsWith(prefix)),
      `must be a URL that starts with ${prefixes.join(' or ')}`,
    ),
  );
}

function createIntegerTextSchema(min: number, max: number): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `must be an integer from ${min} to ${max}`,
    ),
    v.transform(Number),
  );
}

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = text.match(/^([^/]+)(?:\/([1-9]\d*))?$/) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const configSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
    SMTP_URL: createUrlSchema(['smtp', 'smtps']),
    MAIL_FROM: v.pipe(
      v.string(),
      v.regex(
        /^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/,
        'must be an email address, or "Name <address>"',
      ),
    ),
    PUBLIC_URL: v.pipe(
      createUrlSchema(['https', 'http']),
      v.regex(/^[^?#]*$/, 'must have no query or fragment'),
      v.transform((url) => url.replace(/\/+$/, '')),
    ),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(createIntegerTextSchema(0, 65_535), '3000'),
    TRUSTED_PROXIES: v.optional(
      v.pipe(
        v.string(),
        v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
        v.everyItem(isAddressRange, 'must be IP addresses or CIDR ranges, separated by commas'),
      ),
      '',
    ),
    RATE_LIMIT_PER_MINUTE: v.optional(createIntegerTextSchema(1, 1_000_000), '120'),
  },
  'is required',
);

type Config = v.InferOutput<typeof configSchema>;

/** Throws an error that names every missing or invalid setting. An empty value counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(configSchema, settings, { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new Error(
    result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('; '),
  );
}
