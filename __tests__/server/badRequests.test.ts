import fc from 'fast-check';

import { MAX_PHOTO_BYTES, MAX_PUSH_BYTES } from '../../src/domain/limits';
import { STATUSES_BY_ROUTE } from './accessTable';
import { createTeamActors, insertUser } from './actors';
import { setUpServer } from './apiSuite';
import { GENERAL_VALUES, listFieldPaths, replaceField } from './fieldCorruption';
import { createSampleRequest } from './sampleRequests';
import { sendRawRequest } from './sendRawRequest';

const ROUTES = Object.keys(STATUSES_BY_ROUTE);
// Fastify does not read the body of a GET request.
const BODY_ROUTES = ROUTES.filter((route) => !route.startsWith('GET'));
const JSON_ROUTES = [
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/link',
  'POST /auth/link/redeem',
  'PUT /account/password',
  'POST /teams',
  'POST /teams/join',
  'PUT /teams/owner',
  'POST /sync',
];
const NON_JSON_ROUTES = ROUTES.filter((route) => !JSON_ROUTES.includes(route));
// A success on these paths changes the caller's session, password or team.
const ACCOUNT_PATHS = ['/auth/logout', '/account', '/account/password', '/teams', '/teams/join'];
const DEFAULT_BODY_LIMIT = 16_384;
const BODY_LIMIT_BY_ROUTE = { 'POST /sync': MAX_PUSH_BYTES, 'PUT /photos/:id': MAX_PHOTO_BYTES };
const CONTENT_TYPES = ['application/json', 'text/plain', 'image/jpeg', 'multipart/form-data', ';'];
const INVALID_REQUEST = { status: 400, body: expect.stringContaining('invalid_request') };
// The server runs in this process. Unlike elapsed time, CPU time barely depends on machine load.
const MAX_REQUEST_CPU_TIME_MS = 2_000;

const getBodyLimit = (route) => BODY_LIMIT_BY_ROUTE[route] ?? DEFAULT_BODY_LIMIT;
const generateValues = (arbitrary) => fc.sample(arbitrary, { seed: 1, numRuns: 5 });

const MALFORMED_BODIES = [
  '{"__proto__":{}}',
  '{"constructor":{"prototype":{}}}',
  ...generateValues(fc.json()).map((json) => `{"mutations":${json}`),
];
const ARBITRARY_REQUESTS = [
  ...['', 'null', '[]', '1e999', ...generateValues(fc.json())].map((body) => ({ body })),
  ...generateValues(fc.uint8Array({ minLength: 1 })).map((bytes, index) => ({
    body: Buffer.from(bytes),
    headers: { 'Content-Type': CONTENT_TYPES[index] },
  })),
  { body: '{}', headers: { 'Content-Encoding': 'gzip' } },
];

/** Returns arrays and objects that are nested as deeply as `bodyLimit` allows. */
function listNestedJsonTexts(bodyLimit) {
  const byteCount = bodyLimit - 1024;
  return [
    ['[', ']'],
    ['{"a":', '}'],
  ].map(([prefix, suffix]) => {
    const depth = Math.floor(byteCount / (prefix + suffix).length);
    return `${prefix.repeat(depth)}0${suffix.repeat(depth)}`;
  });
}

const [, NESTED_OBJECT] = listNestedJsonTexts(DEFAULT_BODY_LIMIT);

