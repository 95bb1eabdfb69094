import { buildCalendarFile } from '../../../src/features/exports/calendarFile';
import { buildExportContext } from '../../helpers/exportContext';
import { buildAppointment, buildJob } from '../../helpers/recordBuilders';

/** In its own module, so that `runInTimeZone` can call it with JSON arguments. */
export function exportCalendar({
  job = {},
  appointments = [buildAppointment()],
  ...overrides
} = {}) {
  const context = buildExportContext(
    { job: [buildJob(job)], appointment: appointments },
    overrides,
  );
  return buildCalendarFile(
    context,
    appointments.map(({ id }) => id),
    'Schedule',
  ).content;
}
