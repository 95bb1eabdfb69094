import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../components/useFormatter';
import { countDaysBetween } from '../../domain/dates';
import type { Appointment } from '../../domain/records/job';
import { getDateRange } from './appointmentTimes';
import { CrewAvatars } from './CrewAvatars';

function TimeColumn({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatTime } = useFormatter();
  const { startDate, endDate } = getDateRange(appointment);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return (
    <View style={styles.timeColumn}>
      <AppText variant="rowTitle" isTabular>
        {formatTime(appointment.start)}
      </AppText>
      <AppText variant="secondary" isTabular>
        {dayCount === 1 ? formatTime(appointment.end) : `${dayCount} days`}
      </AppText>
    </View>
  );
}

interface AppointmentRowProps {
  appointment: Appointment;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

export function AppointmentRow({ appointment, ...rowProps }: AppointmentRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<TimeColumn appointment={appointment} />}
      trailing={<CrewAvatars memberIds={appointment.crewMemberIds} />}
    />
  );
}

const styles = StyleSheet.create({ timeColumn: { minWidth: 48 } });
