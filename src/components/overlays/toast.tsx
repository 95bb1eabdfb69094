import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { MOTION_DURATION_MS, SPACE, TOUCH_TARGET } from '../../core/theme/metrics';
import { Notice } from '../Notice';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 = '', isVisible }) => (
    <View style={styles.toast}>
      {isVisible && <Notice tone="primary" glyph={CircleCheck} message={text1} />}
    </View>
  ),
  error: ({ text1 = '', isVisible }) => (
    <View style={styles.toast}>{isVisible && <Notice tone="critical" message={text1} />}</View>
  ),
  unsavedWork: ({ text1 = '', isVisible }) => (
    <View style={[styles.toast, styles.belowUnsavedWorkBar]}>
      {isVisible && <Notice tone="critical" message={text1} />}
    </View>
  ),
};

/** Toasts show under the header, clear of the main button and the keyboard, and take no taps. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + TOUCH_TARGET.large + SPACE.sm}
        swipeable={false}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : MOTION_DURATION_MS }}
      />
    </View>
  );
}

export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2_000 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `type` `unsavedWork` leaves the "not saved" bar uncovered, for a `message` that refers to it. */
export function showErrorToast(message: string, type: 'error' | 'unsavedWork' = 'error'): void {
  Toast.show({ type, text1: message, visibilityTime: 6_000 });
  AccessibilityInfo.announceForAccessibility(message);
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: { alignSelf: 'stretch', paddingHorizontal: SPACE.lg, pointerEvents: 'none' },
  belowUnsavedWorkBar: { marginTop: TOUCH_TARGET.standard },
});
