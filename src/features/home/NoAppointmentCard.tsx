import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { TreeDrawing } from '../../components/icons/TreeDrawing';
import { rowStyles } from '../../components/ListRow';
import { useFormatter } from '../../components/useFormatter';
import { SPACE } from '../../core/theme/metrics';
import { countDaysBetween, toLocalDate } from '../../domain/dates';
import type { AgendaEntry } from '../../domain/rules/agenda';
import { useCurrentDate } from '../../stores/clockStore';
import { AgendaRow } from '../schedule';

interface NoAppointmentCardProps {
  hasFinishedAppointments: boolean;
  laterEntry: AgendaEntry | undefined;
}

/** Replaces the featured appointment when today has none left, and shows the next one. */
export function NoAppointmentCard({
  hasFinishedAppointments,
  laterEntry,
}: NoAppointmentCardProps): ReactNode {
  const { formatLongDay } = useFormatter();
  const currentDate = useCurrentDate();

  function describeLaterEntry(): string {
    if (laterEntry === undefined) return 'No appointments coming up';
    const date = toLocalDate(laterEntry.appointment.start);
    const isTomorrow = countDaysBetween(currentDate, date) === 1;
    return `Next up: ${isTomorrow ? 'tomorrow' : formatLongDay(date)}`;
  }

  return (
    <RowGroup>
      <View style={rowStyles.row}>
        <View style={styles.texts}>
          <AppText variant="smallTitle" role="heading">
            {hasFinishedAppointments ? 'That’s it for today' : 'Nothing booked today'}
          </AppText>
          <AppText variant="secondary">{describeLaterEntry()}</AppText>
        </View>
        <TreeDrawing width={88} />
      </View>
      {laterEntry && <AgendaRow entry={laterEntry} date={currentDate} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: SPACE.xs } });
