import { groupBy } from '../../core/collections';
import type { GearItem } from '../../domain/records/gear';
import type { GearRow } from './parser/gearRow';

type GearIdentity = Pick<
  GearItem,
  'name' | 'category' | 'serial' | 'manufacturer' | 'purchaseDate'
>;

function buildKey(...parts: (string | null)[]): string {
  return parts.join('\0').toLowerCase().replace(/\s/g, '');
}

/** Text without a digit, such as "N/A" or "worn off", identifies nothing. */
function hasSerial({ serial }: GearIdentity): boolean {
  return /\d/.test(serial ?? '');
}

function getNameKey(gear: GearIdentity): string {
  if (hasSerial(gear)) return buildKey(gear.name, gear.serial);
  return buildKey(gear.name, gear.serial, gear.manufacturer, gear.purchaseDate);
}

/** Also matches an item with a serial that was renamed after it was imported. */
function getSerialKey(gear: GearIdentity): string {
  return hasSerial(gear) ? buildKey(gear.category, gear.serial) : getNameKey(gear);
}

/**
 * Separates the rows that the register already has. Each item accounts for one row, so six
 * identical rows against four such items leave two new rows.
 */
export function partitionRows(
  rows: readonly GearRow[],
  gearItems: Iterable<GearItem>,
): { newRows: GearRow[]; duplicateRows: GearRow[] } {
  const unmatchedItems = new Set(gearItems);
  const unmatchedRows = new Set(rows);
  for (const getKey of [getNameKey, getSerialKey]) {
    const itemsByKey = groupBy(unmatchedItems, getKey);
    for (const row of unmatchedRows) {
      const gearItem = itemsByKey.get(getKey(row))?.pop();
      if (gearItem === undefined) continue;
      unmatchedItems.delete(gearItem);
      unmatchedRows.delete(row);
    }
  }
  return {
    newRows: [...unmatchedRows],
    duplicateRows: rows.filter((row) => !unmatchedRows.has(row)),
  };
}
