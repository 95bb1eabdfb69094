import { createInMemoryDatabase } from '../../dev/server/createInMemoryDatabase';
import { createSession } from '../../server/src/auth/sessions';
import { createServer } from '../../server/src/createServer';
import { saveTeamChanges } from '../../server/src/teams/lockedTeam';
import { createUpsert, ENTITY_NAMES } from '../../src/domain/records/entities';
import { applyChanges, createEmptyRecordSet } from '../../src/domain/recordSet';
import { CREATION_TIME, TEAM_ID } from '../helpers/recordBuilders';
import { PUBLIC_URL } from '../helpers/testServer';
import { INITIAL_RECORDS, MEMBERS } from './initialRecords';

const SERVER_TIME = new Date(CREATION_TIME);

/** Starts the real routes, in process, over an in-memory database that logs each commit. */
export async function startSimulatedServer() {
  const database = createInMemoryDatabase();
  const server = await createServer({
    database,
    getCurrentTime: () => SERVER_TIME,
    publicUrl: PUBLIC_URL,
    rateLimitPerMinute: 100_000,
    trustedProxies: [],
    logStream: null,
  });
  for (const { userId } of MEMBERS) {
    await database.users.insertUser({ id: userId, email: `${userId}@example.com` });
  }

  let commits = [];
  const pushedMutationById = new Map();
  const getRecords = () => commits.at(-1)?.after ?? createEmptyRecordSet();

  const { saveChanges } = database.records;
  database.records.saveChanges = (teamId, batch) => {
    const changes = batch.changes.map(({ change }) => change);
    commits.push({
      version: batch.counters.version,
      mutations: batch.appliedMutationIds.map((id) => pushedMutationById.get(id)),
      changes,
      before: getRecords(),
      after: applyChanges(getRecords(), changes),
    });
    return saveChanges(teamId, batch);
  };

  async function resetTeam() {
    commits = [];
    pushedMutationById.clear();
    database.tables.sessionByTokenHash.clear();

    const team = INITIAL_RECORDS.team.get(TEAM_ID);
    const counters = { version: 0, invoiceCount: 0 };
    const changes = ENTITY_NAMES.flatMap((entity) =>
      Array.from(INITIAL_RECORDS[entity].values(), (record) => createUpsert(entity, record)),
    );
    await database.teams.insertTeam(TEAM_ID, counters);
    await saveTeamChanges(database, { team, counters }, changes, SERVER_TIME);
  }

  async function handleRequest({ method, path, headers, body }) {
    body?.mutations?.forEach((mutation) => pushedMutationById.set(mutation.id, mutation));
    const response = await server.inject({ method, path, headers, body });
    if (response.statusCode >= 500) throw new Error(`${method} ${path} returned ${response.body}`);
    return { status: response.statusCode, body: response.body && response.json() };
  }

  // This bypasses the sign-in route, whose Argon2 hash costs more than a whole history.
  const issueSession = ({ userId }) => createSession(database, userId, SERVER_TIME);

  async function transferOwnership(newOwner) {
    const { team, member } = getRecords();
    const { token } = await issueSession(member.get(team.get(TEAM_ID).ownerId));
    await handleRequest({
      method: 'PUT',
      path: '/teams/owner',
      headers: { Authorization: `Bearer ${token}` },
      body: { memberId: newOwner.id },
    });
  }

  return {
    database,
    resetTeam,
    handleRequest,
    issueSession,
    transferOwnership,
    expireSessions: ({ userId }) => database.sessions.deleteUserSessions(userId),
    listCommits: () => commits,
    close: () => server.close(),
  };
}
