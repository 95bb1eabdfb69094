import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { RADIUS } from '../core/theme/metrics';
import { Icon, type Glyph } from './icons/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  glyph: Glyph;
  accessibilityLabel: string;
  onPress: () => void;
  color?: string;
}

export function IconButton({
  glyph,
  accessibilityLabel,
  onPress,
  color,
}: IconButtonProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon glyph={glyph} size={24} color={color ?? palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
