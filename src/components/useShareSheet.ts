import type { FileSharer } from '../services/deviceServices';
import { useServices } from '../services/servicesContext';
import { showErrorToast } from './overlays/toast';

/** Returns a function that runs `share` and shows an error toast when it rejects. */
export function useShareSheet(): (share: (fileSharer: FileSharer) => Promise<void>) => void {
  const { fileSharer, logError } = useServices();
  return (share) => {
    share(fileSharer).catch((error: unknown) => {
      logError(error);
      showErrorToast('Couldn’t share this. Please try again.');
    });
  };
}
