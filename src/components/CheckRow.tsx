import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '../core/theme/appTheme';
import { MOTION_DURATION_MS, RADIUS } from '../core/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './icons/Icon';
import { rowStyles } from './ListRow';
import { Touchable } from './Touchable';

/** Only the drawing. The control that contains it carries the role and the state. */
export function CheckBox({ isChecked }: { isChecked: boolean }): ReactNode {
  const { palette } = useAppTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View style={[styles.box, { borderColor: palette.outline }]}>
      <Animated.View style={[styles.fill, { backgroundColor: palette.primary }, fadeStyle]}>
        <Icon glyph={Check} size={18} color={palette.onPrimary} strokeWidth={2} />
      </Animated.View>
    </View>
  );
}

interface CheckRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  trailing?: ReactNode;
}

export function CheckRow({
  label,
  description,
  isChecked,
  onChange,
  trailing,
}: CheckRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={rowStyles.row}
    >
      <CheckBox isChecked={isChecked} />
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {Boolean(description) && <AppText variant="secondary">{description}</AppText>}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { width: 28, height: 28, borderRadius: RADIUS.chip, borderWidth: 1 },
  fill: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
