import type { RecordChange } from '../domain/records/entities';
import type { Role } from '../domain/records/team';
import {
  createEmptyRecordSet,
  TABLE_NAMES,
  type RecordSet,
  type TableName,
} from '../domain/recordSet';
import type { AppServices } from '../services/appServices';
import {
  listChangedIds,
  rebuildChangedBuckets,
  splitIntoBuckets,
  type Buckets,
  type Row,
} from './buckets';
import { listKeysWithPrefix, readAllJson, readJson, writeJson } from './jsonStorage';
import { getTeamKeyPrefix, type TeamScope } from './storageKeys';

const BUCKET_VERSION_LENGTH = 8;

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

/** A write that fails or is killed leaves either the whole previous snapshot or the whole new one. */
export interface RecordStorage {
  /** Returns null until a first download has been stored. Rejects when a bucket is unreadable. */
  loadSnapshot: () => Promise<Snapshot | null>;
  removeSnapshot: () => Promise<void>;
  replaceSnapshot: (snapshot: Snapshot) => Promise<void>;
  /** Stores `snapshot`, which is `previous` with `changes` applied. */
  updateSnapshot: (
    snapshot: Snapshot,
    previous: Snapshot,
    changes: readonly RecordChange[],
  ) => Promise<void>;
}

/** The version in the key of each bucket, by table and bucket index. */
type BucketVersions = Partial<Record<TableName, Record<number, string>>>;

/** Names the buckets of the stored snapshot. Writing it commits them, together with the cursor. */
interface Manifest {
  checkpoint: SyncCheckpoint;
  bucketVersions: BucketVersions;
}

type BucketsByTable = Map<TableName, Buckets>;

interface Update {
  previousVersions: BucketVersions;
  previousTables: BucketsByTable;
  changedTables: BucketsByTable;
}

function createFullUpdate({ records }: Snapshot): Update {
  const changedTables = new Map(TABLE_NAMES.map((name) => [name, splitIntoBuckets(records, name)]));
  return { previousVersions: {}, previousTables: new Map(), changedTables };
}

function mergeTables({ previousTables, changedTables }: Update): BucketsByTable {
  const tables = new Map(previousTables);
  for (const [tableName, changedBuckets] of changedTables) {
    tables.set(tableName, new Map([...(previousTables.get(tableName) ?? []), ...changedBuckets]));
  }
  return tables;
}

export function createRecordStorage(
  services: Pick<AppServices, 'keyValueStorage' | 'generateId' | 'logError'>,
  scope: TeamScope,
): RecordStorage {
  const storage = services.keyValueStorage;
  const manifestKey = `${getTeamKeyPrefix(scope)}manifest`;
  const bucketKeyPrefix = `${getTeamKeyPrefix(scope)}records/`;
  // Spares an update from reading and parsing the buckets that it writes again.
  const tablesBySnapshot = new WeakMap<Snapshot, BucketsByTable>();

  function getBucketKey(tableName: TableName, index: number | string, version: string): string {
    return `${bucketKeyPrefix}${tableName}/${index}/${version}`;
  }

  function listBucketKeys({ bucketVersions }: Manifest, tableName: TableName): string[] {
    return Object.entries(bucketVersions[tableName] ?? {}).map(([index, version]) =>
      getBucketKey(tableName, index, version),
    );
  }

  async function readBuckets(manifest: Manifest, tableName: TableName): Promise<Buckets> {
    const bucketIndexes = Object.keys(manifest.bucketVersions[tableName] ?? {});
    const rowLists = await readAllJson<Row[]>(storage, listBucketKeys(manifest, tableName));
    return new Map(rowLists.map((rows, index) => [Number(bucketIndexes[index]), rows]));
  }

  async function loadSnapshot(): Promise<Snapshot | null> {
    const manifest = await readJson<Manifest>(storage, manifestKey);
    if (manifest === null) return null;

    const records = createEmptyRecordSet();
    const tables: BucketsByTable = new Map();
    for (const tableName of TABLE_NAMES) {
      const table: Map<string, Row> = records[tableName];
      const buckets = await readBuckets(manifest, tableName);
      buckets.forEach((rows) => rows.forEach((row) => table.set(row.id, row)));
      tables.set(tableName, buckets);
    }
    const snapshot = { records, checkpoint: manifest.checkpoint };
    tablesBySnapshot.set(snapshot, tables);
    return snapshot;
  }

  /** Rejects when storage does not hold `previous`. */
  async function createPartialUpdate(
    { records }: Snapshot,
    previous: Snapshot,
    changes: readonly RecordChange[],
  ): Promise<Update> {
    const manifest = await readJson<Manifest>(storage, manifestKey);
    const previousTables = tablesBySnapshot.get(previous);
    const expectedCheckpoint = JSON.stringify(previous.checkpoint);
    if (
      !manifest ||
      !previousTables ||
      JSON.stringify(manifest.checkpoint) !== expectedCheckpoint
    ) {
      throw new Error(`key ${manifestKey} does not hold checkpoint ${expectedCheckpoint}`);
    }

    const changedTables: BucketsByTable = new Map();
    for (const tableName of TABLE_NAMES) {
      const changedIds = new Set(listChangedIds(records, previous.records, changes, tableName));
      if (changedIds.size === 0) continue;
      changedTables.set(
        tableName,
        rebuildChangedBuckets(previousTables.get(tableName), records[tableName], changedIds),
      );
    }
    return { previousVersions: manifest.bucketVersions, previousTables, changedTables };
  }

  async function removeUnreferencedBuckets(): Promise<void> {
    const manifest = await readJson<Manifest>(storage, manifestKey);
    const referencedKeys = new Set(
      manifest && TABLE_NAMES.flatMap((tableName) => listBucketKeys(manifest, tableName)),
    );
    const storedKeys = await listKeysWithPrefix(storage, bucketKeyPrefix);
    await storage.removeKeys(storedKeys.filter((key) => !referencedKeys.has(key)));
  }

  // Buckets go to new keys, because overwriting them is not atomic: a kill could store a pass
  // without the fail that came with it.
  async function commitUpdate(update: Update, snapshot: Snapshot): Promise<void> {
    const { checkpoint } = snapshot;
    const version = services.generateId().slice(0, BUCKET_VERSION_LENGTH);
    const bucketVersions = { ...update.previousVersions };
    try {
      for (const [tableName, buckets] of update.changedTables) {
        const tableVersions = { ...bucketVersions[tableName] };
        for (const index of buckets.keys()) tableVersions[index] = version;
        bucketVersions[tableName] = tableVersions;
        await storage.writeEntries(
          Array.from(buckets, ([index, rows]) => [
            getBucketKey(tableName, index, version),
            JSON.stringify(rows),
          ]),
        );
      }
      await writeJson(storage, manifestKey, { checkpoint, bucketVersions } satisfies Manifest);
      tablesBySnapshot.set(snapshot, mergeTables(update));
    } finally {
      await removeUnreferencedBuckets();
    }
  }

  return {
    loadSnapshot,
    async removeSnapshot() {
      await storage.removeKeys([manifestKey]);
      await removeUnreferencedBuckets();
    },
    replaceSnapshot: (snapshot) => commitUpdate(createFullUpdate(snapshot), snapshot),
    async updateSnapshot(snapshot, previous, changes) {
      // `snapshot` holds every record, so it can replace whatever storage holds instead.
      const update = await createPartialUpdate(snapshot, previous, changes).catch(
        (error: unknown) => {
          services.logError(error);
          return createFullUpdate(snapshot);
        },
      );
      await commitUpdate(update, snapshot);
    },
  };
}
