import { useCurrentDate } from '../../stores/clockStore';
import { useTable } from '../../sync/workspaceHooks';
import { listGearEntries, needsAttention, type GearEntry } from './gearEntries';

/** Returns the whole register, most urgent first. */
export function useGearEntries(): GearEntry[] {
  const gearItem = useTable('gearItem');
  const gearInspection = useTable('gearInspection');
  const gearService = useTable('gearService');
  const currentDate = useCurrentDate();
  return listGearEntries({ gearItem, gearInspection, gearService }, currentDate);
}

/** Returns the gear that is quarantined, overdue, due soon or due a service, most urgent first. */
export function useGearNeedingAttention(): GearEntry[] {
  return useGearEntries().filter(needsAttention);
}
