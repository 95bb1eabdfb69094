import {
  ENTITY_NAMES,
  type EntityName,
  type RecordByEntity,
  type RecordChange,
} from './records/entities';

/** A `tombstone` row marks a deleted record. Its id comes from `getRecordKey`. */
export type RowByTable = RecordByEntity & { tombstone: { id: string } };
export type TableName = keyof RowByTable;

export const TABLE_NAMES: readonly TableName[] = [...ENTITY_NAMES, 'tombstone'];

/** Records of one team, by table and id. */
export type RecordSet = { readonly [T in TableName]: ReadonlyMap<string, RowByTable[T]> };
export type MutableRecordSet = { [T in TableName]: Map<string, RowByTable[T]> };

export function createEmptyRecordSet(): MutableRecordSet {
  return {
    team: new Map(),
    member: new Map(),
    client: new Map(),
    job: new Map(),
    appointment: new Map(),
    task: new Map(),
    sitePhoto: new Map(),
    assessment: new Map(),
    hazard: new Map(),
    hazardReport: new Map(),
    briefingAcknowledgement: new Map(),
    gearItem: new Map(),
    gearInspection: new Map(),
    gearService: new Map(),
    invoice: new Map(),
    tombstone: new Map(),
  };
}

/** Returns a key that is unique across entities. */
export function getRecordKey(entity: EntityName, id: string): string {
  return `${entity}:${id}`;
}

export function isDeleted(records: RecordSet, entity: EntityName, id: string): boolean {
  return records.tombstone.has(getRecordKey(entity, id));
}

/** Returns the rows of `table` whose `field` equals `value`. */
export function listWhere<Row, Field extends keyof Row>(
  table: ReadonlyMap<string, Row>,
  field: Field,
  value: Row[Field],
): Row[] {
  return Array.from(table.values()).filter((row) => row[field] === value);
}

export interface RecordSetBuilder {
  /** The base records with every change so far. `applyChanges` modifies it. */
  readonly records: RecordSet;
  applyChanges: (changes: readonly RecordChange[]) => void;
}

/**
 * Accumulates changes without modifying `baseRecords`. A table is copied at its first change, so
 * unchanged tables keep their identity and their subscribers do not render again.
 */
export function createRecordSetBuilder(baseRecords: RecordSet): RecordSetBuilder {
  const records = { ...baseRecords };
  const copiedTables = new Map<TableName, Map<string, { id: string }>>();

  function getWritableTable(tableName: TableName): Map<string, { id: string }> {
    let table = copiedTables.get(tableName);
    if (table === undefined) {
      table = new Map(baseRecords[tableName]);
      copiedTables.set(tableName, table);
      Object.assign(records, { [tableName]: table });
    }
    return table;
  }

  function applyChange({ entity, id, record }: RecordChange): void {
    const recordKey = getRecordKey(entity, id);
    if (record === null) {
      getWritableTable(entity).delete(id);
      getWritableTable('tombstone').set(recordKey, { id: recordKey });
      return;
    }
    getWritableTable(entity).set(id, record);
    if (records.tombstone.has(recordKey)) getWritableTable('tombstone').delete(recordKey);
  }

  return { records, applyChanges: (changes) => changes.forEach(applyChange) };
}

export function applyChanges(records: RecordSet, changes: readonly RecordChange[]): RecordSet {
  const builder = createRecordSetBuilder(records);
  builder.applyChanges(changes);
  return builder.records;
}
