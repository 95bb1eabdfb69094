import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { pullResponseSchema } from '../../src/domain/api/syncSchemas';
import { applyChanges, createEmptyRecordSet } from '../../src/domain/recordSet';
import { createHttpTransport } from '../../src/services/api/httpTransport';

function requireSuccess(response) {
  if (response === null || response.status >= 300) {
    throw new Error(`Expected a 2xx response; received ${JSON.stringify(response)}`);
  }
  return response.body;
}

/** Returns an HTTP client for `server` that sends `token`, or no session when it is omitted. */
export function createTestClient(server, token = null) {
  const httpTransport = createHttpTransport(server.url);

  /** Resolves with `{ status, body }` for any status. */
  function sendRequest(method, path, body = undefined, { headers, ...options } = {}) {
    const authorization = token === null ? {} : { Authorization: `Bearer ${token}` };
    return httpTransport({
      method,
      path,
      body,
      headers: { ...authorization, ...headers },
      ...options,
    });
  }

  /** Pushes `{ type, payload, id? }` values and resolves with `{ status, body }` for any status. */
  function tryPushMutations(...mutations) {
    return sendRequest('POST', '/sync', {
      mutations: mutations.map((mutation) => ({ id: randomUUID(), ...mutation })),
    });
  }

  /** Like `tryPushMutations`, and throws when the server rejects a mutation. */
  async function pushMutations(...mutations) {
    const response = await tryPushMutations(...mutations);
    requireSuccess(response);
    return response;
  }

  /** Pulls every page from version 0 and resolves with a `RecordSet`. */
  async function pullRecords() {
    let records = createEmptyRecordSet();
    let page = { cursor: 0, hasMore: true };
    while (page.hasMore) {
      const response = await sendRequest('GET', `/sync?since=${page.cursor}`);
      page = v.parse(pullResponseSchema, requireSuccess(response));
      records = applyChanges(records, page.changes);
    }
    return records;
  }

  return { sendRequest, tryPushMutations, pushMutations, pullRecords };
}

/** Creates an account without a team. */
export async function signUpUser(
  server,
  {
    email = `user-${randomUUID().slice(0, 8)}@example.com`,
    password = 'tall oak tree',
    displayName = 'Sam Birch',
  } = {},
) {
  const body = { email, password, displayName };
  const session = requireSuccess(
    await createTestClient(server).sendRequest('POST', '/auth/signup', body),
  );
  return { ...session, password, ...createTestClient(server, session.token) };
}

/** `overrides` may hold `email`, `password`, `displayName`, `name`, `currency` and `taxRatePct`. */
export async function signUpOwner(server, overrides = {}) {
  const { name = 'Oak Crew', currency = 'GBP', taxRatePct = 20, ...userFields } = overrides;
  const user = await signUpUser(server, userFields);
  const response = await user.sendRequest('POST', '/teams', { name, currency, taxRatePct });
  const { team, member } = requireSuccess(response);
  return { ...user, teamId: team.id, memberId: member.id, inviteCode: team.inviteCode };
}

/** `overrides` may hold `email`, `password`, `displayName` and `inviteCode`. */
export async function signUpMember(server, owner, overrides = {}) {
  const { inviteCode = owner.inviteCode, ...userFields } = overrides;
  const user = await signUpUser(server, { displayName: 'Tom Reed', ...userFields });
  const { team, member } = requireSuccess(
    await user.sendRequest('POST', '/teams/join', { inviteCode }),
  );
  return { ...user, teamId: team.id, memberId: member.id, inviteCode };
}
