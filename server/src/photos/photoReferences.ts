import type { RecordChange } from '../../../src/domain/records/entities';
import type { RecordSet } from '../../../src/domain/recordSet';

/** Returns the distinct ids of the photos that the records in `changes` refer to. */
export function listPhotoIds(changes: RecordChange[]): string[] {
  const photoIds = changes.flatMap(({ entity, record }) =>
    entity === 'gearItem' || entity === 'sitePhoto' ? (record?.photoId ?? []) : [],
  );
  return [...new Set(photoIds)];
}

export function listStoredPhotoIds({ gearItem, sitePhoto }: RecordSet): string[] {
  return [...gearItem.values(), ...sitePhoto.values()].flatMap(({ photoId }) => photoId ?? []);
}
