import * as v from 'valibot';

import { idSchema, shortTextSchema } from '../fieldSchemas';
import { MAX_PUSH_MUTATION_COUNT } from '../limits';
import {
  ENTITY_NAMES,
  RECORD_SCHEMAS,
  type EntityName,
  type RecordByEntity,
  type RecordChange,
} from '../records/entities';
import { roleSchema } from '../records/team';
import { errorResponseSchema } from './accountSchemas';

/**
 * Optional request header with the id of the team whose data the phone holds. The server answers
 * `not_a_member` when the user has since joined another team, so no queue reaches the wrong team.
 */
export const TEAM_ID_HEADER = 'throwline-team-id';

/** Payloads are parsed one at a time, so that a bad one does not reject those before it. */
export const pushRequestSchema = v.object({
  mutations: v.pipe(
    v.array(
      v.object({ id: idSchema, type: shortTextSchema, payload: v.optional(v.unknown(), null) }),
    ),
    v.maxLength(MAX_PUSH_MUTATION_COUNT),
  ),
});

export const pushResponseSchema = v.object({ appliedMutationIds: v.array(v.string()) });

export const pushRejectionSchema = v.object({
  ...errorResponseSchema.entries,
  ...pushResponseSchema.entries,
  rejectedMutationId: v.string(),
});

function parseChange<E extends EntityName>(
  entity: E,
  id: string,
  record: unknown,
): RecordChange<E> | null {
  if (record === null) return { entity, id, record };
  const recordSchema: v.GenericSchema<unknown, RecordByEntity[E]> = RECORD_SCHEMAS[entity];
  const result = v.safeParse(recordSchema, record);
  return result.success ? { entity, id, record: result.output } : null;
}

const changeSchema = v.pipe(
  v.object({ entity: v.picklist(ENTITY_NAMES), id: v.string(), record: v.unknown() }),
  v.rawTransform(({ dataset: { value }, addIssue, NEVER }) => {
    const change = parseChange(value.entity, value.id, value.record);
    if (change !== null) return change;
    addIssue({ message: `record ${value.id} does not match the schema of ${value.entity}` });
    return NEVER;
  }),
);

export const pullResponseSchema = v.object({
  changes: v.array(changeSchema),
  cursor: v.number(),
  hasMore: v.boolean(),
  /** The role that `changes` were filtered for. */
  role: roleSchema,
  /** Changes when the database is restored from a backup. */
  databaseEpoch: v.string(),
});

export type PushRequest = v.InferOutput<typeof pushRequestSchema>;
export type PushResponse = v.InferOutput<typeof pushResponseSchema>;
export type PushRejection = v.InferOutput<typeof pushRejectionSchema>;
export type PullResponse = v.InferOutput<typeof pullResponseSchema>;
