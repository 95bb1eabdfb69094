import { showErrorToast } from '../../components/overlays/toast';
import type { PermissionStatus } from '../../services/deviceServices';
import { useServices } from '../../services/servicesContext';
import { useReminderState } from './reminderStore';

interface AlertPermission {
  permissionStatus: PermissionStatus | null;
  /** Shows the system prompt. It does not reject. */
  requestPermission: () => Promise<void>;
}

export function useAlertPermission(): AlertPermission {
  const { logError } = useServices();
  const permissionStatus = useReminderState((state) => state.permissionStatus);
  const requestPermission = useReminderState((state) => state.requestPermission);

  function reportFailure(error: unknown): void {
    logError(error);
    showErrorToast('Couldn’t turn on alerts. Allow notifications in your phone’s Settings.');
  }

  return { permissionStatus, requestPermission: () => requestPermission().catch(reportFailure) };
}
