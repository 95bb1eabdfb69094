import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { TOUCH_TARGET } from '../core/theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a 48 dp touch target that darkens while it is pressed. */
export function Touchable({ style, children, onPress, ...props }: TouchableProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => void onPress()}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.overlay, { backgroundColor: palette.pressed }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET.standard, minWidth: TOUCH_TARGET.standard, overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
