import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { AppText } from './AppText';

function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: 32 | 42;
  /** Hides it from screen readers, where the name is written beside it. */
  isDecorative?: boolean;
}

export function Avatar({ name, size = 32, isDecorative }: AvatarProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={isDecorative ? undefined : name}
      aria-hidden={isDecorative}
      style={[styles.circle, { width: size, height: size, backgroundColor: palette.recessed }]}
    >
      <AppText variant={size === 32 ? 'badge' : 'label'} tone="neutral" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 21, alignItems: 'center', justifyContent: 'center' },
});
