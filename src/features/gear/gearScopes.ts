import { groupBy, sortByName } from '../../core/collections';
import { normalizeForSearch } from '../../core/text';
import type { GearEntry } from './gearEntries';

/** A named part of the register: all of it, one member's gear, or a kit. */
export interface GearScope {
  key: string;
  name: string;
  entries: GearEntry[];
}

export const REGISTER_SCOPE_KEY = 'all';
export const MEMBER_SCOPE_KEY = 'mine';

/** Kit names that differ only in letter case, accents or apostrophes are one kit. */
export function listKits(entries: readonly GearEntry[]): GearScope[] {
  const entriesByKey = groupBy(entries, ({ gearItem }) =>
    normalizeForSearch(gearItem.kitName ?? ''),
  );
  const kits = Array.from(entriesByKey).flatMap(([key, kitEntries]) => {
    const name = kitEntries[0]?.gearItem.kitName;
    return name && key !== '' ? [{ key: `kit:${key}`, name, entries: kitEntries }] : [];
  });
  return sortByName(kits, (kit) => kit.name);
}

/** The first scope is the whole register. */
export function listGearScopes(
  entries: GearEntry[],
  memberId: string,
): [GearScope, ...GearScope[]] {
  const issuedEntries = entries.filter(({ gearItem }) => gearItem.issuedToId === memberId);
  return [
    { key: REGISTER_SCOPE_KEY, name: 'All gear', entries },
    { key: MEMBER_SCOPE_KEY, name: 'Mine', entries: issuedEntries },
    ...listKits(entries),
  ];
}
