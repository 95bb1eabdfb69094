import { groupBy } from '../core/collections';
import type { RecordChange } from '../domain/records/entities';
import { getRecordKey, type RecordSet, type TableName } from '../domain/recordSet';

// Android cannot read a value over about 2 MB, and one key per record would make start-up slow.
const BUCKET_COUNT = 64;

export interface Row {
  id: string;
}

/** The rows of one table, by bucket index. */
export type Buckets = Map<number, Row[]>;

function getBucketIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % BUCKET_COUNT;
}

export function splitIntoBuckets(records: RecordSet, tableName: TableName): Buckets {
  return groupBy<Row, number>(records[tableName].values(), ({ id }) => getBucketIndex(id));
}

/** Returns the new content of each of `previousBuckets` that one of `changedIds` falls in. */
export function rebuildChangedBuckets(
  previousBuckets: Buckets | undefined,
  table: ReadonlyMap<string, Row>,
  changedIds: ReadonlySet<string>,
): Buckets {
  const buckets: Buckets = new Map();
  for (const [index, ids] of groupBy(changedIds, getBucketIndex)) {
    const previousRows = previousBuckets?.get(index) ?? [];
    const unchangedRows = previousRows.filter(({ id }) => !changedIds.has(id));
    const changedRows = ids.flatMap((id) => table.get(id) ?? []);
    buckets.set(index, [...unchangedRows, ...changedRows]);
  }
  return buckets;
}

/** `records` is `previousRecords` with `changes` applied. */
export function listChangedIds(
  records: RecordSet,
  previousRecords: RecordSet,
  changes: readonly RecordChange[],
  tableName: TableName,
): string[] {
  if (tableName !== 'tombstone') {
    return changes.filter(({ entity }) => entity === tableName).map(({ id }) => id);
  }
  return changes
    .map(({ entity, id }) => getRecordKey(entity, id))
    .filter((id) => previousRecords.tombstone.has(id) !== records.tombstone.has(id));
}
