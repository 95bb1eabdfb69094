import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { createTestClient, signUpOwner } from '../helpers/testAccounts';
import { createTestServer } from '../helpers/testServer';
import { expectError, setUpServer } from './apiSuite';

const PHOTO_PATH = '/photos/00000000-0000-4000-8000-000000000001';

describe('requests', () => {
  const logLines = [];
  const server = setUpServer('memory', { logStream: { write: (line) => logLines.push(line) } });
  let owner;
  beforeAll(async () => {
    owner = await signUpOwner(server);
  });

  /** Sends `body` and `headers` unmodified, which axios does not. */
  async function sendRawRequest(method, path, body, headers = {}) {
    const request = http.request(`${server.url}${path}`, {
      method,
      agent: false,
      headers: {
        Authorization: `Bearer ${owner.token}`,
        'Content-Type': 'application/json',
        ...headers,
      },
    });
    const [response] = await once(request.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await json(response) };
  }

  it.each([
    ['POST', '/auth/logout'],
    ['GET', '/account'],
    ['PUT', '/account/password'],
    ['DELETE', '/account'],
    ['POST', '/teams'],
    ['POST', '/teams/join'],
    ['POST', '/teams/invite-code'],
    ['PUT', '/teams/owner'],
    ['DELETE', '/members/1'],
    ['GET', '/sync'],
    ['POST', '/sync'],
    ['GET', PHOTO_PATH],
    ['PUT', PHOTO_PATH],
  ])('requires a session for %s %s', async (method, path) => {
    expectError(await server.request(method, path), 401, 'unauthenticated');
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'accepts a POST without a body that is labelled %s',
    async (contentType) => {
      const response = await sendRawRequest('POST', '/teams/invite-code', '', {
        'Content-Type': contentType,
      });

      expect(response.status).toBe(200);
    },
  );

  it.each(['', '{', 'null', '[]', '{"mutations":[],"__proto__":{}}'])(
    'rejects the body %j',
    async (body) => {
      expectError(await sendRawRequest('POST', '/sync', body), 400, 'invalid_request');
    },
  );

  it.each([
    '/sync?since=-1',
    '/sync?since=oak',
    '/sync?since=99999999999999999999',
    '/photos/oak',
    '/photos/%E0',
  ])('rejects the URL %s', async (path) => {
    expectError(await owner.request('GET', path), 400, 'invalid_request');
  });

  it.each([
    ['POST', '/auth/login', 16_384],
    ['POST', '/sync', 2_097_152],
    ['PUT', PHOTO_PATH, 2_097_152],
  ])('limits the body of %s %s to %d bytes', async (method, path, limit) => {
    const response = await sendRawRequest(method, path, '', { 'Content-Length': limit + 1 });

    expectError(response, 413, 'payload_too_large');
    expect(response.body.error.message).toContain(String(limit));
  });

  it('answers an unknown route in the error format', async () => {
    expectError(await server.request('GET', '/unknown'), 404, 'not_found');
  });

  it('sends security headers', async () => {
    const { headers } = await sendRawRequest('GET', '/health', '');

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.any(String),
      'x-content-type-options': 'nosniff',
    });
  });

  it('logs routes as JSON without tokens or personal data', async () => {
    await server.request('POST', '/auth/link', { email: owner.email });
    const { linkToken } = server.sentMails.at(-1);
    await server.request('GET', `/sign-in-link?token=${linkToken}`);
    await server.request('GET', `/unknown?token=${linkToken}`);

    expect(logLines.map((line) => JSON.parse(line).req)).toContainEqual({
      method: 'GET',
      route: '/sign-in-link',
    });
    for (const secret of [linkToken, owner.token, owner.email, owner.password]) {
      expect(logLines.join('')).not.toContain(secret);
    }
  });
});

describe('a failing mailer', () => {
  const logLines = [];
  const server = setUpServer('memory', {
    logStream: { write: (line) => logLines.push(line) },
    mailer: { sendMail: ({ to }) => Promise.reject(new Error(`recipient ${to} was refused`)) },
  });

  it('is logged without the address and does not fail the request', async () => {
    const response = await server.request('POST', '/auth/link', { email: 'ash@example.com' });

    expect(response.status).toBe(202);
    expect(logLines.join('')).toContain('sign-in mail was not sent');
    expect(logLines.join('')).not.toContain('ash@example.com');
  });
});

describe('a rate limit of one request per minute', () => {
  let server;
  afterEach(() => server.close());

  async function listResponseStatuses(path, forwardedForValues, trustedProxies = []) {
    server = await createTestServer({ rateLimitPerMinute: 1, trustedProxies });
    const client = createTestClient(server, randomUUID());
    const statuses = [];
    for (const forwardedFor of forwardedForValues) {
      const headers = { 'X-Forwarded-For': forwardedFor };
      statuses.push((await client.request('POST', path, {}, { headers })).status);
    }
    return statuses;
  }

  it.each([
    ['/auth/signup', 400],
    ['/auth/login', 400],
    ['/auth/link', 400],
    ['/auth/link/redeem', 400],
    ['/teams/join', 401],
  ])(
    'applies to %s whatever X-Forwarded-For an untrusted peer sends',
    async (path, firstStatus) => {
      expect(await listResponseStatuses(path, ['192.0.2.1', '192.0.2.2'])).toEqual([
        firstStatus,
        429,
      ]);
    },
  );

  it('counts the address that a trusted proxy appends, not one that the client sent', async () => {
    const forwardedForValues = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];

    expect(await listResponseStatuses('/auth/login', forwardedForValues, ['127.0.0.1'])).toEqual([
      400, 400, 429,
    ]);
  });
});
