import type { ReactNode } from 'react';

import { ActiveSessionContext, useSessionState } from '../sync/sessionHooks';
import { RouteStack } from './RouteStack';

/** For routes that need a user but not a team. */
export function SignedInLayout(): ReactNode {
  const activeSession = useSessionState((state) => state.activeSession);
  if (activeSession === null) return null;
  return (
    <ActiveSessionContext value={activeSession}>
      <RouteStack />
    </ActiveSessionContext>
  );
}
