import type { Formatter } from '../../core/formatter';
import { toLocalDate, type IsoDate } from '../../domain/dates';
import { isOpenStatus } from '../../domain/rules/jobStatus';
import type { JobEntry } from './jobList';

export function describeJobTiming(
  { job, nextAppointment }: Pick<JobEntry, 'job' | 'nextAppointment'>,
  { formatDayAndTime, formatDayInSentence, formatTime }: Formatter,
  currentDate: IsoDate,
): string {
  if (nextAppointment !== undefined) {
    const { start, end } = nextAppointment;
    if (toLocalDate(start) >= currentDate) return formatDayAndTime(start, currentDate);
    return `Until ${formatDayInSentence(toLocalDate(end), currentDate)}, ${formatTime(end)}`;
  }
  if (isOpenStatus(job.status)) return 'Nothing booked';
  return `Updated ${formatDayInSentence(toLocalDate(job.updatedAt), currentDate)}`;
}
