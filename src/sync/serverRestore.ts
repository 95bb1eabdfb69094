import type { Snapshot } from '../db/recordStorage';
import {
  createUpsert,
  ENTITY_NAMES,
  type EntityName,
  type RecordByEntity,
  type RecordChange,
} from '../domain/records/entities';
import {
  applyChanges,
  createEmptyRecordSet,
  getRecordKey,
  type RecordSet,
} from '../domain/recordSet';
import type { Download } from '../stores/teamStore';
import { pullChanges, startPull } from './pullChanges';
import { SyncInterruptedError, type SyncContext } from './syncContext';
import { createRecordEntry } from './unsavedEntries';

type EntityTables = { [E in EntityName]: ReadonlyMap<string, RecordByEntity[E]> };

// Pulled records pass through one schema, so equal records have their fields in the same order.
function listDifferingRecords<E extends EntityName>(
  entity: E,
  heldRecords: EntityTables,
  serverRecords: RecordSet,
): RecordChange<E>[] {
  return Array.from(heldRecords[entity].values())
    .filter((held) => JSON.stringify(held) !== JSON.stringify(serverRecords[entity].get(held.id)))
    .map((held) => createUpsert(entity, held));
}

/**
 * Copies to "Not saved" each held record that the restored server lacks or has an older copy of.
 * A record that changed after the held cursor is a teammate's later edit, not a loss.
 */
export async function keepRecordsLostInRestore(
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
  const editedKeys = new Set(laterEdits.changes.map(({ entity, id }) => getRecordKey(entity, id)));

  const serverRecords = applyChanges(createEmptyRecordSet(), fullDownload.changes);
  const lostRecords = ENTITY_NAMES.flatMap<RecordChange>((entity) =>
    listDifferingRecords(entity, heldSnapshot.records, serverRecords),
  ).filter(({ entity, id }) => !editedKeys.has(getRecordKey(entity, id)));

  const currentTime = services.clock.getCurrentTime().toISOString();
  const entries = lostRecords.map((change) =>
    createRecordEntry(teamStore.getState(), change, 'server_restored', currentTime),
  );
  await unsavedWorkStore.getState().addEntries(entries);

  // The backup may hold a record without the photo that was uploaded after it.
  const { storedIds, enqueueUploads } = photoStore.getState();
  await enqueueUploads([...storedIds]);
}
