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

/** A dimmed layer over the whole app, for as long as it is mounted. */
export function Overlay({ onDismiss, style, children }: OverlayProps): ReactNode {
  const { palette } = useAppTheme();
  useOverlayRegistration();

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
