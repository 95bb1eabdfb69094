import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { createTestClient, signUpOwner } from '../helpers/testAccounts';
import { createTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';
import { expectError, setUpServer } from './apiSuite';
import { sendRawRequest } from './sendRawRequest';

describe('requests', () => {
  const logLines = [];
  const server = setUpServer('memory', { logStream: { write: (line) => logLines.push(line) } });
  let owner;
  beforeAll(async () => {
    owner = await signUpOwner(server);
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'accepts a POST without a body that is labelled %s',
    async (contentType) => {
      const response = await sendRawRequest(server, owner.token, {
        method: 'POST',
        path: '/teams/invite-code',
        headers: { 'Content-Type': contentType },
      });

      expect(response.status).toBe(200);
    },
  );

  it('answers an unknown route in the error format', async () => {
    expectError(await server.sendRequest('GET', '/unknown'), 404, 'not_found');
  });

  it('sends security headers', async () => {
    const { headers } = await sendRawRequest(server, owner.token, {
      method: 'GET',
      path: '/health',
    });

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.any(String),
      'x-content-type-options': 'nosniff',
    });
  });

  it('sends a content security policy with the sign-in page', async () => {
    const { headers } = await sendRawRequest(server, owner.token, {
      method: 'GET',
      path: '/sign-in-link',
    });

    expect(headers['content-security-policy']).toContain("default-src 'self'");
  });

  it('logs routes as JSON without tokens or personal data', async () => {
    await server.sendRequest('POST', '/auth/link', { email: owner.email });
    const { linkToken } = server.sentMails.at(-1);
    await server.sendRequest('GET', `/sign-in-link?token=${linkToken}`);
    await server.sendRequest('GET', `/unknown?token=${linkToken}`);

    expect(logLines.map((line) => JSON.parse(line).req)).toContainEqual({
      method: 'GET',
      route: '/sign-in-link',
    });
    for (const secret of [linkToken, owner.token, owner.email, owner.password]) {
      expect(logLines.join('')).not.toContain(secret);
    }
  });
});

describe('the request log', () => {
  let logLines = [];
  const server = setUpServer('memory', { logStream: { write: (line) => logLines.push(line) } });
  beforeEach(() => {
    logLines = [];
  });

  async function waitForLogEntries() {
    await waitUntil(() => logLines.length > 0);
    return logLines.map((line) => JSON.parse(line));
  }

  it.each([
    ['/account', 401],
    ['/unknown', 404],
    ['/photos/%zz', 400],
  ])('has one line for GET %s', async (path, statusCode) => {
    await sendRawRequest(server, 'token', { method: 'GET', path });

    expect(await waitForLogEntries()).toMatchObject([
      { msg: 'request completed', res: { statusCode } },
    ]);
  });

  it('has one line for a request that the client abandons', async () => {
    const request = http.request(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    await once(request.destroy(), 'error');

    expect(await waitForLogEntries()).toMatchObject([
      { msg: 'request aborted', req: { route: '/auth/login' } },
    ]);
  });
});

describe('a failing mailer', () => {
  const logLines = [];
  const server = setUpServer('memory', {
    logStream: { write: (line) => logLines.push(line) },
    mailer: { sendMail: ({ to }) => Promise.reject(new Error(`recipient ${to} was refused`)) },
  });

  it('is logged without the address and does not fail the request', async () => {
    const response = await server.sendRequest('POST', '/auth/link', { email: 'ash@example.com' });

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
      statuses.push((await client.sendRequest('POST', path, {}, { headers })).status);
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
