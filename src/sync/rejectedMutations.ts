import * as v from 'valibot';

import type { QueuedMutation } from '../db/mutationQueueStorage';
import type { Mutation } from '../domain/mutations/mutation';
import { payloadSchemaByType } from '../domain/mutations/payloadSchemas';
import type { RecordSet } from '../domain/recordSet';
import { getJobIdOfAssessment } from '../domain/rules/assessmentRevisions';
import type { SyncContext } from './syncContext';
import { createMutationEntry } from './unsavedEntries';

/** Returns a report with the content of a `saveHazard`, unless this phone has deleted the job. */
function convertToHazardReport(
  records: RecordSet,
  { id, mutation, queuedAt }: QueuedMutation,
): Mutation | null {
  if (mutation.type !== 'saveHazard') return null;

  const hazard = { ...records.hazard.get(mutation.payload.id), ...mutation.payload };
  const jobId = getJobIdOfAssessment(hazard.assessmentId ?? '');
  const fields = { ...hazard, id, jobId, reportedAt: queuedAt };
  const payload = v.safeParse(payloadSchemaByType.reportHazard, fields);
  if (!payload.success || !records.job.has(jobId)) return null;
  return { type: 'reportHazard', payload: payload.output };
}

/** Moves the mutation to "Not saved". It leaves the queue last, so a crash loses nothing. */
export async function handleRejectedMutation(
  { teamStore, unsavedWorkStore }: SyncContext,
  rejectedMutation: QueuedMutation,
  errorCode: string,
): Promise<void> {
  const { records, mutationQueue, enqueueMutations, dequeueMutation } = teamStore.getState();
  const report =
    errorCode === 'assessment_signed' ? convertToHazardReport(records, rejectedMutation) : null;
  const entry = createMutationEntry(teamStore.getState(), rejectedMutation, errorCode);
  await unsavedWorkStore.getState().addEntries([{ ...entry, isHazardReported: report !== null }]);

  // The report takes the mutation's id, so repeating this after a crash queues no second report.
  const isReportQueued = mutationQueue.some(
    ({ mutation }) =>
      mutation.type === 'reportHazard' && mutation.payload.id === rejectedMutation.id,
  );
  if (report !== null && !isReportQueued) await enqueueMutations([report]);
  await dequeueMutation(rejectedMutation.id);
}
