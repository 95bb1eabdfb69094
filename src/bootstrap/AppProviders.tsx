import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FormatterContext } from '../components/useFormatter';
import { createFormatter } from '../core/formatter';
import type { AppServices } from '../services/appServices';
import { ServicesContext } from '../services/servicesContext';
import { ClockStoreContext, createClockStore } from '../stores/clockStore';
import { createPreferenceStore, PreferenceStoreContext } from '../stores/preferenceStore';
import { SessionStoreContext } from '../sync/sessionHooks';
import { createSessionStore } from '../sync/sessionStore';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Creates the stores from `services` and opens the stored session. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(services));
  const [preferenceStore] = useState(() => createPreferenceStore(services));
  const [clockStore] = useState(() => createClockStore(services));
  const [formatter] = useState(() => createFormatter(services.locale));

  useEffect(() => clockStore.getState().startUpdates(), [clockStore]);

  useEffect(() => {
    const { restoreSession, closeSession } = sessionStore.getState();
    preferenceStore.getState().loadPreferences().catch(services.logError);
    void restoreSession();
    return () => void closeSession();
  }, [services, sessionStore, preferenceStore]);

  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <PreferenceStoreContext value={preferenceStore}>
          <ClockStoreContext value={clockStore}>
            <FormatterContext value={formatter}>
              <GestureHandlerRootView>
                <KeyboardProvider>{children}</KeyboardProvider>
              </GestureHandlerRootView>
            </FormatterContext>
          </ClockStoreContext>
        </PreferenceStoreContext>
      </SessionStoreContext>
    </ServicesContext>
  );
}
