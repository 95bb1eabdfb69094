import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { payloadSchemaByType } from '../../src/domain/mutations/payloadSchemas';
import { createTestServer } from '../helpers/testServer';
import { ACTOR_NAMES, STATUSES_BY_MUTATION_TYPE, STATUSES_BY_ROUTE } from './accessTable';
import { createTeamActors, insertOwner } from './actors';
import { setUpServer } from './apiSuite';
import { buildSampleMutation } from './sampleMutations';
import { createSampleRequest } from './sampleRequests';

async function listRegisteredRoutes() {
  const routes = [];
  const collectRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify adds a HEAD route with the same hooks and handler for each GET route.
      if (method !== 'HEAD') routes.push(`${method} ${url}`);
    });
  subscribe('fastify.initialization', collectRoutes);
  const server = await createTestServer();
  unsubscribe('fastify.initialization', collectRoutes);
  await server.close();
  return routes;
}

describe('the access table', () => {
  it('lists every route', async () => {
    expect(Object.keys(STATUSES_BY_ROUTE).sort()).toEqual((await listRegisteredRoutes()).sort());
  });

  it('lists every mutation type', () => {
    expect(Object.keys(STATUSES_BY_MUTATION_TYPE).sort()).toEqual(
      Object.keys(payloadSchemaByType).sort(),
    );
  });
});

describe('access control', () => {
  const server = setUpServer('postgres');

  async function createActors() {
    const otherOwner = await insertOwner(server);
    return { ...(await createTeamActors(server)), otherOwner, anonymous: server };
  }

  /** Also checks that the team's version changes only when one of its members succeeds. */
  async function expectStatuses(actors, createRequest, expectedStatuses) {
    const readCounters = () => server.database.teams.lockTeam(actors.owner.teamId);

    for (const [index, actorName] of ACTOR_NAMES.entries()) {
      const { method, path, body } = await createRequest();
      const initialCounters = await readCounters();

      const { status } = await actors[actorName].sendRequest(method, path, body);

      const canChangeTeam = ['member', 'owner'].includes(actorName) && status < 300;
      expect({ actorName, status, counters: await readCounters() }).toEqual({
        actorName,
        status: expectedStatuses[index],
        counters: canChangeTeam ? expect.anything() : initialCounters,
      });
    }
  }

  it.each(Object.entries(STATUSES_BY_ROUTE))('answers %s with %j', async (route, statuses) => {
    const actors = await createActors();

    await expectStatuses(actors, () => createSampleRequest(route, server, actors), statuses);
  });

  describe('in a push', () => {
    let actors;
    beforeAll(async () => {
      actors = await createActors();
    });

    async function createPushRequest(type) {
      const { mutation, prerequisites } = buildSampleMutation(type, actors.member.memberId);
      await actors.owner.pushMutations(...prerequisites);
      return { method: 'POST', path: '/sync', body: { mutations: [mutation] } };
    }

    it.each(Object.entries(STATUSES_BY_MUTATION_TYPE))('answers %s with %j', (type, statuses) =>
      expectStatuses(actors, () => createPushRequest(type), statuses),
    );
  });
});
