import type { RecordChange } from '../../../src/domain/records/entities';

/** Returns the distinct ids of the photos that the records in `changes` refer to. */
export function listPhotoIds(changes: RecordChange[]): string[] {
  const photoIds = changes.flatMap(({ entity, record }) =>
    entity === 'gearItem' || entity === 'sitePhoto' ? (record?.photoId ?? []) : [],
  );
  return [...new Set(photoIds)];
}
