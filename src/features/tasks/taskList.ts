import { sortBy } from '../../core/collections';
import type { Formatter } from '../../core/formatter';
import { sortTasksByDueTime } from '../../core/tasks';
import { toLocalDate, type IsoDate, type IsoInstant } from '../../domain/dates';
import type { Task } from '../../domain/records/job';
import { isTaskOverdue } from '../../domain/rules/agenda';

/**
 * Sorts by due time, undated last. A done task moves to the end only on the following date, so
 * that rows do not move between taps.
 */
export function sortTasks(tasks: readonly Task[], currentDate: IsoDate): Task[] {
  return sortBy(sortTasksByDueTime(tasks), ({ doneAt }) =>
    Number(doneAt !== null && toLocalDate(doneAt) < currentDate),
  );
}

export function describeTaskTime(
  task: Task,
  { formatDayAndTime, formatDayInSentence, formatTime }: Formatter,
  currentTime: IsoInstant,
): string | null {
  const { doneAt, dueAt } = task;
  const currentDate = toLocalDate(currentTime);
  if (doneAt !== null) return `Done ${formatDayInSentence(toLocalDate(doneAt), currentDate)}`;
  if (dueAt === null) return null;
  if (!isTaskOverdue(task, currentTime)) return formatDayAndTime(dueAt, currentDate);

  const dueDate = toLocalDate(dueAt);
  if (dueDate === currentDate) return `Was due at ${formatTime(dueAt)}`;
  return `Was due ${formatDayInSentence(dueDate, currentDate)}`;
}
