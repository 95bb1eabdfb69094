import { useCurrentDate } from '../../stores/clockStore';
import { useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { buildGearEntry, type GearEntry } from './gearEntries';

export function useGearEntry(gearId: string): GearEntry | undefined {
  const gearItem = useRecord('gearItem', gearId);
  const inspections = useRecordsWhere('gearInspection', 'gearId', gearId);
  const services = useRecordsWhere('gearService', 'gearId', gearId);
  const currentDate = useCurrentDate();
  return gearItem && buildGearEntry(gearItem, inspections, services, currentDate);
}
