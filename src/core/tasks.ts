import type { Task } from '../domain/records/job';
import { sortBy, sortByName } from './collections';

/** Sorts by due time, then by title. Tasks without a due time come last. */
export function sortTasksByDueTime(tasks: readonly Task[]): Task[] {
  const tasksByTitle = sortByName(tasks, ({ title }) => title);
  return sortBy(tasksByTitle, ({ dueAt }) => (dueAt === null ? Infinity : Date.parse(dueAt)));
}
