import type { Formatter } from '../../core/formatter';
import { formatCount, joinDetails } from '../../core/text';
import type { Tone } from '../../core/theme/palette';
import { countDaysBetween, toLocalDate, type IsoDate } from '../../domain/dates';
import type { GearInspection } from '../../domain/records/gear';
import { DUE_SOON_THRESHOLD_DAYS } from '../../domain/rules/gearStatus';
import type { GearEntry } from './gearEntries';

/** Returns "today", "in 10 days" or "3 days ago" for a near date, and otherwise "2 Jun". */
function formatRelativeDay(date: IsoDate, currentDate: IsoDate, formatter: Formatter): string {
  const dayOffset = countDaysBetween(currentDate, date);
  const dayCount = Math.abs(dayOffset);
  if (dayCount <= 1 || dayCount > DUE_SOON_THRESHOLD_DAYS) {
    return formatter.formatDayInSentence(date, currentDate);
  }
  const duration = formatCount(dayCount, 'day');
  return dayOffset > 0 ? `in ${duration}` : `${duration} ago`;
}

/** Returns "Service due in 10 days" or "Inspection was due yesterday". */
export function describeDueDate(
  subject: 'Inspection' | 'Service',
  date: IsoDate,
  currentDate: IsoDate,
  formatter: Formatter,
): string {
  const predicate = date < currentDate ? 'was due' : 'due';
  return `${subject} ${predicate} ${formatRelativeDay(date, currentDate, formatter)}`;
}

export function isPastRetireByDate({ gearItem }: GearEntry, currentDate: IsoDate): boolean {
  const { retiredAt, retireByDate } = gearItem;
  return retiredAt === null && retireByDate !== null && retireByDate < currentDate;
}

/** Returns what the item's status means, short enough for a list row. */
export function describeGearStatus(
  entry: GearEntry,
  currentDate: IsoDate,
  formatter: Formatter,
): string {
  const { gearItem, status, deadline } = entry;
  if (gearItem.retiredAt !== null) {
    return `Retired ${formatter.formatDayInSentence(toLocalDate(gearItem.retiredAt), currentDate)}`;
  }
  if (status === 'quarantined') return 'Do not use';
  if (isPastRetireByDate(entry, currentDate)) return 'Past its retire-by date';

  const day = formatRelativeDay(deadline.date, currentDate, formatter);
  if (deadline.reason === 'retirement') return `Retire ${day}`;
  return status === 'overdue' ? `Was due ${day}` : `Due ${day}`;
}

/** Returns a row's second line: the reason for a quarantine, or else a service that is due. */
export function getGearWarning({
  status,
  unresolvedFailures,
  nextService,
}: GearEntry): { text: string; tone: Tone } | null {
  if (status === 'quarantined') {
    return {
      text: joinDetails(unresolvedFailures[0]?.notes) || 'Failed an inspection',
      tone: 'danger',
    };
  }
  if (nextService?.status === 'overdue') return { text: 'Service overdue', tone: 'danger' };
  if (nextService?.status === 'due_soon') return { text: 'Service due soon', tone: 'warning' };
  return null;
}

/** Returns one paragraph per failure: "Failed 3 Jan 2027 by Tom Reed: Cover cut at 12 m". */
export function describeFailures(
  failures: readonly GearInspection[],
  { formatDate }: Formatter,
): string {
  return failures
    .map(({ date, inspectorName, notes }) => {
      const summary = `Failed ${formatDate(date)}${inspectorName ? ` by ${inspectorName}` : ''}`;
      return notes === '' ? summary : `${summary}: ${notes}`;
    })
    .join('\n\n');
}
