import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { APPOINTMENT_TYPE_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { countDaysBetween, toLocalDate, type IsoDate } from '../../domain/dates';
import type { AgendaEntry } from '../../domain/rules/agenda';
import { AppointmentRow } from '../appointments';

// A comma after a house number, as in "14, Mill Lane", does not end the line.
const ADDRESS_LINE_SEPARATOR = /(?<=\D),|\n/;

interface AgendaRowProps {
  entry: AgendaEntry;
  /** The date of the list, which numbers the later days of a multi-day appointment. */
  date: IsoDate;
}

/** An appointment in a list that mixes jobs. It opens the job. */
export function AgendaRow({ entry: { appointment, job }, date }: AgendaRowProps): ReactNode {
  const dayNumber = countDaysBetween(toLocalDate(appointment.start), date) + 1;
  const [firstAddressLine] = job.siteAddress.split(ADDRESS_LINE_SEPARATOR);
  return (
    <AppointmentRow
      appointment={appointment}
      dayNumber={dayNumber}
      title={job.title}
      subtitle={joinDetails(APPOINTMENT_TYPE_LABELS[appointment.type], firstAddressLine)}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
}
