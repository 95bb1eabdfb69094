import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { formatCount } from '../../core/text';
import { useAppTheme } from '../../core/theme/appTheme';
import { MOTION_DURATION_MS, SPACE } from '../../core/theme/metrics';
import type { Tone } from '../../core/theme/palette';
import { ActiveSessionContext, useSessionState, useUnsavedWork } from '../../sync/sessionHooks';
import type { AccessLoss } from '../../sync/syncContext';
import { useSyncStatus } from '../../sync/workspaceHooks';
import { AppText } from '../AppText';
import { DISCARD_CONFIRMATION } from '../form/useDiscardPrompt';
import { Icon, type Glyph } from '../icons/Icon';
import { useConfirmation } from '../overlays/confirmation';
import { Touchable } from '../Touchable';

const TEXT_BY_ACCESS_LOSS: Record<AccessLoss, string> = {
  unauthenticated: 'Signed out – finish, then sign in',
  not_a_member: 'You’re no longer in the team. This will be kept on your phone only.',
};

interface BarProps {
  text: string;
  glyph: Glyph;
  tone: Tone;
  hasChevron?: boolean;
}

function Bar({ text, glyph, tone, hasChevron }: BarProps): ReactNode {
  const colors = useAppTheme().palette.tones[tone];
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <Icon glyph={glyph} size={18} color={colors.text} />
      <AppText variant="emphasis" tone={tone} style={styles.text}>
        {text}
      </AppText>
      {hasChevron && <Icon glyph={ChevronRight} size={18} color={colors.text} />}
    </Animated.View>
  );
}

/** A button, because the form that postpones `accessLoss` can be under another screen. */
function AccessLossBar({ accessLoss }: { accessLoss: AccessLoss }): ReactNode {
  const handleAccessLoss = useSessionState((state) => state.handleAccessLoss);
  const requestConfirmation = useConfirmation();

  async function discardForms(): Promise<void> {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) await handleAccessLoss(accessLoss);
  }

  return (
    <Touchable onPress={discardForms}>
      <Bar text={TEXT_BY_ACCESS_LOSS[accessLoss]} glyph={LogOut} tone="danger" hasChevron />
    </Touchable>
  );
}

function SyncProblemBar(): ReactNode {
  const problem = useSyncStatus((status) => status.problem);
  const accessLoss = useSessionState((state) => state.postponedAccessLoss);
  if (accessLoss !== null) return <AccessLossBar accessLoss={accessLoss} />;
  if (problem === 'offline') {
    return <Bar text="Offline – changes will sync" glyph={CloudOff} tone="warning" />;
  }
  if (problem === 'storage_failed') {
    return <Bar text="Can’t sync – free up space on this phone" glyph={HardDrive} tone="danger" />;
  }
  return null;
}

function UnsavedWorkBar(): ReactNode {
  const entryCount = useUnsavedWork((state) => state.entries.length);
  if (entryCount === 0) return null;
  const text = `${formatCount(entryCount, 'change')} not saved`;
  return (
    <Touchable onPress={() => router.navigate('/not-saved')}>
      <Bar text={text} glyph={TriangleAlert} tone="danger" hasChevron />
    </Touchable>
  );
}

function FormerAccountBar(): ReactNode {
  return (
    <Touchable onPress={() => router.navigate('/not-saved')}>
      <Bar text="Your earlier work is on this phone" glyph={Mail} tone="warning" hasChevron />
    </Touchable>
  );
}

/** The state of sync, under the header of every signed-in screen. */
export function SyncBars({ hasUnsavedWorkBar }: { hasUnsavedWorkBar: boolean }): ReactNode {
  const activeSession = use(ActiveSessionContext);
  if (activeSession === null) return null;
  const { workspace, hasFormerAccountWork } = activeSession;
  return (
    <View aria-live="polite" style={styles.bars}>
      {workspace && <SyncProblemBar />}
      {workspace && hasUnsavedWorkBar && hasFormerAccountWork && <FormerAccountBar />}
      {hasUnsavedWorkBar && <UnsavedWorkBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { overflow: 'hidden' },
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flexShrink: 1 },
});
