import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../components/overlays/confirmation';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { useWriteResult } from '../../components/useWriteResult';
import { sortBy } from '../../core/collections';
import { useActiveSession, useUnsavedWork } from '../../sync/sessionHooks';
import { FormerAccountNotice, FormerAccountScreen } from '../auth';
import { UnsavedEntryCard } from './UnsavedEntryCard';

function ListIntro({ isServerRestored }: { isServerRestored: boolean }): ReactNode {
  return isServerRestored ? (
    <Notice
      title="The server was restored from a backup"
      message="It lost the work done after that backup. This phone kept its own copies below, so that you can enter them again."
    />
  ) : (
    <AppText variant="secondary">
      These changes are only on this phone. Enter again or share what you still need, then dismiss
      them.
    </AppText>
  );
}

export function UnsavedWorkScreen(): ReactNode {
  const { hasFormerAccountWork } = useActiveSession();
  const awaitWrite = useWriteResult();
  const { entries, dismissEntries } = useUnsavedWork((state) => state);
  const requestConfirmation = useConfirmation();
  const isServerRestored = entries.some(({ reasonCode }) => reasonCode === 'server_restored');

  async function confirmDismissal(ids: string[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: ids.length === 1 ? 'Dismiss this change?' : `Dismiss all ${ids.length} changes?`,
      message: 'What was entered will be removed from this list. This can’t be undone.',
      confirmLabel: 'Dismiss for good',
      tone: 'danger',
      glyph: Trash,
    });
    if (isConfirmed) await awaitWrite(dismissEntries(ids));
  }

  if (hasFormerAccountWork && entries.length === 0)
    return <FormerAccountScreen title="Not saved" />;

  const intro = entries.length > 0 && <ListIntro isServerRestored={isServerRestored} />;
  const footer = entries.length > 1 && (
    <Button
      label="Dismiss all"
      variant="outlined"
      onPress={() => confirmDismissal(entries.map(({ id }) => id))}
    />
  );

  return (
    <Screen title="Not saved" isScrollable={false} hasUnsavedWorkBar={false} footer={footer}>
      <GroupedList
        appearance="cards"
        header={hasFormerAccountWork ? <FormerAccountNotice /> : intro}
        groups={[{ items: sortBy(entries, (entry) => entry.occurredAt, 'descending') }]}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <UnsavedEntryCard entry={entry} onDismiss={() => confirmDismissal([entry.id])} />
        )}
        emptyState={
          <EmptyState
            title="Nothing to sort out"
            message="If a change can’t be saved for your team, it’s kept here so that nothing is lost."
          />
        }
      />
    </Screen>
  );
}
