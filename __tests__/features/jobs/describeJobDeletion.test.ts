import { describeJobDeletion } from '../../../src/features/jobs/describeJobDeletion';
import {
  buildAppointment,
  buildJob,
  buildRecordSet,
  buildSignedAssessment,
  buildTask,
} from '../../helpers/recordBuilders';

it.each([
  ['', {}],
  [', with its 1 task', { task: [buildTask()] }],
  [
    ', with its 1 appointment, 2 tasks and 1 signed risk assessment',
    {
      appointment: [buildAppointment()],
      task: [buildTask(), buildTask()],
      assessment: [buildSignedAssessment()],
    },
  ],
])('names the dependent records as "%s"', (expectedText, records) => {
  expect(describeJobDeletion(buildRecordSet(records), buildJob())).toBe(
    `“Crown reduction” will be deleted for the whole team${expectedText}. Invoices are kept.`,
  );
});
