import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '../core/taskQueue';
import { createMutationQueueStorage, type QueuedMutation } from '../db/mutationQueueStorage';
import { createRecordStorage, type Snapshot, type SyncCheckpoint } from '../db/recordStorage';
import type { TeamScope } from '../db/storageKeys';
import { parseMutation, type Mutation } from '../domain/mutations/mutation';
import { requirePushableSize } from '../domain/mutations/mutationSize';
import type { RecordChange } from '../domain/records/entities';
import { applyChanges, createEmptyRecordSet, type RecordSet } from '../domain/recordSet';
import type { AppServices } from '../services/appServices';
import { applyMutations, replayMutations } from './replayMutations';

/** The pages of one pull, joined. */
export interface Download {
  changes: RecordChange[];
  checkpoint: SyncCheckpoint;
  /** Whether the pull started from zero, and so replaces the confirmed records. */
  isFull: boolean;
}

export interface TeamState {
  /** What screens show: the confirmed records with the queued mutations applied over them. */
  records: RecordSet;
  /** The confirmed records. Null until the first download completes. */
  snapshot: Snapshot | null;
  /** Whether the stored records could not be read when this store was opened. */
  isRecovering: boolean;
  mutationQueue: readonly QueuedMutation[];
  /** Resolves once all the mutations are persisted. On rejection, none is queued. */
  enqueueMutations: (mutations: readonly Mutation[]) => Promise<void>;
  dequeueMutation: (id: string) => Promise<void>;
  /** Stores the records with the cursor, then dequeues the mutations that they now include. */
  commitDownload: (download: Download, appliedMutationIds: readonly string[]) => Promise<void>;
  /** Resolves when the storage writes started so far have ended. */
  waitForWrites: () => Promise<void>;
}

export type TeamStore = StoreApi<TeamState>;

export async function openTeamStore(
  services: Pick<AppServices, 'keyValueStorage' | 'clock' | 'generateId' | 'logError'>,
  scope: TeamScope,
): Promise<TeamStore> {
  const recordStorage = createRecordStorage(services, scope);
  const queueStorage = createMutationQueueStorage(services.keyValueStorage, scope);
  const runInOrder = createTaskQueue();

  const store: TeamStore = createStore<TeamState>(() => ({
    records: createEmptyRecordSet(),
    snapshot: null,
    isRecovering: false,
    mutationQueue: [],
    enqueueMutations: (mutations) => runInOrder(() => enqueueMutations(mutations)),
    dequeueMutation: (id) => runInOrder(() => dequeueMutations([id], store.getState().snapshot)),
    commitDownload: (download, ids) => runInOrder(() => commitDownload(download, ids)),
    waitForWrites: () => runInOrder(() => Promise.resolve()),
  }));

  function publishState(snapshot: Snapshot | null, mutationQueue: readonly QueuedMutation[]): void {
    const confirmedRecords = snapshot?.records ?? createEmptyRecordSet();
    const records = replayMutations(confirmedRecords, mutationQueue, scope.userId);
    store.setState({ records, snapshot, mutationQueue });
  }

  async function enqueueMutations(mutations: readonly Mutation[]): Promise<void> {
    const state = store.getState();
    const lastSequence = state.mutationQueue.at(-1)?.sequence ?? 0;
    const queuedAt = services.clock.getCurrentTime().toISOString();
    const newMutations = mutations.map((mutation, index) => ({
      id: services.generateId(),
      sequence: lastSequence + index + 1,
      queuedAt,
      // JSON drops an undefined field, so the phone parses what the server will receive.
      mutation: requirePushableSize(parseMutation(JSON.parse(JSON.stringify(mutation)))),
    }));
    const records = applyMutations(state.records, newMutations, scope.userId);

    try {
      await queueStorage.saveItems(newMutations);
    } catch (error) {
      await queueStorage.removeItems(newMutations.map(({ id }) => id));
      throw error;
    }
    store.setState({ records, mutationQueue: [...state.mutationQueue, ...newMutations] });
  }

  async function dequeueMutations(
    ids: readonly string[],
    snapshot: Snapshot | null,
  ): Promise<void> {
    await queueStorage.removeItems(ids);
    const dequeuedIds = new Set(ids);
    const remainingQueue = store.getState().mutationQueue.filter(({ id }) => !dequeuedIds.has(id));
    publishState(snapshot, remainingQueue);
  }

  async function commitDownload(
    { changes, checkpoint, isFull }: Download,
    appliedMutationIds: readonly string[],
  ): Promise<void> {
    const previous = isFull ? null : store.getState().snapshot;
    const isCursorUnchanged = previous?.checkpoint.cursor === checkpoint.cursor;
    if (isCursorUnchanged && appliedMutationIds.length === 0) return;

    const records = applyChanges(previous?.records ?? createEmptyRecordSet(), changes);
    const snapshot = { records, checkpoint };
    if (previous) await recordStorage.updateSnapshot(snapshot, previous, changes);
    else await recordStorage.replaceSnapshot(snapshot);
    await dequeueMutations(appliedMutationIds, snapshot);
  }

  // The server can replace unreadable records. Nothing can replace the queue, so that read rejects.
  const storedQueue = await queueStorage.loadItems();
  const storedSnapshot = await recordStorage.loadSnapshot().catch((error: unknown) => {
    services.logError(error);
    store.setState({ isRecovering: true });
    return null;
  });
  publishState(storedSnapshot, storedQueue);
  return store;
}
