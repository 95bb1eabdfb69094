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
// A success on these paths changes the caller's session, password or team.
const ACCOUNT_PATHS = ['/auth/logout', '/account', '/account/password', '/teams', '/teams/join'];
const DEFAULT_BODY_LIMIT = 16_384;
const BODY_LIMIT_BY_ROUTE = { 'POST /sync': MAX_PUSH_BYTES, 'PUT /photos/:id': MAX_PHOTO_BYTES };
const CONTENT_TYPES = ['application/json', 'text/plain', 'image/jpeg', 'multipart/form-data', ';'];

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

describe('bad requests on PostgreSQL', () => {
  const server = setUpServer('postgres');
  let actors;
  let teamlessUser;
  beforeAll(async () => {
    actors = await createTeamActors(server);
    teamlessUser = await insertUser(server);
  });

  async function sendRequest(request) {
    if (!ACCOUNT_PATHS.includes(request.path)) {
      return sendRawRequest(server, actors.owner.token, request);
    }
    const response = await sendRawRequest(server, teamlessUser.token, request);
    if (response.status < 300) teamlessUser = await insertUser(server);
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
      expect(await sendRequest({ ...request, body })).toMatchObject({
        status: 400,
        body: expect.stringContaining('invalid_request'),
      });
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

  it.each(ROUTES)('%s answers arbitrary and deeply nested bodies without a 500', async (route) => {
    const request = await createSampleRequest(route, server, actors);
    const nestedRequests = listNestedJsonTexts(getBodyLimit(route)).map((body) => ({ body }));

    for (const overrides of [...ARBITRARY_REQUESTS, ...nestedRequests]) {
      await expectNoServerError({ ...request, ...overrides });
    }
  });

  it('answers each corrupted or deeply nested field of every JSON body without a 500', async () => {
    const [, nestedObject] = listNestedJsonTexts(DEFAULT_BODY_LIMIT);

    for (const route of BODY_ROUTES) {
      let request = await createSampleRequest(route, server, actors);
      if (Buffer.isBuffer(request.body)) continue;

      for (const path of listFieldPaths(request.body)) {
        for (const value of [...GENERAL_VALUES, '<nested>']) {
          const json = JSON.stringify(replaceField(request.body, path, value));
          const body = json.replace('"<nested>"', nestedObject);
          const status = await expectNoServerError({ ...request, body });
          // A success uses up the email address, link or mutation id of the sample.
          if (status < 300) request = await createSampleRequest(route, server, actors);
        }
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
