import type { QueuedMutation } from '../db/mutationQueueStorage';
import { RuleError } from '../domain/errors';
import { runMutation } from '../domain/mutations/runMutation';
import type { RecordChange } from '../domain/records/entities';
import type { Member } from '../domain/records/team';
import { createRecordSetBuilder, listWhere, type RecordSet } from '../domain/recordSet';

export function findMemberOfUser(records: RecordSet, userId: string): Member | undefined {
  return listWhere(records.member, 'userId', userId)[0];
}

function runQueuedMutation(
  records: RecordSet,
  { mutation, queuedAt }: QueuedMutation,
  userId: string,
): RecordChange[] {
  const actor = findMemberOfUser(records, userId);
  if (actor === undefined) throw new RuleError('not_a_member', `user ${userId} has no member`);
  return runMutation(records, mutation, { actor, currentTime: queuedAt });
}

/** Returns `records` with every mutation applied, or throws the first `RuleError`. */
export function applyMutations(
  records: RecordSet,
  mutations: readonly QueuedMutation[],
  userId: string,
): RecordSet {
  const builder = createRecordSetBuilder(records);
  for (const mutation of mutations) {
    builder.applyChanges(runQueuedMutation(builder.records, mutation, userId));
  }
  return builder.records;
}

/** Skips a mutation that no longer applies. It stays queued, because only the server rejects. */
export function replayMutations(
  confirmedRecords: RecordSet,
  mutationQueue: readonly QueuedMutation[],
  userId: string,
): RecordSet {
  const builder = createRecordSetBuilder(confirmedRecords);
  for (const mutation of mutationQueue) {
    try {
      builder.applyChanges(runQueuedMutation(builder.records, mutation, userId));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
    }
  }
  return builder.records;
}
