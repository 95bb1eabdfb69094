import type { ReactNode } from 'react';

import { LoadingState } from '../components/EmptyState';
import { Screen } from '../components/screen/Screen';
import { GearEntriesProvider } from '../features/gear';
import { useReminderTaps } from '../features/reminders';
import { findMemberOfUser } from '../stores/replayMutations';
import { ActiveSessionContext, useSessionState } from '../sync/sessionHooks';
import { useTeamState, useWorkspace } from '../sync/workspaceHooks';
import { FirstDownloadScreen } from './FirstDownloadScreen';
import { RouteStack } from './RouteStack';

function TeamRoutes(): ReactNode {
  const { userId } = useWorkspace().scope;
  // A pull that races the user's removal ends with records but without their member.
  const hasMember = useTeamState((state) => findMemberOfUser(state.records, userId) !== undefined);
  useReminderTaps(hasMember);
  if (!hasMember) return <FirstDownloadScreen />;
  return (
    <GearEntriesProvider>
      <RouteStack />
    </GearEntriesProvider>
  );
}

export function TeamLayout(): ReactNode {
  const activeSession = useSessionState((state) => state.activeSession);
  const isLeavingTeam = useSessionState((state) => state.isLeavingTeam);
  if (!activeSession?.workspace) return null;
  if (isLeavingTeam) {
    return (
      <Screen title={null}>
        <LoadingState title="Leaving the team" />
      </Screen>
    );
  }
  return (
    <ActiveSessionContext value={activeSession}>
      <TeamRoutes />
    </ActiveSessionContext>
  );
}
