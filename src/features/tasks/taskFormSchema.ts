import * as v from 'valibot';

import { createRequiredSchema } from '../../core/formSchemas';
import { taskFields } from '../../domain/records/job';

export const taskFormSchema = v.pipe(
  v.object({
    ...taskFields,
    title: createRequiredSchema(taskFields.title, 'Enter what needs doing'),
  }),
  v.forward(
    v.check(
      ({ dueAt, reminderMinutes }) => reminderMinutes === null || dueAt !== null,
      'Choose when it’s due, or set the reminder to None',
    ),
    ['dueAt'],
  ),
);
