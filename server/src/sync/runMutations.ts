import type { PushRequest } from '../../../src/domain/api/syncSchemas';
import type { IsoInstant } from '../../../src/domain/dates';
import { RuleError } from '../../../src/domain/errors';
import { parseMutation, type Mutation } from '../../../src/domain/mutations/mutation';
import { requireRecord } from '../../../src/domain/mutations/preconditions';
import { runMutation } from '../../../src/domain/mutations/runMutation';
import type { RecordChange } from '../../../src/domain/records/entities';
import { createRecordSetBuilder, type RecordSet } from '../../../src/domain/recordSet';
import type { MutationResult } from './recordRepository';

interface ValidMutation {
  id: string;
  mutation: Mutation;
}

export type ParseResult = ValidMutation | { id: string; error: RuleError };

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

export function parseMutations(mutations: PushRequest['mutations']): ParseResult[] {
  return mutations.map(({ id, type, payload }) => {
    try {
      return { id, mutation: parseMutation({ type, payload }) };
    } catch (error) {
      if (error instanceof RuleError) return { id, error };
      throw error;
    }
  });
}

/**
 * Returns the mutations before the first one that is invalid or that `previousResults` rejected. It
 * leaves out those that were applied, and repeated ids.
 */
export function selectNewMutations(
  parseResults: ParseResult[],
  previousResults: MutationResult[],
): { mutations: ValidMutation[]; rejection: Rejection | null } {
  const previousErrorById = new Map(previousResults.map(({ id, error }) => [id, error]));
  const seenIds = new Set(previousErrorById.keys());
  const mutations: ValidMutation[] = [];
  const rejection = processUntilRejection(parseResults, (parseResult) => {
    const previousError = previousErrorById.get(parseResult.id);
    if (previousError) throw new RuleError(previousError.code, previousError.message);
    if (seenIds.has(parseResult.id)) return;
    if ('error' in parseResult) throw parseResult.error;
    seenIds.add(parseResult.id);
    mutations.push(parseResult);
  });
  return { mutations, rejection };
}

/** Runs `mutations` up to the first rejected one. Each sees the changes of those before it. */
export function runMutations(
  records: RecordSet,
  mutations: ValidMutation[],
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
