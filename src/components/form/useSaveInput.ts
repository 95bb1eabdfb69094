import { describeErrorCode } from '../../core/errorMessages';
import { RuleError, type ErrorCode } from '../../domain/errors';
import type { Mutation } from '../../domain/mutations/mutation';
import { useServices } from '../../services/servicesContext';
import { useUnsavedWork } from '../../sync/sessionHooks';
import { createMutationEntry } from '../../sync/unsavedEntries';
import { useWorkspace } from '../../sync/workspaceHooks';
import { showErrorToast } from '../overlays/toast';
import { useWriteResult } from '../useWriteResult';

type SaveInput = (mutations: readonly Mutation[], onEnqueued?: () => void) => Promise<boolean>;

/**
 * Like `useEnqueueMutations`, but mutations rejected with one of `permanentErrorCodes` are persisted
 * under "Not saved", and the result is true. `onEnqueued` is not called in that case.
 */
export function useSaveInput(
  permanentErrorCodes: readonly ErrorCode[] = ['record_deleted'],
): SaveInput {
  const { clock, generateId } = useServices();
  const { teamStore } = useWorkspace();
  const addUnsavedEntries = useUnsavedWork((state) => state.addEntries);
  const awaitWrite = useWriteResult();

  async function handleRejection(mutations: readonly Mutation[], error: unknown): Promise<void> {
    if (!(error instanceof RuleError && permanentErrorCodes.includes(error.code))) throw error;
    const queuedAt = clock.getCurrentTime().toISOString();
    const entries = mutations.map((mutation, sequence) => {
      const rejectedMutation = { id: generateId(), sequence, queuedAt, mutation };
      return createMutationEntry(teamStore.getState(), rejectedMutation, error.code);
    });
    await addUnsavedEntries(entries);
    const message = `${describeErrorCode(error.code)} What you entered is kept under Not saved.`;
    showErrorToast(message, 'unsavedWork');
  }

  return function saveInput(mutations, onEnqueued) {
    const write = teamStore.getState().enqueueMutations(mutations);
    return awaitWrite(
      write.then(onEnqueued, (error: unknown) => handleRejection(mutations, error)),
    );
  };
}
