import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { GEAR_GLYPHS } from '../../components/icons/gearGlyphs';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { useFormatter } from '../../components/useFormatter';
import { ROLE_LABELS } from '../../core/labels';
import { SPACE } from '../../core/theme/metrics';
import type { Role } from '../../domain/records/team';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember, useTeam, useTeamState } from '../../sync/workspaceHooks';
import { AlertsOffNotice, useReminders } from '../reminders';
import { GearAttentionSection } from './GearAttentionSection';
import { OverdueTasksSection } from './OverdueTasksSection';
import { TodaySection } from './TodaySection';
import { UpcomingRemindersSection } from './UpcomingRemindersSection';

const EMPTY_TEAM_TEXTS: Record<Role, { title: string; message: string }> = {
  owner: {
    title: 'Ready for your first job',
    message: 'Today’s visits, overdue tasks and gear checks will show up here.',
  },
  member: {
    title: 'You’re on the team',
    message: 'Your visits, tasks and gear checks will show up here once the owner adds them.',
  },
};

function HeaderActions(): ReactNode {
  return (
    <>
      <IconButton
        glyph={CalendarDays}
        accessibilityLabel="Schedule"
        onPress={() => router.navigate('/schedule')}
      />
      <IconButton
        glyph={Settings}
        accessibilityLabel="Team & settings"
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
}

function EmptyTeamActions({ memberRole }: { memberRole: Role }): ReactNode {
  if (memberRole === 'member') {
    return (
      <Button
        label="Read the safety guidance"
        glyph={ShieldCheck}
        onPress={() => router.navigate('/safety')}
      />
    );
  }
  return (
    <>
      <Button
        label="Add your first job"
        glyph={Plus}
        onPress={() => router.navigate('/job-edit')}
      />
      <Button
        label="Add gear"
        glyph={GEAR_GLYPHS.carabiner}
        variant="outlined"
        onPress={() => router.navigate('/gear-edit')}
      />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { formatLongDay } = useFormatter();
  const currentDate = useCurrentDate();
  const team = useTeam();
  const { role } = useCurrentMember();
  const isTeamEmpty = useTeamState(({ records }) => records.job.size + records.gearItem.size === 0);
  const hasReminders = useReminders().length > 0;
  const refreshControl = useSyncRefreshControl();

  return (
    <Screen
      variant="tab"
      title={team.name}
      headerActions={<HeaderActions />}
      refreshControl={refreshControl}
      footer={isTeamEmpty && <EmptyTeamActions memberRole={role} />}
    >
      <View style={styles.dateRow}>
        <AppText variant="secondary" style={styles.date}>
          {formatLongDay(currentDate)}
        </AppText>
        <Badge label={ROLE_LABELS[role]} tone="ok" />
      </View>
      {isTeamEmpty ? (
        <EmptyState {...EMPTY_TEAM_TEXTS[role]} />
      ) : (
        <>
          <TodaySection />
          {hasReminders && <AlertsOffNotice />}
          <OverdueTasksSection />
          <GearAttentionSection />
          <UpcomingRemindersSection />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  date: { flex: 1 },
});
