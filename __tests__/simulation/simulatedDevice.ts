import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createHeadlessFakeServices } from '../../dev/fakes/createHeadlessFakeServices';
import { createSessionStore } from '../../src/sync/sessionStore';
import { createRandom } from '../helpers/mutationGenerator';
import { CREATION_TIME } from '../helpers/recordBuilders';
import { createSimulatedConnection } from './simulatedConnection';
import { createSimulatedStorage } from './simulatedStorage';

const MAX_REQUESTS_PER_SYNC = 500;

/** Returns the phone of `member`: the real stores, storage layer and sync engine. */
export function createSimulatedDevice(server, member, idSeed) {
  const connection = createSimulatedConnection(server);
  const storage = createSimulatedStorage();
  const services = createHeadlessFakeServices({
    ...storage.services,
    httpTransport: connection.sendRequest,
    generateId: createRandom(idSeed).generateId,
  });
  services.clock.setCurrentTime(CREATION_TIME);

  const log = { savedMutations: [], loadedSnapshots: [], killMessages: [] };
  let sessionStore = createSessionStore(services);
  const getActiveSession = () => sessionStore.getState().activeSession;
  const getTeamState = () => getActiveSession()?.workspace.teamStore.getState();

  async function restartApp() {
    await sessionStore.getState().closeSession();
    connection.dropPendingRequests();
    sessionStore = createSessionStore(services);
    await sessionStore.getState().restoreSession();
    if (getTeamState()?.snapshot) log.loadedSnapshots.push(getTeamState().snapshot);
  }

  /** Runs the app until it waits for the network, and starts it again if it was killed. */
  async function runUntilIdle() {
    // In the background the engine sets no timers, which keeps a history deterministic.
    services.appStateMonitor.setForeground(false);
    await flushMicrotasks();
    if (storage.getKillError() === null) return;

    log.killMessages.push(storage.getKillError().message);
    storage.allowWrites();
    await restartApp();
    await runUntilIdle();
  }

  /** Does what a user would: frees storage, signs in, refreshes and waits for the sync to end. */
  async function syncDevice() {
    if (storage.hasFailedWrite()) storage.allowWrites();
    if (sessionStore.getState().storageStatus !== 'ready') await restartApp();
    if (getActiveSession() === null) {
      await sessionStore.getState().startSession(await server.issueSession(member));
    } else if (!connection.hasPendingRequest()) {
      void getActiveSession().workspace.syncEngine.syncRecords();
    }
    await runUntilIdle();

    for (let requestCount = 0; connection.hasPendingRequest(); requestCount++) {
      if (requestCount === MAX_REQUESTS_PER_SYNC) {
        throw new Error(`sync did not end within ${MAX_REQUESTS_PER_SYNC} requests`);
      }
      await connection.deliverRequest();
      await runUntilIdle();
    }
  }

  /** Logs `mutations` as saved when `enqueueMutations` resolves, which is when a screen says so. */
  async function saveMutations(mutations) {
    try {
      await getTeamState().enqueueMutations(mutations);
    } catch (error) {
      if (storage.hasFailedWrite()) return;
      throw error;
    }
    const queuedMutations = getTeamState().mutationQueue.slice(-mutations.length);
    log.savedMutations.push(...queuedMutations.map(({ id, mutation }) => ({ id, ...mutation })));
  }

  return {
    member,
    services,
    connection,
    storage,
    getTeamState,
    restartApp,
    runUntilIdle,
    syncDevice,
    saveMutations,
    getOutcome: () => ({
      ...log,
      memberId: member.id,
      teamState: getTeamState(),
      unsavedEntries: getActiveSession().unsavedWorkStore.getState().entries,
    }),
  };
}
