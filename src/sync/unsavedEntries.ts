import type { QueuedMutation } from '../db/mutationQueueStorage';
import type { IsoInstant } from '../domain/dates';
import type { RecordChange } from '../domain/records/entities';
import { getRecordKey, type RecordSet } from '../domain/recordSet';
import type { TeamState } from '../stores/teamStore';
import type { UnsavedContent, UnsavedEntry } from '../stores/unsavedWorkStore';

/** Returns the payload or the record, by field name. */
export function getContentFields(content: UnsavedContent): Record<string, unknown> {
  return content.kind === 'mutation' ? content.mutation.payload : (content.change.record ?? {});
}

/** A record without a name of its own, such as an appointment, takes the title of its job. */
function findRecordName(records: RecordSet, id: string): string | undefined {
  const jobChild =
    records.assessment.get(id) ?? records.appointment.get(id) ?? records.sitePhoto.get(id);
  return (
    records.job.get(jobChild?.jobId ?? id)?.title ??
    records.task.get(id)?.title ??
    records.client.get(id)?.name ??
    records.gearItem.get(id)?.name ??
    records.member.get(id)?.displayName ??
    records.hazard.get(id)?.description ??
    records.hazardReport.get(id)?.description ??
    records.invoice.get(id)?.clientName
  );
}

function collectNames(teamState: TeamState, content: UnsavedContent): Record<string, string> {
  const { records, snapshot } = teamState;
  const ids = Object.values(getContentFields(content)).flat();
  const entries = ids.flatMap((id) => {
    if (typeof id !== 'string') return [];
    const name = findRecordName(records, id) ?? findRecordName(snapshot?.records ?? records, id);
    return name === undefined ? [] : [[id, name]];
  });
  return Object.fromEntries(entries);
}

// Entry ids are derived, so repeating a step after a crash adds no duplicate.

export function createMutationEntry(
  teamState: TeamState,
  { id, mutation, queuedAt }: Omit<QueuedMutation, 'sequence'>,
  reasonCode: string,
): UnsavedEntry {
  const content: UnsavedContent = { kind: 'mutation', mutation };
  const nameById = collectNames(teamState, content);
  return { id, occurredAt: queuedAt, reasonCode, content, nameById };
}

export function createRecordEntry(
  teamState: TeamState,
  change: RecordChange,
  reasonCode: string,
  occurredAt: IsoInstant,
): UnsavedEntry {
  const content: UnsavedContent = { kind: 'record', change };
  const id = `${getRecordKey(change.entity, change.id)}@${teamState.snapshot?.checkpoint.cursor}`;
  return { id, occurredAt, reasonCode, content, nameById: collectNames(teamState, content) };
}
