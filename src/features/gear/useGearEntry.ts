import type { GearItem } from '../../domain/records/gear';
import { useCurrentDate } from '../../stores/clockStore';
import { useRecordsWhere } from '../../sync/workspaceHooks';
import { buildGearEntry, type GearEntry } from './gearEntries';

export function useGearEntry(gearItem: GearItem): GearEntry {
  const inspections = useRecordsWhere('gearInspection', 'gearId', gearItem.id);
  const services = useRecordsWhere('gearService', 'gearId', gearItem.id);
  const currentDate = useCurrentDate();
  return buildGearEntry(gearItem, inspections, services, currentDate);
}
