import { parseInput } from '../errors';
import {
  createDeletion,
  RECORD_SCHEMAS,
  type EntityName,
  type RecordByEntity,
  type RecordChange,
} from '../records/entities';
import { isDeleted, type RecordSet } from '../recordSet';
import { requireRecord } from './preconditions';

/**
 * Returns a whole record: fills in the schema's defaults and drops unknown fields.
 * Throws `invalid_request` when `fields` lacks a required one.
 */
export function completeRecord<E extends EntityName>(
  entity: E,
  fields: Partial<RecordByEntity[E]>,
): RecordByEntity[E] {
  return parseInput<RecordByEntity[E]>(RECORD_SCHEMAS[entity], fields);
}

/** Deleting a deleted record succeeds without a change. */
export function deleteRecord(records: RecordSet, entity: EntityName, id: string): RecordChange[] {
  if (isDeleted(records, entity, id)) return [];
  requireRecord(records, entity, id);
  return [createDeletion(entity, id)];
}

/** Returns `memberId`, or null when that member has been removed from the team. */
export function dropRemovedMember(records: RecordSet, memberId: string | null): string | null {
  if (memberId === null) return null;
  return requireRecord(records, 'member', memberId).removedAt === null ? memberId : null;
}
