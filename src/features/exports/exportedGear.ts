import { groupBy, sortBy, sortByName } from '../../core/collections';
import { toLocalDate, type IsoDate } from '../../domain/dates';
import {
  GEAR_CATEGORIES,
  INSPECTION_RESULTS,
  type GearInspection,
  type GearItem,
  type GearService,
} from '../../domain/records/gear';
import {
  calculateNextDueDate,
  getGearStatus,
  listUnresolvedFailures,
  type GearStatus,
} from '../../domain/rules/gearStatus';
import { findMemberName, selectRows, type ExportContext } from './exportContext';

/** A gear item with its derived state. Each list has the newest entry first. */
export interface ExportedGear extends GearItem {
  status: GearStatus;
  /** Null for a retired item. */
  nextDueAt: IsoDate | null;
  issuedToName: string | undefined;
  /** Without pre-use checks. */
  inspections: GearInspection[];
  unresolvedFailures: GearInspection[];
  services: GearService[];
}

/** Inspections that were imported together share `recordedAt`, so the worse result breaks a tie. */
function getInspectionSortKey({ date, recordedAt, result }: GearInspection): string {
  return `${date} ${recordedAt} ${INSPECTION_RESULTS.indexOf(result)}`;
}

/** Returns the entries by category, then by name. Omit `gearIds` for the whole register. */
export function listExportedGear(
  { records, currentTime }: ExportContext,
  gearIds?: readonly string[],
): ExportedGear[] {
  const currentDate = toLocalDate(currentTime);
  const inspectionsByGearId = groupBy(records.gearInspection.values(), ({ gearId }) => gearId);
  const servicesByGearId = groupBy(records.gearService.values(), ({ gearId }) => gearId);

  function buildEntry(gearItem: GearItem): ExportedGear {
    const unsortedHistory = inspectionsByGearId.get(gearItem.id) ?? [];
    const history = sortBy(unsortedHistory, getInspectionSortKey, 'descending');
    return {
      ...gearItem,
      status: getGearStatus(gearItem, history, currentDate),
      nextDueAt: gearItem.retiredAt === null ? calculateNextDueDate(gearItem, history) : null,
      issuedToName: findMemberName(records, gearItem.issuedToId),
      inspections: history.filter(({ kind }) => kind !== 'pre_use'),
      unresolvedFailures: listUnresolvedFailures(history),
      services: sortBy(servicesByGearId.get(gearItem.id) ?? [], ({ date }) => date, 'descending'),
    };
  }

  const gearItems = sortByName(
    selectRows(records.gearItem, gearIds),
    ({ name, serial }) => `${name} ${serial ?? ''}`,
  );
  return sortBy(gearItems, ({ category }) => GEAR_CATEGORIES.indexOf(category)).map(buildEntry);
}
