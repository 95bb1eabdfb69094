import { parseInput, RuleError } from '../errors';
import {
  createDeletion,
  FIELD_DEFAULTS_BY_ENTITY,
  RECORD_SCHEMAS,
  type EntityName,
  type RecordByEntity,
  type RecordChange,
} from '../records/entities';
import { isDeleted, type RecordSet } from '../recordSet';
import { requireRecord } from './preconditions';

function requireEveryField<E extends EntityName>(
  entity: E,
  record: Record<string, unknown>,
): asserts record is RecordByEntity[E] {
  for (const field in record) {
    if (record[field] === undefined) {
      throw new RuleError('invalid_request', `${field}: is required for a new ${entity}`);
    }
  }
}

/**
 * Returns a whole record: fills in the schema's defaults and drops unknown fields. The values of
 * `fields` must be valid already, as those of a parsed payload or a stored record are.
 */
export function completeRecord<E extends EntityName>(
  entity: E,
  fields: Partial<RecordByEntity[E]>,
): RecordByEntity[E] {
  const values: Record<string, unknown> = fields;
  const record = { ...FIELD_DEFAULTS_BY_ENTITY.get(entity) };
  for (const field in record) {
    if (values[field] !== undefined) record[field] = values[field];
  }
  requireEveryField(entity, record);
  return record;
}

/** As `completeRecord`, but validates `fields`, for a derived id or total that can exceed a limit. */
export function parseRecord<E extends EntityName>(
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
