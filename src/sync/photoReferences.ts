import { createUpsert, type RecordChange } from '../domain/records/entities';
import type { RecordSet } from '../domain/recordSet';
import { isOpenStatus } from '../domain/rules/jobStatus';
import type { TeamState } from '../stores/teamStore';
import type { UnsavedEntry } from '../stores/unsavedWorkStore';
import { getContentFields } from './unsavedEntries';

/** Returns the record that shows each photo, by photo id. */
export function mapPhotoOwners(records: RecordSet): Map<string, RecordChange> {
  const ownerByPhotoId = new Map<string, RecordChange>();
  for (const gearItem of records.gearItem.values()) {
    if (gearItem.photoId) ownerByPhotoId.set(gearItem.photoId, createUpsert('gearItem', gearItem));
  }
  for (const sitePhoto of records.sitePhoto.values()) {
    ownerByPhotoId.set(sitePhoto.photoId, createUpsert('sitePhoto', sitePhoto));
  }
  return ownerByPhotoId;
}

/** Returns the photos that a crew may need without signal: of gear in use and of open jobs. */
export function listOfflinePhotoIds(records: RecordSet): string[] {
  const gearItems = Array.from(records.gearItem.values()).filter(({ retiredAt }) => !retiredAt);
  const sitePhotos = Array.from(records.sitePhoto.values()).filter(({ jobId }) => {
    const job = records.job.get(jobId);
    return job !== undefined && isOpenStatus(job.status);
  });
  return [...sitePhotos, ...gearItems].flatMap(({ photoId }) => photoId ?? []);
}

/** Returns the photos that a record, a queued mutation or a "Not saved" entry refers to. */
export function collectUsedPhotoIds(
  teamState: TeamState | undefined,
  unsavedEntries: readonly UnsavedEntry[],
): Set<unknown> {
  const queuedPayloads = (teamState?.mutationQueue ?? []).map(({ mutation }) => mutation.payload);
  const contents: Record<string, unknown>[] = [
    ...queuedPayloads,
    ...unsavedEntries.map(({ content }) => getContentFields(content)),
  ];
  const confirmedIds = teamState?.snapshot ? mapPhotoOwners(teamState.snapshot.records).keys() : [];
  return new Set([...confirmedIds, ...contents.map((fields) => fields.photoId)]);
}
