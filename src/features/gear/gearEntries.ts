import { groupBy, sortBy, sortByName } from '../../core/collections';
import type { IsoDate } from '../../domain/dates';
import type { GearInspection, GearItem, GearService } from '../../domain/records/gear';
import type { RecordSet } from '../../domain/recordSet';
import {
  calculateNextServiceDate,
  getDueStatus,
  getGearDeadline,
  getGearStatus,
  listUnresolvedFailures,
  type GearDeadline,
  type GearStatus,
} from '../../domain/rules/gearStatus';

/** A gear item with the values that are derived from its history and the current date. */
export interface GearEntry {
  gearItem: GearItem;
  status: GearStatus;
  deadline: GearDeadline;
  /** Newest first. */
  unresolvedFailures: GearInspection[];
  /** Null for an item that is retired or has no service interval. It never affects `status`. */
  nextService: { date: IsoDate; status: ReturnType<typeof getDueStatus> } | null;
}

export const STATUSES_BY_URGENCY: readonly GearStatus[] = [
  'quarantined',
  'overdue',
  'due_soon',
  'ok',
  'retired',
];

export function sortNewestFirst(inspections: readonly GearInspection[]): GearInspection[] {
  return sortBy(inspections, ({ date, recordedAt }) => date + recordedAt, 'descending');
}

export function buildGearEntry(
  gearItem: GearItem,
  inspections: readonly GearInspection[],
  services: readonly GearService[],
  currentDate: IsoDate,
): GearEntry {
  const status = getGearStatus(gearItem, inspections, currentDate);
  const serviceDate = status === 'retired' ? null : calculateNextServiceDate(gearItem, services);
  return {
    gearItem,
    status,
    deadline: getGearDeadline(gearItem, inspections),
    unresolvedFailures: sortNewestFirst(listUnresolvedFailures(inspections)),
    nextService: serviceDate
      ? { date: serviceDate, status: getDueStatus(serviceDate, currentDate) }
      : null,
  };
}

export function isDue({ status }: GearEntry): boolean {
  return status === 'overdue' || status === 'due_soon';
}

export function isOutOfUse({ status }: GearEntry): boolean {
  return status === 'quarantined' || status === 'retired';
}

export function isServiceDue({ nextService }: GearEntry): boolean {
  return nextService !== null && nextService.status !== 'ok';
}

export function needsAttention(entry: GearEntry): boolean {
  return entry.status === 'quarantined' || isDue(entry) || isServiceDue(entry);
}

function getUrgencyKey(entry: GearEntry): string {
  return `${STATUSES_BY_URGENCY.indexOf(entry.status)}${isDue(entry) ? entry.deadline.date : ''}`;
}

/** Returns every item, most urgent first, and by name where the urgency is equal. */
export function listGearEntries(
  records: Pick<RecordSet, 'gearItem' | 'gearInspection' | 'gearService'>,
  currentDate: IsoDate,
): GearEntry[] {
  const inspectionsByGearId = groupBy(records.gearInspection.values(), ({ gearId }) => gearId);
  const servicesByGearId = groupBy(records.gearService.values(), ({ gearId }) => gearId);
  const gearItems = sortByName(
    records.gearItem.values(),
    ({ name, serial }) => `${name}\n${serial ?? ''}`,
  );
  const entries = gearItems.map((gearItem) =>
    buildGearEntry(
      gearItem,
      inspectionsByGearId.get(gearItem.id) ?? [],
      servicesByGearId.get(gearItem.id) ?? [],
      currentDate,
    ),
  );
  return sortBy(entries, getUrgencyKey);
}

export function listGearIds(entries: readonly GearEntry[]): string[] {
  return entries.map(({ gearItem }) => gearItem.id);
}
