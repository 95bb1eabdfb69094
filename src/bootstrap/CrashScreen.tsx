import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/screen/Screen';
import { useServices } from '../services/servicesContext';
import { AppThemeProvider } from './AppThemeProvider';

/** Replaces the root layout after a rendering error, so it supplies the theme itself. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logError, hideSplashScreen } = useServices();

  useEffect(() => {
    logError(error);
    hideSplashScreen();
  }, [error, logError, hideSplashScreen]);

  return (
    <AppThemeProvider>
      <Screen title={null} footer={<Button label="Try again" onPress={retry} />}>
        <EmptyState
          title="Something went wrong"
          message="Everything you saved is still on this phone. If this keeps happening, close Throwline and open it again."
        />
      </Screen>
    </AppThemeProvider>
  );
}
