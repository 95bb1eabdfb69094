import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { DISCARD_CONFIRMATION } from '../../components/form/useDiscardPrompt';
import { useConfirmation } from '../../components/overlays/confirmation';
import { showErrorToast } from '../../components/overlays/toast';
import { useEnqueueMutations } from '../../components/useEnqueueMutations';
import { STORAGE_FAILURE_MESSAGE } from '../../core/errorMessages';
import type { Mutation } from '../../domain/mutations/mutation';
import type { Assessment } from '../../domain/records/assessment';
import { useServices } from '../../services/servicesContext';
import { useUnsavedWork } from '../../sync/sessionHooks';
import { createMutationEntry } from '../../sync/unsavedEntries';
import { useRecord, useWorkspace } from '../../sync/workspaceHooks';
import { createDraftEditStore, type DraftEdits, type DraftEditState } from './draftEditStore';

export interface DraftEditor extends Pick<
  DraftEditState,
  'stageEdits' | 'flushEdits' | 'commitEdits'
> {
  /** The draft as it is on screen, including edits that are not saved yet. */
  draft: Assessment;
}

/** An edit to an assessment that another phone has signed meanwhile goes to "Not saved". */
function useSaveEdit(assessmentId: string): (edit: DraftEdits) => Promise<boolean> {
  const { clock, generateId, logError } = useServices();
  const { teamStore } = useWorkspace();
  const addUnsavedEntries = useUnsavedWork((state) => state.addEntries);
  const enqueueMutations = useEnqueueMutations();

  return async (edit) => {
    const mutation: Mutation = { type: 'updateAssessment', payload: { id: assessmentId, ...edit } };
    const teamState = teamStore.getState();
    const isSigned = teamState.records.assessment.get(assessmentId)?.status === 'signed';
    if (!isSigned) return enqueueMutations([mutation]);

    const queuedAt = clock.getCurrentTime().toISOString();
    const rejectedMutation = { id: generateId(), sequence: 0, queuedAt, mutation };
    const entry = createMutationEntry(teamState, rejectedMutation, 'assessment_signed');
    try {
      await addUnsavedEntries([entry]);
      return true;
    } catch (error) {
      logError(error);
      showErrorToast(STORAGE_FAILURE_MESSAGE);
      return false;
    }
  };
}

/** Saves a draft's fields as they are filled in, and before the screen closes or the app is left. */
export function useDraftEditor(assessment: Assessment): DraftEditor {
  const { appStateMonitor } = useServices();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const saveEdit = useSaveEdit(assessment.id);
  const [editStore] = useState(() => createDraftEditStore(saveEdit));
  const { visibleEdits, unsavedEdits, stageEdits, flushEdits, commitEdits } = useStore(editStore);

  useEffect(() => {
    const unsubscribe = appStateMonitor.subscribeToForeground(flushEdits);
    return () => {
      unsubscribe();
      void flushEdits();
    };
  }, [appStateMonitor, flushEdits]);

  usePreventRemove(Object.keys(unsavedEdits).length > 0, async ({ data }) => {
    const canLeave = (await flushEdits()) || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canLeave) navigation.dispatch(data.action);
  });

  const editedDraft = { ...assessment, ...visibleEdits };
  const rescueClimber = useRecord('member', editedDraft.rescueClimberId);
  const rescueClimberId = rescueClimber?.removedAt === null ? rescueClimber.id : null;
  return { draft: { ...editedDraft, rescueClimberId }, stageEdits, flushEdits, commitEdits };
}