describe('bad requests on PostgreSQL', () => {
  const server = setUpServer('postgres');
  let actors;
  let teamlessUser;
  beforeAll(async () => {
    actors = await createTeamActors(server);
    teamlessUser = await insertUser(server);
  });

  /** Also asserts that the response took less than `MAX_REQUEST_CPU_TIME_MS`. */
  async function sendRequest(request) {
    const isAccountPath = ACCOUNT_PATHS.includes(request.path);
    const { token } = isAccountPath ? teamlessUser : actors.owner;
    const initialCpuUsage = process.cpuUsage();
    const response = await sendRawRequest(server, token, request);

    expect(process.cpuUsage(initialCpuUsage).user / 1_000).toBeLessThan(MAX_REQUEST_CPU_TIME_MS);
    if (isAccountPath && response.status < 300) teamlessUser = await insertUser(server);
    return response;
  }

  async function expectNoServerError(request) {
    const { status } = await sendRequest(request);
    const input = `${request.path} ${request.body}`.slice(0, 300);

    expect({ input, status }).not.toEqual({ input, status: 500 });
    return status;
  }

  it.each(BODY_ROUTES)('%s rejects malformed JSON', async (route) => {
    const request = await createSampleRequest(route, server, actors);

    for (const body of MALFORMED_BODIES) {
      expect(await sendRequest({ ...request, body })).toMatchObject(INVALID_REQUEST);
    }
  });

  it.each(BODY_ROUTES)('%s rejects an oversized body and names the limit', async (route) => {
    const request = await createSampleRequest(route, server, actors);
    const limit = getBodyLimit(route);

    expect(await sendRequest({ ...request, body: '{}'.padEnd(limit + 1) })).toMatchObject({
      status: 413,
      body: expect.stringMatching(`payload_too_large.* ${limit} bytes`),
    });
  });

  it.each(JSON_ROUTES)('%s rejects a deeply nested body', async (route) => {
    const request = await createSampleRequest(route, server, actors);

    for (const body of listNestedJsonTexts(getBodyLimit(route))) {
      expect(await sendRequest({ ...request, body })).toMatchObject(INVALID_REQUEST);
    }
  });

  it.each(JSON_ROUTES)('%s rejects a deeply nested value in any field', async (route) => {
    const request = await createSampleRequest(route, server, actors);
    // The server ignores `linkToken` in a body that has a verification code.
    const paths = listFieldPaths(request.body).filter(([key]) => key !== 'linkToken');

    for (const path of paths) {
      const json = JSON.stringify(replaceField(request.body, path, '<nested>'));
      const body = json.replace('"<nested>"', NESTED_OBJECT);

      expect(await sendRequest({ ...request, body })).toMatchObject(INVALID_REQUEST);
    }
  });

  it('rejects a deeply nested linkToken', async () => {
    const body = `{"linkToken":${NESTED_OBJECT}}`;

    const response = await sendRequest({ method: 'POST', path: '/auth/link/redeem', body });

    expect(response).toMatchObject(INVALID_REQUEST);
  });

  it.each(NON_JSON_ROUTES)('%s answers a deeply nested body without a 500', async (route) => {
    const request = await createSampleRequest(route, server, actors);

    for (const body of listNestedJsonTexts(getBodyLimit(route))) {
      await expectNoServerError({ ...request, body });
    }
  });

  it.each(ROUTES)('%s answers arbitrary bodies without a 500', async (route) => {
    const request = await createSampleRequest(route, server, actors);

    for (const overrides of ARBITRARY_REQUESTS) {
      await expectNoServerError({ ...request, ...overrides });
    }
  });

  it.each(JSON_ROUTES)('%s answers each corrupted field without a 500', async (route) => {
    let request = await createSampleRequest(route, server, actors);

    for (const path of listFieldPaths(request.body)) {
      for (const value of GENERAL_VALUES) {
        const body = JSON.stringify(replaceField(request.body, path, value));
        const status = await expectNoServerError({ ...request, body });
        // A success consumes the email address, link or mutation id of the sample.
        if (status < 300) request = await createSampleRequest(route, server, actors);
      }
    }
  });

  it.each([
    ['GET', '/sync?since='],
    ['GET', '/sign-in-link?token='],
    ['GET', '/photos/'],
    ['PUT', '/photos/'],
    ['DELETE', '/members/'],
  ])('%s %s rejects a corrupted parameter', async (method, pathPrefix) => {
    for (const parameter of [
      '',
      '-1',
      '%00',
      '%E0',
      '..%2F',
      '1&since=2',
      '9'.repeat(20),
      'x'.repeat(2_000),
    ]) {
      const { status } = await sendRequest({ method, path: pathPrefix + parameter });

      expect([400, 404]).toContain(status);
    }
  });
});
