import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmationProvider } from '../components/overlays/confirmation';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { ExportProgressHost } from '../features/exports';

// A form slides up as a full screen instead of a native modal. A native modal would cover dialogs
// and toasts, and a gloved hand could swipe it away.
function getScreenOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  if (!route.name.startsWith('(modals)/')) return { headerShown: false };
  return {
    headerShown: false,
    animation: 'slide_from_bottom',
    animationDuration: 250,
    gestureEnabled: false,
  };
}

/** The navigator of one route group. Its dialogs and sheets close with it. */
export function RouteStack(): ReactNode {
  return (
    <OverlayHost>
      <ConfirmationProvider>
        <ExportProgressHost>
          <Stack screenOptions={getScreenOptions} />
        </ExportProgressHost>
      </ConfirmationProvider>
    </OverlayHost>
  );
}
