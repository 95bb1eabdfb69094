import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFormatter } from '../../components/useFormatter';
import { SPACE } from '../../core/theme/metrics';
import type { IsoDate } from '../../domain/dates';
import type { AgendaEntry } from '../../domain/rules/agenda';
import { useServices } from '../../services/servicesContext';
import { useCurrentDate } from '../../stores/clockStore';
import { DayCell, EmptyDayCell } from './DayCell';
import { DAYS_PER_WEEK, getMonthStart, listMonthWeeks } from './monthLayout';

const MIN_DAY_WIDTH = 45;

interface MonthGridProps {
  /** The grid shows this date's month. */
  selectedDate: IsoDate;
  /** Has a key for each date of that month and no other. */
  entriesByDate: ReadonlyMap<IsoDate, readonly AgendaEntry[]>;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ selectedDate, entriesByDate, onSelect }: MonthGridProps): ReactNode {
  const { locale } = useServices();
  const { formatMonth, formatWeekdayInitial } = useFormatter();
  const currentDate = useCurrentDate();
  const weeks = listMonthWeeks(getMonthStart(selectedDate), locale.firstWeekdayIndex);

  function changeMonth(monthOffset: number): void {
    const monthStart = getMonthStart(selectedDate, monthOffset);
    onSelect(monthStart === getMonthStart(currentDate) ? currentDate : monthStart);
  }

  function renderDate(date: IsoDate): ReactNode {
    const entries = entriesByDate.get(date);
    if (entries === undefined) return <EmptyDayCell key={date} />;
    return (
      <DayCell
        key={date}
        date={date}
        appointmentCount={entries.length}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <IconButton
          glyph={ChevronLeft}
          accessibilityLabel="Previous month"
          onPress={() => changeMonth(-1)}
        />
        <AppText
          variant="smallTitle"
          role="heading"
          aria-live="polite"
          isCentered
          style={styles.column}
        >
          {formatMonth(selectedDate)}
        </AppText>
        <IconButton
          glyph={ChevronRight}
          accessibilityLabel="Next month"
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <AppText key={date} variant="section" isCentered style={styles.column}>
            {formatWeekdayInitial(date)}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {weeks.map((week) => (
          <View key={week[0]} style={styles.row}>
            {week.map(renderDate)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320 dp screen, `minWidth` extends the grid into both page margins.
  grid: {
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_DAY_WIDTH,
    marginTop: -SPACE.md,
    gap: SPACE.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
});
