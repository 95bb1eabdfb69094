import { describeErrorCode, STORAGE_FAILURE_MESSAGE } from '../core/errorMessages';
import { RuleError } from '../domain/errors';
import type { Mutation } from '../domain/mutations/mutation';
import { useServices } from '../services/servicesContext';
import { useTeamState } from '../sync/workspaceHooks';
import { showErrorToast } from './overlays/toast';

/**
 * Returns the function through which screens save. It resolves with true once the mutations are
 * persisted, and with false after telling the user why none was.
 */
export function useEnqueueMutations(): (mutations: readonly Mutation[]) => Promise<boolean> {
  const enqueueMutations = useTeamState((state) => state.enqueueMutations);
  const { haptics, logError } = useServices();

  return async (mutations) => {
    try {
      await enqueueMutations(mutations);
      return true;
    } catch (error) {
      haptics.playWarning();
      if (error instanceof RuleError) {
        showErrorToast(describeErrorCode(error.code));
      } else {
        logError(error);
        showErrorToast(STORAGE_FAILURE_MESSAGE);
      }
      return false;
    }
  };
}
