import { groupBy } from '../core/collections';
import type { RecordChange } from '../domain/records/entities';
import type { Role } from '../domain/records/team';
import {
  createEmptyRecordSet,
  getRecordKey,
  TABLE_NAMES,
  type RecordSet,
  type TableName,
} from '../domain/recordSet';
import type { KeyValueStorage } from '../services/storageServices';
import { readAllJson, readJson, removeKeysWithPrefix, writeJson } from './jsonStorage';
import { getTeamKeyPrefix, type TeamScope } from './storageKeys';

// Android cannot read a value over about 2 MB, and one key per record would make start-up slow.
const BUCKET_COUNT = 64;

/** How far the stored records go, and what they were downloaded for. */
export interface SyncCheckpoint {
  cursor: number;
  role: Role;
  databaseEpoch: string;
}

/** The records that the server has confirmed. */
export interface Snapshot {
  records: RecordSet;
  checkpoint: SyncCheckpoint;
}

export interface RecordStorage {
  /** Returns null until a first download has been stored whole. */
  loadSnapshot: () => Promise<Snapshot | null>;
  removeSnapshot: () => Promise<void>;
  replaceSnapshot: (snapshot: Snapshot) => Promise<void>;
  /** Stores `snapshot`, which is `previousRecords` with `changes` applied. */
  updateSnapshot: (
    snapshot: Snapshot,
    previousRecords: RecordSet,
    changes: readonly RecordChange[],
  ) => Promise<void>;
}

type Row = { id: string };

function getBucketIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % BUCKET_COUNT;
}

export function createRecordStorage(storage: KeyValueStorage, scope: TeamScope): RecordStorage {
  const checkpointKey = `${getTeamKeyPrefix(scope)}checkpoint`;
  const bucketKeyPrefix = `${getTeamKeyPrefix(scope)}records/`;

  async function loadSnapshot(): Promise<Snapshot | null> {
    const checkpoint = await readJson<SyncCheckpoint>(storage, checkpointKey);
    if (checkpoint === null) return null;

    const records = createEmptyRecordSet();
    for (const tableName of TABLE_NAMES) {
      const table: Map<string, Row> = records[tableName];
      const buckets = await readAllJson<Row[]>(storage, `${bucketKeyPrefix}${tableName}/`);
      buckets.forEach((rows) => rows.forEach((row) => table.set(row.id, row)));
    }
    return { records, checkpoint };
  }

  async function writeRows(records: RecordSet, tableName: TableName, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const buckets = [
      ...groupBy(new Set(ids), (id) => `${bucketKeyPrefix}${tableName}/${getBucketIndex(id)}`),
    ];
    const storedValues = await storage.readValues(buckets.map(([key]) => key));

    const entries = buckets.map(([key, changedIds], index): [string, string] => {
      const storedRows: Row[] = JSON.parse(storedValues[index] ?? '[]');
      const unchangedRows = storedRows.filter((row) => !changedIds.includes(row.id));
      const changedRows = changedIds.flatMap<Row>((id) => records[tableName].get(id) ?? []);
      return [key, JSON.stringify([...unchangedRows, ...changedRows])];
    });
    await storage.writeEntries(entries);
  }

  // Children go before their parents, so a crash never leaves a gear item without its failed
  // inspection. The checkpoint goes last, so the next pull repeats an unfinished write.
  async function writeSnapshot(
    { records, checkpoint }: Snapshot,
    listChangedIds: (tableName: TableName) => string[],
  ): Promise<void> {
    for (const tableName of [...TABLE_NAMES].reverse()) {
      await writeRows(records, tableName, listChangedIds(tableName));
    }
    await writeJson(storage, checkpointKey, checkpoint);
  }

  // The checkpoint goes first, so a partly removed snapshot is never loaded.
  async function removeSnapshot(): Promise<void> {
    await storage.removeKeys([checkpointKey]);
    await removeKeysWithPrefix(storage, bucketKeyPrefix);
  }

  return {
    loadSnapshot,
    removeSnapshot,
    async replaceSnapshot(snapshot) {
      await removeSnapshot();
      await writeSnapshot(snapshot, (tableName) => [...snapshot.records[tableName].keys()]);
    },
    updateSnapshot(snapshot, previousRecords, changes) {
      const changedTombstoneIds = changes
        .map(({ entity, id }) => getRecordKey(entity, id))
        .filter((id) => previousRecords.tombstone.has(id) !== snapshot.records.tombstone.has(id));
      return writeSnapshot(snapshot, (tableName) =>
        tableName === 'tombstone'
          ? changedTombstoneIds
          : changes.filter(({ entity }) => entity === tableName).map(({ id }) => id),
      );
    },
  };
}
