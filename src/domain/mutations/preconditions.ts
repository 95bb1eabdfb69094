import { RuleError } from '../errors';
import type { Assessment } from '../records/assessment';
import type { EntityName } from '../records/entities';
import { isDeleted, type RecordSet, type RowByTable } from '../recordSet';

/** Returns undefined for a new id, and throws for a deleted one. */
export function findEditableRecord<E extends EntityName>(
  records: RecordSet,
  entity: E,
  id: string,
): RowByTable[E] | undefined {
  if (isDeleted(records, entity, id)) {
    throw new RuleError('record_deleted', `${entity} ${id} is deleted`);
  }
  return records[entity].get(id);
}

export function requireRecord<E extends EntityName>(
  records: RecordSet,
  entity: E,
  id: string,
): RowByTable[E] {
  const record = findEditableRecord(records, entity, id);
  if (record === undefined) {
    throw new RuleError('record_missing', `${entity} ${id} does not exist in this team`);
  }
  return record;
}

/** Guards an append-only entity against being overwritten. */
export function requireUnusedId(records: RecordSet, entity: EntityName, id: string): void {
  if (findEditableRecord(records, entity, id) !== undefined) {
    throw new RuleError('record_immutable', `${entity} ${id} exists and cannot be replaced`);
  }
}

/** Either argument is undefined when the record is new or the payload omits the field. */
export function requireSameParent(
  storedParentId: string | undefined,
  parentId: string | undefined,
): void {
  if (storedParentId === undefined || parentId === undefined) return;
  if (storedParentId !== parentId) {
    throw new RuleError('parent_changed', `parent ${storedParentId} cannot change to ${parentId}`);
  }
}

export function requireDraftAssessment(records: RecordSet, id: string): Assessment {
  const assessment = requireRecord(records, 'assessment', id);
  if (assessment.status === 'signed') {
    throw new RuleError('assessment_signed', `assessment ${id} is signed and read-only`);
  }
  return assessment;
}

export function requireSignedAssessment(records: RecordSet, id: string): Assessment {
  const assessment = requireRecord(records, 'assessment', id);
  if (assessment.status !== 'signed') {
    throw new RuleError('assessment_not_signed', `assessment ${id} is a draft`);
  }
  return assessment;
}
