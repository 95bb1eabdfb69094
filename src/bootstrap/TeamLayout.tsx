import type { ReactNode } from 'react';

import { useReminderTaps } from '../features/reminders';
import { ActiveSessionContext, useSessionState } from '../sync/sessionHooks';
import { useTeamState } from '../sync/workspaceHooks';
import { FirstDownloadScreen } from './FirstDownloadScreen';
import { RouteStack } from './RouteStack';

function TeamRoutes(): ReactNode {
  const hasRecords = useTeamState((state) => state.snapshot !== null);
  useReminderTaps(hasRecords);
  return hasRecords ? <RouteStack /> : <FirstDownloadScreen />;
}

export function TeamLayout(): ReactNode {
  const activeSession = useSessionState((state) => state.activeSession);
  if (!activeSession?.workspace) return null;
  return (
    <ActiveSessionContext value={activeSession}>
      <TeamRoutes />
    </ActiveSessionContext>
  );
}
