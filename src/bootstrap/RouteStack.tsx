import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ConfirmationProvider } from '../components/overlays/confirmation';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { ExportProgressHost } from '../features/exports';

// A form slides up as a full screen instead of a native modal. A native modal would cover dialogs
// and toasts, and a gloved hand could swipe it away.
function getScreenOptions(
  routeName: string,
  isMotionReduced: boolean,
): NativeStackNavigationOptions {
  if (!routeName.startsWith('(modals)/')) return { headerShown: false };
  return {
    headerShown: false,
    // iOS applies Reduce Motion only to its own transitions.
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: 250,
    gestureEnabled: false,
  };
}

/** The navigator of one route group. Its dialogs and sheets close with it. */
export function RouteStack(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <OverlayHost>
      <ConfirmationProvider>
        <ExportProgressHost>
          <Stack screenOptions={({ route }) => getScreenOptions(route.name, isMotionReduced)} />
        </ExportProgressHost>
      </ConfirmationProvider>
    </OverlayHost>
  );
}
