import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CappedRows } from '../../components/CappedRows';
import { RowGroup } from '../../components/Card';
import { ChoiceChips } from '../../components/Chips';
import { IconTile } from '../../components/icons/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { Section } from '../../components/Section';
import { useFormatter } from '../../components/useFormatter';
import { formatCount, joinDetails } from '../../core/text';
import { SPACE } from '../../core/theme/metrics';
import type { IsoDate } from '../../domain/dates';
import type { Member } from '../../domain/records/team';
import type { AgendaEntry, AgendaRecords } from '../../domain/rules/agenda';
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

function useAgendaRecords(): AgendaRecords {
  return { appointment: useTable('appointment'), job: useTable('job') };
}

/** A hook of its own, so that choosing a day does not scan the appointments again. */
function useMonthEntries(member: Member | null, monthStart: IsoDate): Map<IsoDate, AgendaEntry[]> {
  return mapMonthEntries(useAgendaRecords(), member, monthStart);
}

export function ScheduleScreen(): ReactNode {
  const { formatLongDay } = useFormatter();
  const currentDate = useCurrentDate();
  const member = useCurrentMember();
  const records = useAgendaRecords();
  const refreshControl = useSyncRefreshControl();
  const [date, setDate] = useState(currentDate);
  const [isOwnOnly, setIsOwnOnly] = useState(false);

  const filteredMember = isOwnOnly ? member : null;
  const entriesByDate = useMonthEntries(filteredMember, getMonthStart(date));
  const entries = entriesByDate.get(date) ?? [];
  const hasEntries = entries.length > 0;
  const dayTitle = date === currentDate ? 'Today' : formatLongDay(date);
  const agendaTitle = joinDetails(
    dayTitle,
    hasEntries && formatCount(entries.length, 'appointment'),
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
      headerActions={<ScheduleExportButton records={records} member={filteredMember} />}
      footer={footer}
      refreshControl={refreshControl}
    >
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
      <Section title={agendaTitle}>
        {hasEntries ? (
          <CappedRows
            title={dayTitle}
            items={entries}
            getKey={({ appointment }) => appointment.id}
            renderItem={(entry) => <AgendaRow entry={entry} date={date} />}
          />
        ) : (
          <RowGroup>
            <ListRow
              title={isOwnOnly ? 'Nothing booked for you' : 'Nothing booked'}
              subtitle="Days with a dot have appointments."
              leading={<IconTile glyph={CalendarDays} tone="neutral" />}
            />
          </RowGroup>
        )}
      </Section>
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
