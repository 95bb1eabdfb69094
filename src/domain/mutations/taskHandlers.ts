import { RuleError } from '../errors';
import { createUpsert, type RecordChange } from '../records/entities';
import type { RecordSet } from '../recordSet';
import { canSetTaskDone } from '../rules/permissions';
import type { MutationContext, Payloads } from './mutation';
import { findEditableRecord, requireRecord, requireSameParent } from './preconditions';
import { completeRecord, deleteRecord, dropRemovedMember } from './recordEdits';

export function saveTask(records: RecordSet, payload: Payloads['saveTask']): RecordChange[] {
  const storedTask = findEditableRecord(records, 'task', payload.id);
  requireSameParent(storedTask?.jobId, payload.jobId);
  const task = completeRecord('task', { ...storedTask, ...payload });
  requireRecord(records, 'job', task.jobId);
  const assigneeId = dropRemovedMember(records, task.assigneeId);
  return [createUpsert('task', { ...task, assigneeId })];
}

export function setTaskDone(
  records: RecordSet,
  { id, done, doneAt }: Payloads['setTaskDone'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  const task = requireRecord(records, 'task', id);
  if (!canSetTaskDone(actor, task)) {
    throw new RuleError('forbidden', `task ${id} is not assigned to member ${actor.id}`);
  }
  return [createUpsert('task', { ...task, done, doneAt: done ? (doneAt ?? currentTime) : null })];
}

export function deleteTask(records: RecordSet, { id }: Payloads['deleteTask']): RecordChange[] {
  return deleteRecord(records, 'task', id);
}
