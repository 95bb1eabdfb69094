import type { GearItem } from '../../domain/records/gear';

/** Ignores letter case and separators, which people copy inconsistently from a marking. */
export function normalizeSerial(serial: string | null | undefined): string {
  return (serial ?? '').toLowerCase().replace(/[\s./–-]/g, '');
}

/** Returns another item that has the same serial. */
export function findSerialDuplicate(
  gearItems: ReadonlyMap<string, GearItem>,
  { id, serial }: { id: string; serial?: string | null },
): GearItem | undefined {
  const normalizedSerial = normalizeSerial(serial);
  if (normalizedSerial === '') return undefined;
  return Array.from(gearItems.values()).find(
    (gearItem) => gearItem.id !== id && normalizeSerial(gearItem.serial) === normalizedSerial,
  );
}
