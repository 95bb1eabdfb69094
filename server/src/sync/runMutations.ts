import type { PushRequest } from '../../../src/domain/api/syncSchemas';
import type { IsoInstant } from '../../../src/domain/dates';
import { RuleError } from '../../../src/domain/errors';
import { parseMutation, type Mutation } from '../../../src/domain/mutations/mutation';
import { requireRecord } from '../../../src/domain/mutations/preconditions';
import { runMutation } from '../../../src/domain/mutations/runMutation';
import type { RecordChange } from '../../../src/domain/records/entities';
import { createRecordSetBuilder, type RecordSet } from '../../../src/domain/recordSet';
import type { MutationResult } from './recordRepository';

export interface ParsedMutation {
  id: string;
  mutation: Mutation;
}

export interface Rejection {
  mutationId: string;
  error: RuleError;
}

/** Calls `processMutation` on each of `mutations` until one throws a `RuleError`. */
function processUntilRejection<Item extends { id: string }>(
  mutations: Item[],
  processMutation: (mutation: Item) => void,
): Rejection | null {
  for (const mutation of mutations) {
    try {
      processMutation(mutation);
    } catch (error) {
      if (error instanceof RuleError) return { mutationId: mutation.id, error };
      throw error;
    }
  }
  return null;
}

/**
 * Parses `mutations` up to the first one that is invalid or that `previousResults` rejected. It
 * leaves out those that were applied, and repeated ids.
 */
export function parseNewMutations(
  mutations: PushRequest['mutations'],
  previousResults: MutationResult[],
): { mutations: ParsedMutation[]; rejection: Rejection | null } {
  const previousErrorById = new Map(previousResults.map(({ id, error }) => [id, error]));
  const seenIds = new Set(previousErrorById.keys());
  const parsedMutations: ParsedMutation[] = [];
  const rejection = processUntilRejection(mutations, ({ id, type, payload }) => {
    const previousError = previousErrorById.get(id);
    if (previousError) throw new RuleError(previousError.code, previousError.message);
    if (seenIds.has(id)) return;
    seenIds.add(id);
    parsedMutations.push({ id, mutation: parseMutation({ type, payload }) });
  });
  return { mutations: parsedMutations, rejection };
}

/** Runs `mutations` up to the first rejected one. Each sees the changes of those before it. */
export function runMutations(
  records: RecordSet,
  mutations: ParsedMutation[],
  actorId: string,
  currentTime: IsoInstant,
): { appliedIds: string[]; changes: RecordChange[]; rejection: Rejection | null } {
  const builder = createRecordSetBuilder(records);
  const appliedIds: string[] = [];
  const changeLists: RecordChange[][] = [];
  const rejection = processUntilRejection(mutations, ({ id, mutation }) => {
    const actor = requireRecord(builder.records, 'member', actorId);
    const changes = runMutation(builder.records, mutation, { actor, currentTime });
    builder.applyChanges(changes);
    changeLists.push(changes);
    appliedIds.push(id);
  });
  return { appliedIds, changes: changeLists.flat(), rejection };
}
