import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { ConfirmationProvider } from '../components/overlays/confirmation';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { Screen } from '../components/screen/Screen';
import { useFormatter } from '../components/useFormatter';
import { useAppTheme } from '../core/theme/appTheme';
import { useSignOut } from '../features/account';
import { useSyncStatus, useTeamState, useWorkspace } from '../sync/workspaceHooks';

const TEXTS_BY_PROBLEM = {
  offline: {
    title: 'Waiting for signal',
    message: 'Throwline needs a connection once, to download your team’s jobs and gear.',
  },
  storage_failed: {
    title: 'Not enough space',
    message: 'Your team’s records don’t fit on this phone. Free up some storage and try again.',
  },
};

function DownloadStatus(): ReactNode {
  const { palette } = useAppTheme();
  const { formatNumber } = useFormatter();
  const { syncEngine } = useWorkspace();
  const confirmSignOut = useSignOut();
  const isRecovering = useTeamState((state) => state.isRecovering);
  // Lost access closes this screen.
  const problem = useSyncStatus(({ problem }) => (problem === 'access_lost' ? null : problem));
  const recordCount = useSyncStatus((status) => status.downloadedRecordCount);

  const footer = problem && (
    <>
      <Button label="Try again" onPress={syncEngine.syncRecords} />
      <Button label="Sign out" variant="text" size="standard" onPress={confirmSignOut} />
    </>
  );

  return (
    <Screen title={null} footer={footer}>
      {problem ? (
        <EmptyState {...TEXTS_BY_PROBLEM[problem]} />
      ) : (
        <EmptyState
          title="Getting your team’s work"
          message="Once it’s here, Throwline works with or without signal."
        >
          <ActivityIndicator aria-label="Downloading" size="large" color={palette.primary} />
          <AppText variant="secondary" isTabular aria-live="polite">
            {recordCount === 0 ? 'Starting…' : `${formatNumber(recordCount)} records so far`}
          </AppText>
        </EmptyState>
      )}
      {isRecovering && (
        <Notice
          title="Your unsent changes are safe"
          message="The copy of your team’s records on this phone couldn’t be read, so Throwline is fetching a new one."
        />
      )}
    </Screen>
  );
}

/** Replaces the team's `RouteStack`, and so its dialog host, until the records are on the phone. */
export function FirstDownloadScreen(): ReactNode {
  return (
    <OverlayHost>
      <ConfirmationProvider>
        <DownloadStatus />
      </ConfirmationProvider>
    </OverlayHost>
  );
}
