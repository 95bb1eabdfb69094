import type { RecordChange } from '../domain/records/entities';
import { collectUsedPhotoIds, listOfflinePhotoIds, mapPhotoOwners } from './photoReferences';
import { requireResponse, type SyncContext } from './syncContext';
import { createRecordEntry } from './unsavedEntries';

const PERMANENT_ERROR_CODES = ['invalid_request', 'payload_too_large'];

/** A photo that does not get through stays queued and does not hold up the next one. */
async function uploadPhoto(
  { services, session, signal, teamStore, photoStore, unsavedWorkStore }: SyncContext,
  photoId: string,
  owner: RecordChange,
): Promise<void> {
  const jpegBytes = await photoStore.getState().readPhoto(photoId);
  const result = jpegBytes && (await services.apiClient.uploadPhoto(session, photoId, jpegBytes));
  if (signal.aborted) return;

  const isRejected =
    result === null || (result.kind === 'rejected' && PERMANENT_ERROR_CODES.includes(result.code));
  if (isRejected) {
    const currentTime = services.clock.getCurrentTime().toISOString();
    const entry = createRecordEntry(teamStore.getState(), owner, 'photo_rejected', currentTime);
    await unsavedWorkStore.getState().addEntries([entry]);
  }
  if (isRejected || result.kind === 'ok') await photoStore.getState().dequeueUpload(photoId);
}

/** Does nothing when the phone that took the photo has not uploaded it yet. */
export async function downloadPhoto(context: SyncContext, photoId: string): Promise<void> {
  const { services, session, photoStore } = context;
  if (photoStore.getState().storedIds.has(photoId)) return;
  const result = await services.apiClient.downloadPhoto(session, photoId);
  const jpegBytes = requireResponse(context, result);
  if (jpegBytes !== null) await photoStore.getState().cachePhoto(photoId, jpegBytes);
}

function removeUnusedPhotos(context: SyncContext): Promise<void> {
  const { storedIds, pendingUploadIds, removePhotos } = context.photoStore.getState();
  const { entries } = context.unsavedWorkStore.getState();
  const usedIds = collectUsedPhotoIds(context.teamStore.getState(), entries);
  return removePhotos([...storedIds].filter((id) => !usedIds.has(id) && !pendingUploadIds.has(id)));
}

/** Removes the files of deleted photos, uploads new photos and downloads teammates' photos. */
export async function syncPhotos(context: SyncContext): Promise<void> {
  const { snapshot } = context.teamStore.getState();
  if (snapshot === null) return;
  await removeUnusedPhotos(context);

  const ownerByPhotoId = mapPhotoOwners(snapshot.records);
  for (const photoId of context.photoStore.getState().pendingUploadIds) {
    const owner = ownerByPhotoId.get(photoId);
    if (owner !== undefined && !context.signal.aborted) await uploadPhoto(context, photoId, owner);
  }
  for (const photoId of listOfflinePhotoIds(snapshot.records)) {
    await downloadPhoto(context, photoId);
  }
}
