import { suggestEmergencyNumber } from '../core/emergencyNumbers';
import { useServices } from '../services/servicesContext';
import { useTeam } from '../sync/workspaceHooks';

/** Returns the team's `emergencyNumber`, or the number for the device's region when that is null. */
export function useEmergencyNumber(): string {
  const { regionCode } = useServices().locale;
  return useTeam().emergencyNumber ?? suggestEmergencyNumber(regionCode);
}
