import { groupBy } from '../core/collections';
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
  getBucketIndex,
  listChangedIds,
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

interface Update {
  previousVersions: BucketVersions;
  changedTables: Map<TableName, Buckets>;
}

function createFullUpdate({ records }: Snapshot): Update {
  const changedTables = new Map(TABLE_NAMES.map((name) => [name, splitIntoBuckets(records, name)]));
  return { previousVersions: {}, changedTables };
}

export function createRecordStorage(
  services: Pick<AppServices, 'keyValueStorage' | 'generateId' | 'logError'>,
  scope: TeamScope,
): RecordStorage {
  const storage = services.keyValueStorage;
  const manifestKey = `${getTeamKeyPrefix(scope)}manifest`;
  const bucketKeyPrefix = `${getTeamKeyPrefix(scope)}records/`;

  function getBucketKey(tableName: TableName, index: number | string, version: string): string {
    return `${bucketKeyPrefix}${tableName}/${index}/${version}`;
  }

  function listBucketKeys({ bucketVersions }: Manifest, tableName: TableName): string[] {
    return Object.entries(bucketVersions[tableName] ?? {}).map(([index, version]) =>
      getBucketKey(tableName, index, version),
    );
  }

  async function loadSnapshot(): Promise<Snapshot | null> {
    const manifest = await readJson<Manifest>(storage, manifestKey);
    if (manifest === null) return null;

    const records = createEmptyRecordSet();
    for (const tableName of TABLE_NAMES) {
      const table: Map<string, Row> = records[tableName];
      for (const rows of await readAllJson<Row[]>(storage, listBucketKeys(manifest, tableName))) {
        rows.forEach((row) => table.set(row.id, row));
      }
    }
    return { records, checkpoint: manifest.checkpoint };
  }

  async function mergeChangedRows(
    manifest: Manifest,
    records: RecordSet,
    tableName: TableName,
    changedIds: ReadonlySet<string>,
  ): Promise<Buckets> {
    const buckets: Buckets = new Map();
    for (const [index, ids] of groupBy(changedIds, getBucketIndex)) {
      const version = manifest.bucketVersions[tableName]?.[index];
      const storedKeys = version === undefined ? [] : [getBucketKey(tableName, index, version)];
      const [storedRows = []] = await readAllJson<Row[]>(storage, storedKeys);
      const unchangedRows = storedRows.filter(({ id }) => !changedIds.has(id));
      const changedRows = ids.flatMap<Row>((id) => records[tableName].get(id) ?? []);
      buckets.set(index, [...unchangedRows, ...changedRows]);
    }
    return buckets;
  }

  /** Rejects when storage does not hold a readable copy of `previous`. */
  async function createPartialUpdate(
    { records }: Snapshot,
    previous: Snapshot,
    changes: readonly RecordChange[],
  ): Promise<Update> {
    const manifest = await readJson<Manifest>(storage, manifestKey);
    const expectedCheckpoint = JSON.stringify(previous.checkpoint);
    if (manifest === null || JSON.stringify(manifest.checkpoint) !== expectedCheckpoint) {
      throw new Error(`key ${manifestKey} does not hold checkpoint ${expectedCheckpoint}`);
    }

    const changedTables = new Map<TableName, Buckets>();
    for (const tableName of TABLE_NAMES) {
      const changedIds = new Set(listChangedIds(records, previous.records, changes, tableName));
      changedTables.set(
        tableName,
        await mergeChangedRows(manifest, records, tableName, changedIds),
      );
    }
    return { previousVersions: manifest.bucketVersions, changedTables };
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
  async function commitUpdate(update: Update, checkpoint: SyncCheckpoint): Promise<void> {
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
    replaceSnapshot: (snapshot) => commitUpdate(createFullUpdate(snapshot), snapshot.checkpoint),
    async updateSnapshot(snapshot, previous, changes) {
      // `snapshot` holds every record, so it can replace stored ones that have become unreadable.
      const update = await createPartialUpdate(snapshot, previous, changes).catch(
        (error: unknown) => {
          services.logError(error);
          return createFullUpdate(snapshot);
        },
      );
      await commitUpdate(update, snapshot.checkpoint);
    },
  };
}
