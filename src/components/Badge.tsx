import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { RADIUS, SPACE } from '../core/theme/metrics';
import type { Tone } from '../core/theme/palette';
import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { fill } = useAppTheme().palette.tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.chip },
});
