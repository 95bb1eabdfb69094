import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '../core/theme/appTheme';
import { MOTION_DURATION_MS, SPACE } from '../core/theme/metrics';
import type { Tone } from '../core/theme/palette';

// Both bars are hidden from screen readers, because the text beside them gives the same value.

interface ProgressBarProps {
  /** Clamped to 0 to 1. */
  fraction: number;
  tone?: Tone;
  height?: number;
}

export function ProgressBar({ fraction, tone = 'ok', height = 8 }: ProgressBarProps): ReactNode {
  const { palette } = useAppTheme();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  const fillStyle = { height, backgroundColor: palette.tones[tone].text };
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.border }]}>
      <Animated.View style={[styles.bar, fillStyle, widthStyle]} />
    </View>
  );
}

interface StepBarProps {
  stepCount: number;
  completedCount: number;
}

export function StepBar({ stepCount, completedCount }: StepBarProps): ReactNode {
  return (
    <View style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={styles.step}>
          <ProgressBar fraction={index < completedCount ? 1 : 0} height={6} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: SPACE.xs },
  steps: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1 },
});
