import type { Snapshot } from '../db/recordStorage';
import type { RecordChange } from '../domain/records/entities';
import { applyChanges, createEmptyRecordSet } from '../domain/recordSet';
import type { Download, TeamState } from '../stores/teamStore';
import type { UnsavedEntry } from '../stores/unsavedWorkStore';
import { isLostRecordOnServer, listLostRecords, listQuarantineMutations } from './lostRecords';
import { pullChanges, startPull } from './pullChanges';
import { SyncInterruptedError, type StorageContext, type SyncContext } from './syncContext';
import { createRecordEntry, getContentFields } from './unsavedEntries';

/** Adds `lostRecords` to "Not saved", queues every photo for upload and returns the new entries. */
export async function retainLostRecords(
  { services, photoStore, unsavedWorkStore }: StorageContext,
  heldState: TeamState,
  lostRecords: readonly RecordChange[],
): Promise<UnsavedEntry[]> {
  const currentTime = services.clock.getCurrentTime().toISOString();
  const entries = lostRecords.map((change) =>
    createRecordEntry(heldState, change, 'server_restored', currentTime),
  );
  await unsavedWorkStore.getState().addEntries(entries);

  // The backup may hold a record without the photo that was uploaded after it.
  const { storedIds, enqueueUploads } = photoStore.getState();
  await enqueueUploads([...storedIds]);
  return entries;
}

/** A lost membership lists every record. Joining again shows which of them the server has. */
export async function dismissDownloadedEntries(
  { unsavedWorkStore }: StorageContext,
  { changes }: Download,
): Promise<void> {
  const { entries, dismissEntries } = unsavedWorkStore.getState();
  if (entries.length === 0) return;

  const serverRecords = applyChanges(createEmptyRecordSet(), changes);
  const downloadedEntries = entries.filter((entry) => isLostRecordOnServer(entry, serverRecords));
  await dismissEntries(downloadedEntries.map(({ id }) => id));
}

/**
 * Copies what a restored server has lost to "Not saved", replaces `heldSnapshot` with
 * `fullDownload`, and quarantines again the gear whose failed inspection was lost.
 */
export async function recoverFromRestore(
  context: SyncContext,
  heldSnapshot: Snapshot,
  fullDownload: Download,
): Promise<void> {
  const { teamStore, unsavedWorkStore } = context;
  const heldCursor = heldSnapshot.checkpoint.cursor;
  const laterEdits = await pullChanges(
    context,
    startPull({ ...fullDownload.checkpoint, cursor: heldCursor }),
  );
  if (laterEdits.isFull) throw new SyncInterruptedError('unreachable');

  const heldState = teamStore.getState();
  const serverRecords = applyChanges(createEmptyRecordSet(), fullDownload.changes);
  const lostRecords = listLostRecords(heldSnapshot.records, serverRecords, laterEdits.changes);
  const entries = await retainLostRecords(context, heldState, lostRecords);

  // The restore may have undone the push of this pass, so its mutations stay queued.
  await heldState.commitDownload(fullDownload, []);

  // A failure leaves "Not saved" only once it is queued, so a crash cannot hide it.
  const mutations = listQuarantineMutations(heldState.records, teamStore.getState().records);
  await heldState.enqueueMutations(mutations);
  const queuedEntries = entries.filter(({ content }) =>
    mutations.some(({ payload }) => payload.id === getContentFields(content).id),
  );
  await unsavedWorkStore.getState().dismissEntries(queuedEntries.map(({ id }) => id));
}
