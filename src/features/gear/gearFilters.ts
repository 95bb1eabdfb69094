import { groupBy } from '../../core/collections';
import { GEAR_CATEGORY_LABELS, GEAR_STATUS_LABELS } from '../../core/labels';
import { createSearch } from '../../core/text';
import { GEAR_CATEGORIES, type GearItem } from '../../domain/records/gear';
import type { GearStatus } from '../../domain/rules/gearStatus';
import { isServiceDue, STATUSES_BY_URGENCY, type GearEntry } from './gearEntries';
import { normalizeSerial } from './serials';

export type StatusFilter = GearStatus | 'all' | 'service_due';

const STATUS_FILTERS: readonly StatusFilter[] = ['all', ...STATUSES_BY_URGENCY, 'service_due'];
const STATUS_FILTER_LABELS = { ...GEAR_STATUS_LABELS, all: 'All', service_due: 'Service due' };

export function filterByStatus(entries: GearEntry[], filter: StatusFilter): GearEntry[] {
  if (filter === 'all') return entries;
  if (filter === 'service_due') return entries.filter(isServiceDue);
  return entries.filter(({ status }) => status === filter);
}

/** Returns the filters that match an item, and `selectedFilter`, each labelled with its count. */
export function listStatusFilterOptions(
  entries: GearEntry[],
  selectedFilter: StatusFilter,
): { value: StatusFilter; label: string }[] {
  return STATUS_FILTERS.flatMap((value) => {
    const itemCount = filterByStatus(entries, value).length;
    const isListed = itemCount > 0 || value === 'all' || value === selectedFilter;
    return isListed ? [{ value, label: `${STATUS_FILTER_LABELS[value]} ${itemCount}` }] : [];
  });
}

export const searchGear = createSearch<{ gearItem: GearItem }>(
  ({ gearItem: { name, serial, manufacturer } }) => [
    name,
    serial,
    normalizeSerial(serial),
    manufacturer,
  ],
);

/** Entries keep their order within a category. */
export function groupByCategory<Entry extends { gearItem: GearItem }>(
  entries: readonly Entry[],
): { title: string; items: Entry[] }[] {
  const entriesByCategory = groupBy(entries, ({ gearItem }) => gearItem.category);
  return GEAR_CATEGORIES.flatMap((category) => {
    const items = entriesByCategory.get(category);
    if (items === undefined) return [];
    return [{ title: `${GEAR_CATEGORY_LABELS[category].plural} · ${items.length}`, items }];
  });
}
