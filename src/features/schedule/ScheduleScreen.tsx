import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/Chips';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { useFormatter } from '../../components/useFormatter';
import { formatCount, joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember, useTable } from '../../sync/workspaceHooks';
import { AgendaRow } from './AgendaRow';
import { MonthGrid } from './MonthGrid';
import { getMonthStart } from './monthLayout';
import { mapMonthEntries } from './scheduleEntries';
import { ScheduleExportButton } from './ScheduleExportButton';

const CREW_FILTER_OPTIONS = [
  { value: false, label: 'Everyone' },
  { value: true, label: 'Mine' },
];

export function ScheduleScreen(): ReactNode {
  const { formatLongDay } = useFormatter();
  const currentDate = useCurrentDate();
  const member = useCurrentMember();
  const appointments = useTable('appointment');
  const jobs = useTable('job');
  const refreshControl = useSyncRefreshControl();
  const [date, setDate] = useState(currentDate);
  const [isOwnOnly, setIsOwnOnly] = useState(false);

  const records = { appointment: appointments, job: jobs };
  const filteredMember = isOwnOnly ? member : null;
  const entriesByDate = mapMonthEntries(records, filteredMember, getMonthStart(date));
  const entries = entriesByDate.get(date) ?? [];
  const hasEntries = entries.length > 0;
  const dayTitle = date === currentDate ? 'Today' : formatLongDay(date);
  const agendaTitle = joinDetails(
    dayTitle,
    hasEntries && formatCount(entries.length, 'appointment'),
  );

  const calendar = (
    <>
      <MonthGrid selectedDate={date} entriesByDate={entriesByDate} onSelect={setDate} />
      <View style={styles.filters}>
        <ChoiceChips
          accessibilityLabel="Whose appointments"
          options={CREW_FILTER_OPTIONS}
          value={isOwnOnly}
          onChange={setIsOwnOnly}
        />
        {date !== currentDate && (
          <Button
            label="Today"
            variant="text"
            size="standard"
            onPress={() => setDate(currentDate)}
          />
        )}
      </View>
    </>
  );
  const emptyDayRow = (
    <ListRow
      title={isOwnOnly ? 'Nothing booked for you' : 'Nothing booked'}
      subtitle="Days with a dot have appointments."
      leading={<IconTile glyph={CalendarDays} tone="neutral" />}
    />
  );
  const footer = member.role === 'owner' && (
    <Button
      label="Add appointment"
      glyph={Plus}
      onPress={() => router.navigate({ pathname: '/appointment-edit', params: { date } })}
    />
  );

  return (
    <Screen
      title="Schedule"
      isScrollable={false}
      headerActions={<ScheduleExportButton records={records} member={filteredMember} />}
      footer={footer}
    >
      <GroupedList
        header={calendar}
        // A null item stands for an empty day, because `emptyState` would remount the calendar.
        groups={[{ title: agendaTitle, items: hasEntries ? entries : [null] }]}
        getKey={(entry) => entry?.appointment.id ?? 'empty'}
        renderItem={(entry) => (entry ? <AgendaRow entry={entry} date={date} /> : emptyDayRow)}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
