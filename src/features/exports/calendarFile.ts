import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';

import { sortBy } from '../../core/collections';
import { APPOINTMENT_TYPE_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import type { IsoInstant } from '../../domain/dates';
import { requireRecord } from '../../domain/mutations/preconditions';
import { selectRows, type ExportContext } from './exportContext';
import type { ExportFile } from './exportFile';

// SEQUENCE is a signed 32-bit integer, which holds the seconds from this date until 2093.
const SEQUENCE_EPOCH_MS = Date.UTC(2025, 0, 1);

/**
 * A calendar replaces an event only when its SEQUENCE is higher. Deriving it from the time makes
 * it grow between exports from different phones too.
 */
function calculateSequence(exportTime: IsoInstant): number {
  return Math.max(0, Math.floor((Date.parse(exportTime) - SEQUENCE_EPOCH_MS) / 1000));
}

export function buildCalendarFile(
  { records, team, currentTime }: ExportContext,
  appointmentIds: readonly string[],
  title: string,
): ExportFile {
  // With a `name`, calendar apps would create a new calendar at each import.
  const calendar = new ICalCalendar({
    prodId: { company: 'Throwline', product: 'Throwline' },
    method: ICalCalendarMethod.PUBLISH,
  });
  const appointments = selectRows(records.appointment, appointmentIds);
  for (const appointment of sortBy(appointments, ({ start }) => start)) {
    const job = requireRecord(records, 'job', appointment.jobId);
    calendar.createEvent({
      id: appointment.id,
      sequence: calculateSequence(currentTime),
      stamp: currentTime,
      start: appointment.start,
      end: appointment.end,
      summary: job.title,
      location: job.siteAddress || null,
      description: joinDetails(APPOINTMENT_TYPE_LABELS[appointment.type], team.name, team.phone),
      status: job.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  // RFC 5545 ends every line with CRLF, and ical-generator omits the last one.
  return { format: 'ics', title, content: `${calendar.toString()}\r\n` };
}
