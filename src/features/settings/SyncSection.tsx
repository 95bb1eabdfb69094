import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { showErrorToast, showToast } from '../../components/overlays/toast';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { useManualSync } from '../../components/useManualSync';
import { formatCount } from '../../core/text';
import { useCurrentDate } from '../../stores/clockStore';
import { useUnsavedWork } from '../../sync/sessionHooks';
import { useSyncStatus, useUnsentChangeCount, useWorkspace } from '../../sync/workspaceHooks';
import { SettingsRow } from './SettingsRow';

const MESSAGE_BY_PROBLEM = {
  offline: 'Couldn’t sync. Check your signal and try again.',
  storage_failed: 'Couldn’t sync. Free up some storage space and try again.',
};

export function SyncSection(): ReactNode {
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const unsentCount = useUnsentChangeCount();
  const unsavedCount = useUnsavedWork((state) => state.entries.length);
  const { isSyncing, syncRecords } = useManualSync();
  const { statusStore } = useWorkspace().syncEngine;

  async function syncAndShowResult(): Promise<void> {
    await syncRecords();
    const { problem } = statusStore.getState();
    // The next screen or the sync bar explains lost access.
    if (problem === 'access_lost') return;
    if (problem === null) showToast('Synced');
    else showErrorToast(MESSAGE_BY_PROBLEM[problem]);
  }

  return (
    <Section title="Sync">
      <RowGroup>
        <DetailRow
          label="Last synced"
          value={lastSyncedAt ? formatDayAndTime(lastSyncedAt, currentDate) : 'Not yet'}
        />
        <DetailRow
          label="Waiting to sync"
          value={unsentCount > 0 ? formatCount(unsentCount, 'change') : 'Nothing'}
          valueTone={unsentCount > 0 ? 'warning' : undefined}
        />
        <SettingsRow
          title="Not saved"
          subtitle={unsavedCount > 0 ? formatCount(unsavedCount, 'change') : 'Nothing to sort out'}
          glyph={TriangleAlert}
          tone={unsavedCount > 0 ? 'danger' : undefined}
          onPress={() => router.navigate('/not-saved')}
        />
      </RowGroup>
      <Button
        label="Sync now"
        variant="card"
        size="standard"
        glyph={RefreshCw}
        isBusy={isSyncing}
        onPress={syncAndShowResult}
      />
    </Section>
  );
}
