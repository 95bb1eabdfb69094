import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../core/taskQueue';
import { loadSession, saveSession } from '../db/sessionStorage';
import { prepareStorage } from '../db/storageFormat';
import { SESSION_KEY } from '../db/storageKeys';
import type { Session } from '../domain/api/accountSchemas';
import { openSession, type ActiveSession } from './openSession';
import type { AccessLoss, SyncServices } from './syncContext';
import { eraseUserData } from './userData';

/** No action rejects: a storage failure sets `storageStatus`, which has its own screen. */
export interface SessionState {
  storageStatus: 'opening' | 'ready' | 'failed' | 'newer_format';
  /** Null while signed out. */
  activeSession: ActiveSession | null;
  /** Why the server last ended this user's access, for the screen that follows to explain. */
  accessLoss: { reason: AccessLoss; email: string } | null;
  /** An access loss that sync reported, and that waits for a form to be saved or discarded. */
  postponedAccessLoss: AccessLoss | null;
  /** Closes the team's screens, so that nothing is saved to a team whose data is being erased. */
  isLeavingTeam: boolean;
  /** Whether a signed-in user may open the sign-in routes. It lasts until the next sign-in. */
  isVerifyingEmail: boolean;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  startEmailVerification: () => void;
  /** Call after creating, joining or leaving a team. */
  setTeamId: (teamId: string | null) => Promise<void>;
  /** Call on a 401 or a `not_a_member`. A 401 clears only the token. */
  handleAccessLoss: (reason: AccessLoss) => Promise<void>;
  /** Postpones an access loss that sync reports, until the returned function is called. */
  registerOpenForm: () => () => void;
  /** Keeps unsent work, which syncs when the same user signs in again. */
  signOut: () => Promise<void>;
  /** Call after the server has deleted the account. */
  eraseAccountData: (userId: string) => Promise<void>;
  /** Stops syncing, for when the app unmounts. */
  closeSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

type Transition = (previous: ActiveSession | null) => Promise<Partial<SessionState>>;

export function createSessionStore(services: SyncServices): SessionStore {
  const runInOrder = createTaskQueue();
  let openFormCount = 0;

  /** Stops the current session's sync and writes, then applies the state that `transition` returns. */
  function runTransition(transition: Transition): Promise<void> {
    return runInOrder(async () => {
      const previous = store.getState().activeSession;
      previous?.workspace?.syncEngine.stopSync();
      store.setState({ postponedAccessLoss: null });
      await previous?.workspace?.teamStore.getState().waitForWrites();
      try {
        store.setState(await transition(previous));
      } catch (error) {
        services.logError(error);
        store.setState({ storageStatus: 'failed', activeSession: null });
      }
      store.setState({ isLeavingTeam: false });
    });
  }

  function handleSyncAccessLoss(reason: AccessLoss): void {
    // A later pass could apply a mutation that the postponed removal then lists as not saved.
    store.getState().activeSession?.workspace?.syncEngine.stopSync();
    if (openFormCount > 0) store.setState({ postponedAccessLoss: reason });
    else void store.getState().handleAccessLoss(reason);
  }

  function unregisterOpenForm(): void {
    openFormCount -= 1;
    const { postponedAccessLoss } = store.getState();
    if (postponedAccessLoss !== null) handleSyncAccessLoss(postponedAccessLoss);
  }

  function resumeSession(session: Session): Promise<ActiveSession> {
    return openSession(services, session, handleSyncAccessLoss);
  }

  async function activateSession(session: Session): Promise<ActiveSession> {
    await saveSession(services, session);
    return resumeSession(session);
  }

  function changeTeam(previous: ActiveSession, teamId: string | null): Promise<ActiveSession> {
    store.setState({ isLeavingTeam: previous.workspace !== null });
    return activateSession({ ...previous.session, teamId });
  }

  const store: SessionStore = createStore<SessionState>(() => ({
    storageStatus: 'opening',
    activeSession: null,
    accessLoss: null,
    postponedAccessLoss: null,
    isLeavingTeam: false,
    isVerifyingEmail: false,

    restoreSession: () =>
      runTransition(async () => {
        const storageStatus = await prepareStorage(services.keyValueStorage);
        const session = storageStatus === 'ready' ? await loadSession(services) : null;
        return { storageStatus, activeSession: session && (await resumeSession(session)) };
      }),

    startSession: (session) =>
      runTransition(async () => ({
        activeSession: await activateSession(session),
        accessLoss: null,
        isVerifyingEmail: false,
      })),

    startEmailVerification: () => store.setState({ isVerifyingEmail: true }),

    setTeamId: (teamId) =>
      runTransition(async (previous) => ({
        activeSession: previous && (await changeTeam(previous, teamId)),
        accessLoss: null,
      })),

    handleAccessLoss: (reason) =>
      runTransition(async (previous) => {
        if (previous === null) return {};
        const accessLoss = { reason, email: previous.session.email };
        if (reason === 'unauthenticated') {
          await services.tokenStorage.removeToken();
          return { activeSession: null, accessLoss };
        }
        return { activeSession: await changeTeam(previous, null), accessLoss };
      }),

    registerOpenForm() {
      openFormCount += 1;
      return unregisterOpenForm;
    },

    signOut: () =>
      runTransition(async (previous) => {
        await services.tokenStorage.removeToken();
        // Without signal, the server ends the session when it has been unused for long enough.
        if (previous !== null) void services.apiClient.logOut(previous.session);
        return { activeSession: null, accessLoss: null };
      }),

    eraseAccountData: (userId) =>
      runTransition(async () => {
        await services.tokenStorage.removeToken();
        await services.keyValueStorage.removeKeys([SESSION_KEY]);
        await eraseUserData(services, userId);
        return { activeSession: null, accessLoss: null };
      }),

    closeSession: () => runTransition(() => Promise.resolve({})),
  }));
  return store;
}
