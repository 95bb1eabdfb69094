import { addMinutes } from 'date-fns/addMinutes';

import { sortBy } from '../../core/collections';
import { toLocalDate, type IsoInstant } from '../../domain/dates';
import type { GearItem } from '../../domain/records/gear';
import type { Job, Task } from '../../domain/records/job';
import type { Member } from '../../domain/records/team';
import { listWhere, type RecordSet } from '../../domain/recordSet';
import {
  findUncancelledJob,
  getTimeRange,
  isCompletedWork,
  isOwnAppointment,
  isTaskOverdue,
  listAgendaEntries,
  type AgendaEntry,
  type AgendaRecords,
} from '../../domain/rules/agenda';
import type { GearStatus } from '../../domain/rules/gearStatus';

const TASK_UNDO_WINDOW_MINUTES = 1;
const GEAR_PRIORITY_BY_STATUS: Record<GearStatus, number> = {
  quarantined: 0,
  overdue: 1,
  due_soon: 1,
  ok: 2,
  retired: 3,
};

interface TodayAgenda {
  /** The current or next appointment today. */
  featuredEntry: AgendaEntry | undefined;
  otherEntries: AgendaEntry[];
  /** An appointment on the next date that has any. */
  laterEntry: AgendaEntry | undefined;
  /** Excludes the job of `featuredEntry`. Jobs with an appointment today come first. */
  otherJobsInProgress: Job[];
}

/** A stable partition: both parts keep their order. */
function moveToFront<Item>(items: readonly Item[], isFirst: (item: Item) => boolean): Item[] {
  return sortBy(items, (item) => (isFirst(item) ? 0 : 1));
}

function isUnfinished(entry: AgendaEntry, currentTime: IsoInstant): boolean {
  return entry.appointment.end > currentTime && !isCompletedWork(entry);
}

/** Returns the first of `entries`, which are earliest first, and the others on its date. */
function listFirstDateEntries(entries: readonly AgendaEntry[]): AgendaEntry[] {
  const [firstEntry] = entries;
  if (firstEntry === undefined) return [];
  const { end } = getTimeRange(toLocalDate(firstEntry.appointment.start));
  return entries.filter(({ appointment }) => appointment.start < end);
}

function sortAgendaForMember(entries: readonly AgendaEntry[], member: Member): AgendaEntry[] {
  return moveToFront(entries, ({ appointment }) => isOwnAppointment(member, appointment));
}

/** Within a date, the member's own appointments take precedence. */
export function getTodayAgenda(
  records: AgendaRecords,
  member: Member,
  currentTime: IsoInstant,
): TodayAgenda {
  const todayRange = getTimeRange(toLocalDate(currentTime));
  const entries = listAgendaEntries(records, { start: todayRange.start });
  const todayEntries = sortAgendaForMember(
    entries.filter(({ appointment }) => appointment.start < todayRange.end),
    member,
  );
  const laterEntries = entries.filter(
    (entry) => entry.appointment.start >= todayRange.end && !isCompletedWork(entry),
  );
  const featuredEntry = todayEntries.find((entry) => isUnfinished(entry, currentTime));
  const jobsInProgress = new Set([
    ...todayEntries.map(({ job }) => job).filter(({ status }) => status === 'in_progress'),
    ...sortBy(
      listWhere(records.job, 'status', 'in_progress'),
      (job) => job.updatedAt,
      'descending',
    ),
  ]);

  return {
    featuredEntry,
    otherEntries: todayEntries.filter((entry) => entry !== featuredEntry),
    laterEntry: sortAgendaForMember(listFirstDateEntries(laterEntries), member)[0],
    otherJobsInProgress: [...jobsInProgress].filter((job) => job !== featuredEntry?.job),
  };
}

/** Oldest first, the member's own before the rest. A task just done stays, so it can be undone. */
export function listOverdueTasks(
  records: Pick<RecordSet, 'task' | 'job'>,
  member: Member,
  currentTime: IsoInstant,
): Task[] {
  // The upper bound excludes a `doneAt` from a phone whose clock is ahead.
  const undoStart = addMinutes(currentTime, -TASK_UNDO_WINDOW_MINUTES).toISOString();
  const undoEnd = addMinutes(currentTime, TASK_UNDO_WINDOW_MINUTES).toISOString();
  const tasks = Array.from(records.task.values())
    .filter(({ done, doneAt, dueAt }) => {
      const isInUndoWindow = doneAt !== null && doneAt > undoStart && doneAt < undoEnd;
      return isTaskOverdue({ done: done && !isInUndoWindow, dueAt }, currentTime);
    })
    .filter(({ jobId }) => findUncancelledJob(records.job, jobId));
  return moveToFront(
    sortBy(tasks, ({ dueAt }) => dueAt ?? ''),
    ({ assigneeId }) => assigneeId === member.id,
  );
}

/**
 * Orders by priority, so that the row limit hides quarantined gear last and gear that only needs a
 * service first. Within a priority, the member's own gear comes first.
 */
export function sortGearForMember<Entry extends { gearItem: GearItem; status: GearStatus }>(
  entries: readonly Entry[],
  member: Member,
): Entry[] {
  return sortBy(
    moveToFront(entries, ({ gearItem }) => gearItem.issuedToId === member.id),
    ({ status }) => GEAR_PRIORITY_BY_STATUS[status],
  );
}
