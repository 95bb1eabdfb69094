import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccessLossPostponement } from '../../components/form/useAccessLossPostponement';
import { DISCARD_CONFIRMATION } from '../../components/form/useDiscardPrompt';
import { useSaveInput } from '../../components/form/useSaveInput';
import { useConfirmation } from '../../components/overlays/confirmation';
import type { Assessment } from '../../domain/records/assessment';
import { useServices } from '../../services/servicesContext';
import { useRecord } from '../../sync/workspaceHooks';
import { createDraftEditStore, type DraftEditState } from './draftEditStore';

export interface AssessmentEditor extends Pick<
  DraftEditState,
  'stageEdits' | 'flushEdits' | 'commitEdits'
> {
  /** The draft as it is on screen, including edits that are not saved yet. */
  draft: Assessment;
}

/** Saves a draft's fields as they are filled in, and before the screen closes or the app is left. */
export function useAssessmentEditor(assessment: Assessment): AssessmentEditor {
  const { appStateMonitor } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const saveInput = useSaveInput(['record_deleted', 'assessment_signed']);
  const [editStore] = useState(() =>
    createDraftEditStore((edit) =>
      saveInput([{ type: 'updateAssessment', payload: { id: assessment.id, ...edit } }]),
    ),
  );
  const { visibleEdits, unsavedEdits, stageEdits, flushEdits, commitEdits } = useStore(editStore);

  useEffect(() => {
    const unsubscribe = appStateMonitor.subscribeToForeground(flushEdits);
    return () => {
      unsubscribe();
      void flushEdits();
    };
  }, [appStateMonitor, flushEdits]);

  useAccessLossPostponement(Object.keys(visibleEdits).length > 0);
  usePreventRemove(Object.keys(unsavedEdits).length > 0, async ({ data }) => {
    const canLeave = (await flushEdits()) || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canLeave) navigation.dispatch(data.action);
  });

  const editedDraft = { ...assessment, ...visibleEdits };
  const rescueClimber = useRecord('member', editedDraft.rescueClimberId);
  const rescueClimberId = rescueClimber?.removedAt === null ? rescueClimber.id : null;
  return { draft: { ...editedDraft, rescueClimberId }, stageEdits, flushEdits, commitEdits };
}
