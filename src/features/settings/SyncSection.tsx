import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { useManualSync } from '../../components/useManualSync';
import { formatCount } from '../../core/text';
import { useCurrentDate } from '../../stores/clockStore';
import { useUnsavedWork } from '../../sync/sessionHooks';
import { useSyncStatus, useUnsentChangeCount } from '../../sync/workspaceHooks';
import { SettingsRow } from './SettingsRow';

function formatChangeCount(changeCount: number): string {
  return changeCount === 0 ? 'Nothing' : formatCount(changeCount, 'change');
}

export function SyncSection(): ReactNode {
  const { formatDayAndTime } = useFormatter();
  const currentDate = useCurrentDate();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const unsentCount = useUnsentChangeCount();
  const unsavedCount = useUnsavedWork((state) => state.entries.length);
  const { isSyncing, syncRecords } = useManualSync();

  return (
    <Section title="Sync">
      <RowGroup>
        <DetailRow
          label="Last synced"
          value={
            lastSyncedAt ? formatDayAndTime(lastSyncedAt, currentDate) : 'Not since the app opened'
          }
        />
        <DetailRow
          label="Waiting to send"
          value={formatChangeCount(unsentCount)}
          valueTone={unsentCount > 0 ? 'warning' : undefined}
        />
        <SettingsRow
          title="Not saved"
          subtitle={formatChangeCount(unsavedCount)}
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
        onPress={syncRecords}
      />
    </Section>
  );
}
