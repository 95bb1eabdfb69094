import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../core/theme/metrics';
import type { Palette } from '../core/theme/palette';
import { AppText } from './AppText';
import { Icon, type Glyph } from './icons/Icon';
import { Touchable } from './Touchable';

/** `inverse` is for a button on a card in the primary colour. */
type ButtonVariant = 'primary' | 'outlined' | 'card' | 'tonal' | 'danger' | 'inverse' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'standard';
  glyph?: Glyph;
  /** Replaces `label` for screen readers, where the label needs its context. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  palette: Palette,
  variant: ButtonVariant,
): { text: string; fill: string; border?: string } {
  switch (variant) {
    case 'primary':
      return palette.tones.primary;
    case 'outlined':
      return { text: palette.primary, fill: palette.surface, border: palette.outline };
    case 'card':
      return { text: palette.primary, fill: palette.surface, border: palette.border };
    case 'tonal':
      return palette.tones.ok;
    case 'danger':
      return palette.tones.critical;
    case 'inverse':
      return { text: palette.primary, fill: palette.page };
    case 'text':
      return { text: palette.primary, fill: 'transparent' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  glyph,
  accessibilityLabel,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { text, fill, border = fill } = getButtonColors(useAppTheme().palette, variant);
  const frameStyle = { minHeight: TOUCH_TARGET[size], backgroundColor: fill, borderColor: border };
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, frameStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {!isBusy && glyph && <Icon glyph={glyph} size={20} color={text} />}
      <AppText
        variant={size === 'large' ? 'button' : 'smallButton'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
