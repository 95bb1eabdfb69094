import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAppTheme } from '../../core/theme/appTheme';
import { useOverlayRegistration } from './OverlayHost';

const FADE_DURATION_MS = 120;

interface OverlayProps {
  /** Called for a tap outside, Android's back button and VoiceOver's escape gesture. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function OverlayLayer({ onDismiss, style, children }: OverlayProps): ReactNode {
  const { palette } = useAppTheme();
  const { isCovered } = useOverlayRegistration();

  useEffect(() => Keyboard.dismiss(), []);

  // The newest listener runs first, so resubscribing would take Back from the overlay on top.
  const dismissOverlay = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        aria-hidden={isCovered}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }, style]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        {children}
      </Animated.View>
    </Portal>
  );
}

/**
 * A dimmed layer over the whole app, shown while the screen that mounts it is focused. `children`
 * unmount under another screen, so state that must survive belongs to the caller.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const isFocused = useIsFocused();
  return isFocused && <OverlayLayer {...props} />;
}
