import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../components/useFormatter';
import { countDaysBetween } from '../../domain/dates';
import type { Appointment } from '../../domain/records/job';
import { getDateRange } from './appointmentTimes';
import { CrewAvatars } from './CrewAvatars';

interface TimeColumnProps {
  appointment: Appointment;
  /** In a list of one date, which day of the appointment that is. A later day has no start time. */
  dayNumber?: number;
}

function TimeColumn({ appointment, dayNumber = 1 }: TimeColumnProps): ReactNode {
  const { formatTime } = useFormatter();
  const { startDate, endDate } = getDateRange(appointment);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const endText = dayCount === 1 ? formatTime(appointment.end) : `${dayCount} days`;
  return (
    <View style={styles.timeColumn}>
      <AppText variant="rowTitle" isTabular>
        {dayNumber > 1 ? `Day ${dayNumber}` : formatTime(appointment.start)}
      </AppText>
      <AppText variant="secondary" isTabular>
        {dayNumber > 1 ? `of ${dayCount}` : endText}
      </AppText>
    </View>
  );
}

interface AppointmentRowProps extends TimeColumnProps {
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

export function AppointmentRow({
  appointment,
  dayNumber,
  ...rowProps
}: AppointmentRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<TimeColumn appointment={appointment} dayNumber={dayNumber} />}
      trailing={<CrewAvatars memberIds={appointment.crewMemberIds} />}
    />
  );
}

const styles = StyleSheet.create({ timeColumn: { minWidth: 48 } });
