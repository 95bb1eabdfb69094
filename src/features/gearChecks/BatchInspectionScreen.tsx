import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { OverflowMenu } from '../../components/overlays/ActionSheet';
import { useConfirmation } from '../../components/overlays/confirmation';
import { Screen } from '../../components/screen/Screen';
import { useWriteResult } from '../../components/useWriteResult';
import { useBatchDraft } from '../gear';
import { BatchDetailsRow } from './BatchDetailsRow';
import { BatchSetupScreen } from './BatchSetupScreen';
import { ChecklistScreen } from './ChecklistScreen';
import type { DraftEditor } from './useChecklist';

const TITLE = 'Batch inspection';

export function BatchInspectionScreen(): ReactNode {
  const awaitWrite = useWriteResult();
  const requestConfirmation = useConfirmation();
  const [isFinished, setIsFinished] = useState(false);
  const {
    loadStatus,
    draft,
    results,
    loadDraft,
    saveDraft,
    saveResult,
    removeResult,
    removeDraft,
  } = useBatchDraft();

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this inspection?',
      message: 'Its Pass and Monitor results will be lost. Fails are already recorded and stay.',
      confirmLabel: 'Discard inspection',
      tone: 'danger',
      glyph: Trash,
    });
    if (isConfirmed) await awaitWrite(removeDraft());
  }

  async function closeDraft(): Promise<boolean> {
    setIsFinished(true);
    const isRemoved = await awaitWrite(removeDraft());
    setIsFinished(isRemoved);
    return isRemoved;
  }

  const menu = (
    <OverflowMenu
      title={TITLE}
      actions={[
        { label: 'Discard inspection', glyph: Trash, isDestructive: true, onPress: discardDraft },
      ]}
    />
  );

  if (loadStatus === 'failed') {
    return (
      <Screen title={TITLE} variant="modal" headerActions={menu}>
        <Notice
          tone="danger"
          message="Couldn’t check this phone for an unfinished inspection. Nothing has been deleted."
          action={{ label: 'Try again', onPress: loadDraft }}
        />
      </Screen>
    );
  }
  if (draft === null) {
    // After Finish, the screen is only visible while it slides away.
    return loadStatus === 'ready' && !isFinished ? (
      <BatchSetupScreen title={TITLE} onStart={(newDraft) => awaitWrite(saveDraft(newDraft))} />
    ) : (
      <Screen title={TITLE} variant="modal">
        {null}
      </Screen>
    );
  }

  const editor: DraftEditor = {
    draft,
    results,
    saveResult: (result) => awaitWrite(saveResult(result)),
    removeResult: (inspectionId) => awaitWrite(removeResult(inspectionId)),
    closeDraft,
  };
  return (
    <ChecklistScreen title={TITLE} editor={editor} headerActions={menu}>
      <BatchDetailsRow
        details={draft}
        onSave={(details) => awaitWrite(saveDraft({ ...draft, ...details }))}
      />
      <AppText variant="secondary">Results are kept as you go. Tap Pass again to undo.</AppText>
    </ChecklistScreen>
  );
}
