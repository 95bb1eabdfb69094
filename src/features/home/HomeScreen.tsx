import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { GEAR_GLYPHS } from '../../components/icons/gearGlyphs';
import { TreeDrawing } from '../../components/icons/TreeDrawing';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { useFormatter } from '../../components/useFormatter';
import { ROLE_LABELS } from '../../core/labels';
import { SPACE } from '../../core/theme/metrics';
import type { Role } from '../../domain/records/team';
import { useCurrentDate } from '../../stores/clockStore';
import { useCurrentMember, useTeam, useTeamState } from '../../sync/workspaceHooks';
import { useGearNeedingAttention } from '../gear';
import { AlertsOffNotice, useReminders } from '../reminders';
import { GearAttentionSection } from './GearAttentionSection';
import { OverdueTasksSection } from './OverdueTasksSection';
import { QuarantineBanner } from './QuarantineBanner';
import { TodaySection } from './TodaySection';
import { UpcomingRemindersSection } from './UpcomingRemindersSection';

const COMPACT_WINDOW_HEIGHT = 700;
const COMPACT_DRAWING_WIDTH = 120;

const EMPTY_TEAM_TEXTS: Record<Role, { title: string; message: string }> = {
  owner: {
    title: 'Ready for your first job',
    message: 'Today’s visits, overdue tasks and gear checks will show up here.',
  },
  member: {
    title: 'You’re on the team',
    message: 'Visits, tasks and gear checks show up here once the owner adds them.',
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

/** The drawing is smaller in a short window, so that the text fits above two buttons. */
function EmptyTeamState({ memberRole }: { memberRole: Role }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      {...EMPTY_TEAM_TEXTS[memberRole]}
      drawing={
        <TreeDrawing width={height < COMPACT_WINDOW_HEIGHT ? COMPACT_DRAWING_WIDTH : undefined} />
      }
    />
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
  const gearEntries = useGearNeedingAttention();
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
        <EmptyTeamState memberRole={role} />
      ) : (
        <>
          <QuarantineBanner entries={gearEntries} />
          <TodaySection />
          {hasReminders && <AlertsOffNotice />}
          <OverdueTasksSection />
          <GearAttentionSection entries={gearEntries} />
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
