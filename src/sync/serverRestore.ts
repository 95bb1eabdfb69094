import type { Snapshot } from '../db/recordStorage';
import { applyChanges, createEmptyRecordSet } from '../domain/recordSet';
import type { Download } from '../stores/teamStore';
import { listLostRecords, listQuarantineMutations } from './lostRecords';
import { pullChanges, startPull } from './pullChanges';
import { SyncInterruptedError, type SyncContext } from './syncContext';
import { createRecordEntry, getContentFields } from './unsavedEntries';

/**
 * Copies what a restored server has lost to "Not saved", replaces `heldSnapshot` with
 * `fullDownload`, and quarantines again the gear whose failed inspection was lost.
 */
export async function recoverFromRestore(
  context: SyncContext,
  heldSnapshot: Snapshot,
  fullDownload: Download,
): Promise<void> {
  const { services, teamStore, photoStore, unsavedWorkStore } = context;
  const heldCursor = heldSnapshot.checkpoint.cursor;
  const laterEdits = await pullChanges(
    context,
    startPull({ ...fullDownload.checkpoint, cursor: heldCursor }),
  );
  if (laterEdits.isFull) throw new SyncInterruptedError('unreachable');

  const heldState = teamStore.getState();
  const serverRecords = applyChanges(createEmptyRecordSet(), fullDownload.changes);
  const currentTime = services.clock.getCurrentTime().toISOString();
  const entries = listLostRecords(heldSnapshot.records, serverRecords, laterEdits.changes).map(
    (change) => createRecordEntry(heldState, change, 'server_restored', currentTime),
  );
  await unsavedWorkStore.getState().addEntries(entries);

  // The backup may hold a record without the photo that was uploaded after it.
  const { storedIds, enqueueUploads } = photoStore.getState();
  await enqueueUploads([...storedIds]);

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
