import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../components/useFormatter';
import { formatCount } from '../../core/text';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import { FONT_FAMILY } from '../../core/theme/textStyles';
import type { IsoDate } from '../../domain/dates';
import { useCurrentDate } from '../../stores/clockStore';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 6;

interface DayCellProps {
  date: IsoDate;
  appointmentCount: number;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
}

export function DayCell({ date, appointmentCount, isSelected, onSelect }: DayCellProps): ReactNode {
  const { palette } = useAppTheme();
  const { formatLongDay } = useFormatter();
  const isToday = useCurrentDate() === date;
  const dateLabel = isToday ? `Today, ${formatLongDay(date)}` : formatLongDay(date);
  const dotStyle = { backgroundColor: isSelected ? palette.onPrimary : palette.primary };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${dateLabel}, ${formatCount(appointmentCount, 'appointment')}`}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isToday && { borderColor: palette.primary },
        isSelected && { backgroundColor: palette.primary },
      ]}
    >
      <AppText
        variant="rowTitle"
        style={!isToday && !isSelected && styles.plainNumber}
        color={isSelected ? palette.onPrimary : palette.text}
        maxFontSizeMultiplier={1.5}
      >
        {Number(date.slice(8))}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(appointmentCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={[styles.dot, dotStyle]} />
        ))}
      </View>
    </Touchable>
  );
}

export function EmptyDayCell(): ReactNode {
  return <View style={styles.cell} />;
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  plainNumber: { fontFamily: FONT_FAMILY.medium },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
