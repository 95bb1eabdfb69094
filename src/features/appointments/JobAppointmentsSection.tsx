import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import { CappedRows } from '../../components/CappedRows';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { APPOINTMENT_TYPE_LABELS, REMINDER_OFFSET_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { toLocalDate } from '../../domain/dates';
import type { Appointment } from '../../domain/records/job';
import { useCurrentTime } from '../../stores/clockStore';
import { useIsOwner, useRecord, useRecordsWhere } from '../../sync/workspaceHooks';
import { AppointmentRow } from './AppointmentRow';
import { getDateRange, sortAppointments } from './appointmentTimes';

function JobAppointmentRow({ appointment }: { appointment: Appointment }): ReactNode {
  const isOwner = useIsOwner();
  const currentTime = useCurrentTime();
  const { formatDay, formatDayInSentence, formatTime } = useFormatter();
  const { id, type, start, end, reminderMinutes } = appointment;
  const { startDate, endDate } = getDateRange(appointment);
  const currentDate = toLocalDate(currentTime);
  const hasReminder = reminderMinutes !== null && start > currentTime;
  const subtitleLines = [
    endDate > startDate && `Until ${formatDayInSentence(endDate, currentDate)}, ${formatTime(end)}`,
    hasReminder && `Reminder ${REMINDER_OFFSET_LABELS[reminderMinutes]} before`,
  ];

  function openForm(): void {
    router.navigate({ pathname: '/appointment-edit', params: { id } });
  }

  return (
    <AppointmentRow
      appointment={appointment}
      title={joinDetails(APPOINTMENT_TYPE_LABELS[type], formatDay(startDate, currentDate))}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      onPress={isOwner ? openForm : undefined}
    />
  );
}

export function JobAppointmentsSection({ jobId }: { jobId: string }): ReactNode {
  const isOwner = useIsOwner();
  const currentTime = useCurrentTime();
  const appointments = useRecordsWhere('appointment', 'jobId', jobId);
  const isCancelled = useRecord('job', jobId)?.status === 'cancelled';
  if (isCancelled && appointments.length === 0) return null;

  const addAction = {
    label: '+ Add',
    accessibilityLabel: 'Add appointment',
    onPress: () => router.navigate({ pathname: '/appointment-edit', params: { jobId } }),
  };

  return (
    <Section title="Appointments" action={isOwner && !isCancelled && addAction}>
      {appointments.length > 0 ? (
        <CappedRows
          title="Appointments"
          items={sortAppointments(appointments, currentTime)}
          getKey={({ id }) => id}
          renderItem={(appointment) => <JobAppointmentRow appointment={appointment} />}
        />
      ) : (
        <RowGroup>
          <ListRow
            title="Nothing booked"
            subtitle={isOwner && 'Book a visit and choose who goes'}
            leading={<IconTile glyph={Calendar} tone="neutral" />}
            onPress={isOwner ? addAction.onPress : undefined}
          />
        </RowGroup>
      )}
    </Section>
  );
}
