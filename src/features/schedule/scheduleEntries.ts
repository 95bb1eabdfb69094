import { addDaysToDate, type IsoDate, type IsoInstant } from '../../domain/dates';
import type { Member } from '../../domain/records/team';
import {
  getTimeRange,
  isInTimeRange,
  isOwnAppointment,
  listAgendaEntries,
  type AgendaEntry,
  type AgendaRecords,
} from '../../domain/rules/agenda';
import { getMonthStart, listMonthDates } from './monthLayout';

/** A null `member` selects everyone's entries. */
function filterByMember(entries: AgendaEntry[], member: Member | null): AgendaEntry[] {
  return entries.filter(({ appointment }) => !member || isOwnAppointment(member, appointment));
}

/** Returns the entries of every date in the month. One that spans dates is listed under each. */
export function mapMonthEntries(
  records: AgendaRecords,
  member: Member | null,
  monthStart: IsoDate,
): Map<IsoDate, AgendaEntry[]> {
  const monthRange = getTimeRange(monthStart, addDaysToDate(getMonthStart(monthStart, 1), -1));
  const entries = filterByMember(listAgendaEntries(records, monthRange), member);
  return new Map(
    listMonthDates(monthStart).map((date) => {
      const dayRange = getTimeRange(date);
      return [date, entries.filter(({ appointment }) => isInTimeRange(appointment, dayRange))];
    }),
  );
}

/** Includes an appointment that has started but not ended. */
export function listUpcomingAppointmentIds(
  records: AgendaRecords,
  member: Member | null,
  currentTime: IsoInstant,
): string[] {
  const entries = listAgendaEntries(records, { start: currentTime });
  return filterByMember(entries, member).map(({ appointment }) => appointment.id);
}
