import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../core/useRequiredContext';
import type { UnsavedWorkState } from '../stores/unsavedWorkStore';
import type { ActiveSession } from './openSession';
import type { SessionState, SessionStore } from './sessionStore';

export const SessionStoreContext = createContext<SessionStore | null>(null);

/** Provided only to the routes that need a signed-in user, which unmount when it ends. */
export const ActiveSessionContext = createContext<ActiveSession | null>(null);

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRequiredContext(SessionStoreContext, 'SessionStoreContext'), selector);
}

export function useActiveSession(): ActiveSession {
  return useRequiredContext(ActiveSessionContext, 'ActiveSessionContext');
}

export function useUnsavedWork<Value>(selector: (state: UnsavedWorkState) => Value): Value {
  return useStore(useActiveSession().unsavedWorkStore, selector);
}
