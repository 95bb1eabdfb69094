import * as v from 'valibot';

import type { QueuedMutation } from '../db/mutationQueueStorage';
import type { Mutation } from '../domain/mutations/mutation';
import { payloadSchemaByType } from '../domain/mutations/payloadSchemas';
import { getJobIdOfAssessment } from '../domain/rules/assessmentRevisions';
import { replayMutations } from '../stores/replayMutations';
import type { SyncContext } from './syncContext';
import { createMutationEntry } from './unsavedEntries';

/** Returns a report with the content of a `saveHazard`, unless this phone has deleted the job. */
function convertToHazardReport(
  { teamStore, session }: SyncContext,
  { id, sequence, mutation, queuedAt }: QueuedMutation,
): Mutation | null {
  if (mutation.type !== 'saveHazard') return null;

  // A field that the payload omits takes the value that it had before any later queued edit.
  const { records, snapshot, mutationQueue } = teamStore.getState();
  const earlierMutations = mutationQueue.filter((queued) => queued.sequence < sequence);
  const earlierRecords =
    snapshot && replayMutations(snapshot.records, earlierMutations, session.userId);
  const hazard = { ...earlierRecords?.hazard.get(mutation.payload.id), ...mutation.payload };
  const jobId = getJobIdOfAssessment(hazard.assessmentId ?? '');
  // The report takes the mutation's id, so repeating this after a crash adds no second report.
  const fields = { ...hazard, id, jobId, reportedAt: queuedAt };
  const payload = v.safeParse(payloadSchemaByType.reportHazard, fields);
  if (!payload.success || !records.job.has(jobId)) return null;
  return { type: 'reportHazard', payload: payload.output };
}

/** After a crash in `handleRejectedMutation`, the mutation is sent again and may then succeed. */
export async function dismissAppliedEntries(
  { unsavedWorkStore }: SyncContext,
  appliedIds: readonly string[],
): Promise<void> {
  const { entries, dismissEntries } = unsavedWorkStore.getState();
  const entryIds = new Set(entries.map(({ id }) => id));
  const obsoleteIds = appliedIds.filter((id) => entryIds.has(id));
  if (obsoleteIds.length > 0) await dismissEntries(obsoleteIds);
}

/** Moves the mutation to "Not saved". It leaves the queue last, so a crash loses nothing. */
export async function handleRejectedMutation(
  context: SyncContext,
  rejectedMutation: QueuedMutation,
  errorCode: string,
): Promise<void> {
  const { teamStore, unsavedWorkStore } = context;
  const entry = createMutationEntry(teamStore.getState(), rejectedMutation, errorCode);
  await unsavedWorkStore.getState().addEntries([entry]);

  const { enqueueMutations, dequeueMutation } = teamStore.getState();
  if (errorCode === 'assessment_signed') {
    const report = convertToHazardReport(context, rejectedMutation);
    if (report !== null) await enqueueMutations([report]);
  }
  await dequeueMutation(rejectedMutation.id);
}
