import { createHeadlessFakeServices } from '../../dev/fakes/createHeadlessFakeServices';
import { createSessionStore } from '../../src/sync/sessionStore';

const openSessionStores = [];

afterEach(() =>
  Promise.all(openSessionStores.splice(0).map((store) => store.getState().closeSession())),
);

/**
 * Starts a phone without screens: the real stores, storage layer and sync engine over fake services.
 * `serviceOptions` go to `createHeadlessFakeServices`.
 */
export async function startDevice(server, account, serviceOptions = {}) {
  const services = createHeadlessFakeServices({ apiUrl: server.url, ...serviceOptions });
  let sessionStore;

  async function restartApp() {
    await sessionStore?.getState().closeSession();
    sessionStore = createSessionStore(services);
    openSessionStores.push(sessionStore);
    await sessionStore.getState().restoreSession();
  }

  const getSessionState = () => sessionStore.getState();
  const getWorkspace = () => getSessionState().activeSession.workspace;
  const getTeamState = () => getWorkspace().teamStore.getState();

  async function syncNow() {
    const { syncEngine } = getWorkspace();
    await syncEngine.syncRecords();
    await syncEngine.syncPhotos();
  }

  async function signIn(session) {
    await getSessionState().startSession(session);
    if (session.teamId !== null) await syncNow();
  }

  await restartApp();
  await signIn(account);

  return {
    services,
    restartApp,
    signIn,
    syncNow,
    getSessionState,
    getTeamState,
    setConnected: services.networkMonitor.setConnected,
    enqueueMutations: (...mutations) => getTeamState().enqueueMutations(mutations),
    listRecords: (entity) => [...getTeamState().records[entity].values()],
    getSyncStatus: () => getWorkspace().syncEngine.statusStore.getState(),
    getPhotoState: () => getSessionState().activeSession.photoStore.getState(),
    listUnsavedEntries: () => getSessionState().activeSession.unsavedWorkStore.getState().entries,
  };
}
