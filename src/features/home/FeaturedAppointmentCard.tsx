import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../components/useFormatter';
import type { Formatter } from '../../core/formatter';
import { APPOINTMENT_TYPE_LABELS } from '../../core/labels';
import { joinDetails } from '../../core/text';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import { toLocalDate, type IsoDate } from '../../domain/dates';
import type { Appointment } from '../../domain/records/job';
import { getTimeRange, type AgendaEntry } from '../../domain/rules/agenda';
import { useCurrentTime } from '../../stores/clockStore';
import { useFeaturedStep } from './useFeaturedStep';

/** Describes the part of the appointment that falls on `date`. */
function formatHours(
  { start, end }: Appointment,
  date: IsoDate,
  { formatTime }: Formatter,
): string {
  const dayRange = getTimeRange(date);
  const isLastDay = end <= dayRange.end;
  if (start < dayRange.start) return isLastDay ? `Until ${formatTime(end)}` : 'All day';
  return isLastDay ? `${formatTime(start)}–${formatTime(end)}` : `From ${formatTime(start)}`;
}

export function FeaturedAppointmentCard({ appointment, job }: AgendaEntry): ReactNode {
  const { palette } = useAppTheme();
  const formatter = useFormatter();
  const currentTime = useCurrentTime();
  const nextStep = useFeaturedStep(job);
  const overline = joinDetails(
    appointment.start <= currentTime ? 'Now' : 'Next',
    APPOINTMENT_TYPE_LABELS[appointment.type],
    formatHours(appointment, toLocalDate(currentTime), formatter),
  );

  return (
    <View style={[styles.card, { backgroundColor: palette.primary }]}>
      <Touchable onPress={() => router.navigate(`/jobs/${job.id}`)} style={styles.summary}>
        <AppText variant="section" tone="primary" isTabular>
          {overline}
        </AppText>
        <AppText variant="title" tone="primary" numberOfLines={3}>
          {job.title}
        </AppText>
        {job.siteAddress !== '' && (
          <IconText glyph={MapPin} text={joinDetails(job.siteAddress)} color={palette.onPrimary} />
        )}
      </Touchable>
      {nextStep && <Button {...nextStep} variant="inverse" size="standard" style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  summary: { padding: SPACE.lg, gap: SPACE.xs },
  button: { margin: SPACE.lg, marginTop: 0 },
});
