import { describeErrorCode } from '../core/errorMessages';
import { RuleError } from '../domain/errors';
import { useServices } from '../services/servicesContext';
import { showErrorToast } from './overlays/toast';

/** Returns a function that resolves with whether a local write succeeded, and says why it did not. */
export function useWriteResult(): (write: Promise<unknown>) => Promise<boolean> {
  const { haptics, logError } = useServices();

  return async function awaitWrite(write) {
    try {
      await write;
      return true;
    } catch (error) {
      haptics.playWarning();
      if (error instanceof RuleError) {
        showErrorToast(describeErrorCode(error.code));
      } else {
        logError(error);
        showErrorToast('Couldn’t save on this phone. Free up some storage space and try again.');
      }
      return false;
    }
  };
}
