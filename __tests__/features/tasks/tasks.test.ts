import * as v from 'valibot';

import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import { taskFormSchema } from '../../../src/features/tasks/taskFormSchema';
import { describeTaskTime, sortTasks } from '../../../src/features/tasks/taskList';
import { buildTask } from '../../helpers/recordBuilders';

const formatter = createFormatter(createHeadlessFakeServices().locale);

it.each([
  [{}, null],
  [{ dueAt: '2027-01-12T14:00:00Z' }, 'Today, 14:00'],
  [{ dueAt: '2027-01-12T07:45:00Z' }, 'Was due at 07:45'],
  [{ dueAt: '2027-01-05T07:45:00Z' }, 'Was due 5 Jan'],
  [{ dueAt: '2027-01-05T07:45:00Z', done: true, doneAt: '2027-01-11T16:00:00Z' }, 'Done yesterday'],
])('describes %j as %s', (fields, expectedText) => {
  expect(describeTaskTime(buildTask(fields), formatter, '2027-01-12T10:00:00.000Z')).toBe(
    expectedText,
  );
});

it('sorts by due time with undated tasks last, keeping the position of a task done today', () => {
  const undated = buildTask();
  const later = buildTask({ dueAt: '2027-01-13T08:00:00Z' });
  const earlier = buildTask({
    dueAt: '2027-01-12T08:00:00Z',
    done: true,
    doneAt: '2027-01-12T09:00:00Z',
  });

  expect(sortTasks([undated, later, earlier], '2027-01-12')).toEqual([earlier, later, undated]);
});

it('sorts a task done on an earlier date last', () => {
  const doneTask = buildTask({ done: true, doneAt: '2027-01-11T16:00:00Z' });
  const openTask = buildTask();

  expect(sortTasks([doneTask, openTask], '2027-01-12')).toEqual([openTask, doneTask]);
});

it('rejects a reminder without a due time', () => {
  const { issues } = v.safeParse(taskFormSchema, buildTask({ reminderMinutes: 60 }));

  expect(issues).toMatchObject([{ path: [{ key: 'dueAt' }] }]);
});
