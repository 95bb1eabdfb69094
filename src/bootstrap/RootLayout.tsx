import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { ToastHost } from '../components/overlays/toast';
import { ReminderScheduler } from '../features/reminders';
import { useServices } from '../services/servicesContext';
import { useSessionState } from '../sync/sessionHooks';
import { AppThemeProvider } from './AppThemeProvider';
import { StorageProblemScreen } from './StorageProblemScreen';

function RootNavigator(): ReactNode {
  const { hideSplashScreen } = useServices();
  const storageStatus = useSessionState((state) => state.storageStatus);
  const isSignedIn = useSessionState((state) => state.activeSession !== null);
  const hasTeam = useSessionState((state) => Boolean(state.activeSession?.workspace));
  const isVerifyingEmail = useSessionState((state) => state.isVerifyingEmail);

  useEffect(() => {
    if (storageStatus !== 'opening') hideSplashScreen();
  }, [storageStatus, hideSplashScreen]);

  if (storageStatus === 'opening') return null;
  if (storageStatus !== 'ready') return <StorageProblemScreen problem={storageStatus} />;

  // When a guard turns false, the router moves to the first screen that is still allowed.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasTeam}>
        <Stack.Screen name="(team)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasTeam}>
        <Stack.Screen name="(setup)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn || isVerifyingEmail}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  return (
    <AppThemeProvider>
      <ReminderScheduler>
        <RootNavigator />
      </ReminderScheduler>
      <ToastHost />
    </AppThemeProvider>
  );
}
