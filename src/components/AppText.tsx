import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../core/theme/appTheme';
import type { Tone } from '../core/theme/palette';
import { TEXT_STYLES, type TextVariant } from '../core/theme/textStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Uses the text colour of a status. */
  tone?: Tone;
  color?: string;
  isCentered?: boolean;
  /** For money, times and measurements. */
  isTabular?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  tone,
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useAppTheme();
  const colorByVariant: Partial<Record<TextVariant, string>> = {
    secondary: palette.secondaryText,
    caption: palette.secondaryText,
    section: palette.mutedText,
  };
  const defaultColor = tone ? palette.tones[tone].text : (colorByVariant[variant] ?? palette.text);

  return (
    <Text
      {...textProps}
      // React Native maps `aria-live` on a View, but not on a Text.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
