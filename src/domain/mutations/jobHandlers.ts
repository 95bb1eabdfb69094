import { RuleError } from '../errors';
import { createDeletion, createUpsert, type RecordChange } from '../records/entities';
import { listWhere, type RecordSet } from '../recordSet';
import { findLatestSignedRevision } from '../rules/assessmentRevisions';
import { INITIAL_JOB_STATUSES, validateStatusTransition } from '../rules/jobStatus';
import type { MutationContext, Payloads } from './mutation';
import { findEditableRecord, requireRecord } from './preconditions';
import { completeRecord, deleteRecord } from './recordEdits';

/** The entities that are deleted with their job. */
export const JOB_CHILD_ENTITIES = [
  'appointment',
  'task',
  'sitePhoto',
  'assessment',
  'hazard',
  'hazardReport',
  'briefingAcknowledgement',
] as const;

export function saveJob(
  records: RecordSet,
  payload: Payloads['saveJob'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  const storedJob = findEditableRecord(records, 'job', payload.id);
  const job = completeRecord('job', {
    teamId: actor.teamId,
    createdBy: actor.id,
    ...storedJob,
    ...payload,
    status: storedJob?.status ?? payload.status,
    updatedAt: currentTime,
  });
  requireRecord(records, 'client', job.clientId);
  if (storedJob === undefined && !INITIAL_JOB_STATUSES.includes(job.status)) {
    throw new RuleError('illegal_status_transition', `a new job cannot have status ${job.status}`);
  }
  return [createUpsert('job', job)];
}

export function setJobStatus(
  records: RecordSet,
  { id, status }: Payloads['setJobStatus'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  const job = requireRecord(records, 'job', id);
  const signedRevision = findLatestSignedRevision(listWhere(records.assessment, 'jobId', id));
  const violation = validateStatusTransition({
    from: job.status,
    to: status,
    role: actor.role,
    hasSignedAssessment: signedRevision !== undefined,
  });
  if (violation !== null) throw violation;
  if (job.status === status) return [];
  return [createUpsert('job', { ...job, status, updatedAt: currentTime })];
}

export function setTreeProtection(
  records: RecordSet,
  { id, treeProtection }: Payloads['setTreeProtection'],
  { currentTime }: MutationContext,
): RecordChange[] {
  const job = requireRecord(records, 'job', id);
  return [createUpsert('job', { ...job, treeProtection, updatedAt: currentTime })];
}

export function deleteJob(records: RecordSet, { id }: Payloads['deleteJob']): RecordChange[] {
  const childDeletions = JOB_CHILD_ENTITIES.flatMap((entity) => {
    const table: ReadonlyMap<string, { id: string; jobId: string }> = records[entity];
    return listWhere(table, 'jobId', id).map((child) => createDeletion(entity, child.id));
  });
  const detachedInvoices = listWhere(records.invoice, 'jobId', id).map((invoice) =>
    createUpsert('invoice', { ...invoice, jobId: null }),
  );
  return [...childDeletions, ...detachedInvoices, ...deleteRecord(records, 'job', id)];
}
