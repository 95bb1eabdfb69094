import type { Mutation } from '../domain/mutations/mutation';
import {
  createUpsert,
  ENTITY_NAMES,
  type EntityName,
  type RecordByEntity,
  type RecordChange,
} from '../domain/records/entities';
import { getRecordKey, type RecordSet } from '../domain/recordSet';
import { listUnresolvedFailures } from '../domain/rules/gearStatus';
import type { UnsavedEntry } from '../stores/unsavedWorkStore';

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

/** No edit undoes a signature, a retirement or an invoice number, so only the restore can have. */
function isFinalStateLost(
  { entity, id, record }: RecordChange,
  heldRecords: RecordSet,
  serverRecords: RecordSet,
): boolean {
  if (record === null) return false;
  switch (entity) {
    case 'assessment':
      return record.status === 'signed' && serverRecords.job.has(record.jobId);
    case 'hazard': {
      const isSigned = heldRecords.assessment.get(record.assessmentId)?.status === 'signed';
      return isSigned && serverRecords.job.has(record.jobId);
    }
    case 'gearItem':
      return record.retiredAt !== null && serverRecords.gearItem.get(id)?.retiredAt === null;
    case 'invoice': {
      const serverInvoice = serverRecords.invoice.get(id);
      return serverInvoice !== undefined && serverInvoice.number !== record.number;
    }
    default:
      return false;
  }
}

/**
 * Returns each held record that a restored server lacks or has an older copy of. `laterEdits` are
 * the changes after the held cursor, which win over the held copy because they are later.
 */
export function listLostRecords(
  heldRecords: RecordSet,
  serverRecords: RecordSet,
  laterEdits: readonly RecordChange[],
): RecordChange[] {
  const editedKeys = new Set(laterEdits.map(({ entity, id }) => getRecordKey(entity, id)));
  return ENTITY_NAMES.flatMap<RecordChange>((entity) =>
    listDifferingRecords(entity, heldRecords, serverRecords),
  ).filter(
    (change) =>
      !editedKeys.has(getRecordKey(change.entity, change.id)) ||
      isFinalStateLost(change, heldRecords, serverRecords),
  );
}

/** Returns whether the entry lists as lost a record that `serverRecords` has unchanged. */
export function isLostRecordOnServer(
  { reasonCode, content }: UnsavedEntry,
  serverRecords: RecordSet,
): boolean {
  if (reasonCode !== 'server_restored' || content.kind !== 'record') return false;
  const { entity, id, record } = content.change;
  return JSON.stringify(record) === JSON.stringify(serverRecords[entity].get(id));
}

/** Returns the mutations that add each lost, unresolved failure to an item that still exists. */
export function listQuarantineMutations(
  heldRecords: RecordSet,
  currentRecords: RecordSet,
): Mutation<'addGearInspection'>[] {
  const { gearInspection, gearItem, member } = currentRecords;
  return listUnresolvedFailures([...heldRecords.gearInspection.values()])
    .filter(({ id, gearId }) => !gearInspection.has(id) && gearItem.has(gearId))
    .map(({ kind, inspectorId, ...fields }) => ({
      type: 'addGearInspection',
      payload: {
        ...fields,
        kind: kind === 'pre_use' ? kind : 'periodic',
        inspectorId: inspectorId !== null && member.has(inspectorId) ? inspectorId : null,
      },
    }));
}
