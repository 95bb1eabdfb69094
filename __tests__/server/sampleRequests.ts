import { randomUUID } from 'node:crypto';

import { insertOwner, PASSWORD, TEAM_FIELDS } from './actors';
import { buildMutation } from './mutationBuilders';

const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

const generateEmail = () => `${randomUUID()}@example.com`;

async function requestSignInMail(server) {
  await server.sendRequest('POST', '/auth/link', { email: generateEmail() });
  return server.sentMails.at(-1);
}

// A route without an entry takes no parameter and no body.
const REQUEST_FACTORY_BY_ROUTE = {
  'POST /auth/signup': () => ({
    body: { email: generateEmail(), password: PASSWORD, displayName: 'Ash' },
  }),
  'POST /auth/login': (_server, { owner }) => ({
    body: { email: owner.email, password: PASSWORD },
  }),
  'POST /auth/link': () => ({ body: { email: generateEmail() } }),
  'POST /auth/link/redeem': async (server) => {
    const { to, verificationCode } = await requestSignInMail(server);
    return { body: { linkToken: null, email: to, verificationCode } };
  },
  'GET /sign-in-link': async (server) => ({
    path: `/sign-in-link?token=${(await requestSignInMail(server)).linkToken}`,
  }),
  'PUT /account/password': () => ({ body: { password: PASSWORD, currentPassword: PASSWORD } }),
  'POST /teams': () => ({ body: { ...TEAM_FIELDS, displayName: 'Ash' } }),
  'POST /teams/join': async (server) => ({
    body: { inviteCode: (await insertOwner(server)).inviteCode, displayName: 'Ash' },
  }),
  'PUT /teams/owner': (_server, { secondMember }) => ({
    body: { memberId: secondMember.memberId },
  }),
  'DELETE /members/:id': (_server, { secondMember }) => ({
    path: `/members/${secondMember.memberId}`,
  }),
  'POST /sync': () => ({
    body: { mutations: [buildMutation('saveMemberProfile', { displayName: 'Ash' })] },
  }),
  'PUT /photos/:id': () => ({ path: `/photos/${randomUUID()}`, body: JPEG_BYTES }),
  'GET /photos/:id': async (_server, { owner }) => {
    const path = `/photos/${randomUUID()}`;
    await owner.sendRequest('PUT', path, JPEG_BYTES);
    return { path };
  },
};

/** Returns a valid `{ method, path, body }` for `route` that refers to the team of `actors`. */
export async function createSampleRequest(route, server, actors) {
  const [method, path] = route.split(' ');
  return { method, path, ...(await REQUEST_FACTORY_BY_ROUTE[route]?.(server, actors)) };
}
