import { subMinutes } from 'date-fns/subMinutes';

import type { Formatter } from '../../core/formatter';
import { APPOINTMENT_TYPE_LABELS, REMINDER_OFFSET_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { toLocalDate, type IsoInstant } from '../../domain/dates';
import type { Appointment, Task } from '../../domain/records/job';
import { findUncancelledJob, isCompletedWork } from '../../domain/rules/agenda';
import type { ReminderCandidate, ReminderContext } from './reminder';

/** Returns "tomorrow at 08:00", relative to the date on which the notification fires. */
function formatEventTime(formatter: Formatter, eventAt: IsoInstant, triggerAt: IsoInstant): string {
  const dayText = formatter.formatDayInSentence(toLocalDate(eventAt), toLocalDate(triggerAt));
  return `${dayText} at ${formatter.formatTime(eventAt)}`;
}

/** An appointment reminds its crew and the owner, or the whole team when it has no crew. */
export function findAppointmentReminder(
  appointment: Appointment,
  { records, member, formatter }: ReminderContext,
): ReminderCandidate | null {
  const { id, jobId, type, start, reminderMinutes, crewMemberIds } = appointment;
  const job = findUncancelledJob(records.job, jobId);
  const isRecipient =
    member.role === 'owner' || crewMemberIds.length === 0 || crewMemberIds.includes(member.id);
  if (job === undefined || reminderMinutes === null || !isRecipient) return null;
  if (isCompletedWork({ appointment, job })) return null;

  const triggerAt = subMinutes(start, reminderMinutes).toISOString();
  const typeLabel = APPOINTMENT_TYPE_LABELS[type];
  return {
    triggerAt,
    createReminder: () => ({
      id: `appointment-${id}`,
      title: job.title,
      body: joinDetails(
        `${typeLabel} ${formatEventTime(formatter, start, triggerAt)}`,
        job.siteAddress,
      ),
      summary: `${REMINDER_OFFSET_LABELS[reminderMinutes]} before ${typeLabel.toLowerCase()}`,
      triggerAt,
      target: { screen: 'job', id: jobId },
    }),
  };
}

/** A task reminds its assignee and the owner. */
export function findTaskReminder(
  { id, jobId, title, assigneeId, dueAt, reminderMinutes }: Task,
  { records, member, formatter }: ReminderContext,
): ReminderCandidate | null {
  const job = findUncancelledJob(records.job, jobId);
  const isRecipient = member.role === 'owner' || assigneeId === member.id;
  if (job === undefined || dueAt === null || reminderMinutes === null || !isRecipient) return null;

  const triggerAt = subMinutes(dueAt, reminderMinutes).toISOString();
  return {
    triggerAt,
    createReminder: () => ({
      id: `task-${id}`,
      title,
      body: joinDetails(`Due ${formatEventTime(formatter, dueAt, triggerAt)}`, job.title),
      summary: job.title,
      triggerAt,
      target: { screen: 'job', id: jobId },
    }),
  };
}
