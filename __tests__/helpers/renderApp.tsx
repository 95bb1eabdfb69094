import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { AppProviders } from '../../src/bootstrap/AppProviders';
import { saveSession } from '../../src/db/sessionStorage';
import { waitForDeferredRenders } from './waitForDeferredRenders';
import { WAIT_TIMEOUT_MS } from './waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// Loaded at import, because compiling the app with an empty Babel cache can exceed `testTimeout`.
const routeContext = getMockContext('./app');
for (const routePath of routeContext.keys()) routeContext(routePath);

export function createServicesAtTime(server, currentTime) {
  const services = createFakeServices({ apiUrl: server.url });
  services.clock.setCurrentTime(currentTime);
  return services;
}

/**
 * Renders the real routes at `url` with fake services, and waits for the first real screen.
 * `account` starts the app signed in. Pass earlier `services` to restart the same phone.
 */
export async function renderApp({
  server,
  account = null,
  url = '/',
  services = createFakeServices({ apiUrl: server.url }),
}) {
  // Sync runs on real HTTP and real timers, so the app updates outside `act`, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  if (account !== null) await saveSession(services, account);
  const { unmountAsync } = render(
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} location={url} />
    </AppProviders>,
  );
  await waitFor(() => {
    expect(services.systemUi.isSplashScreenVisible).toBe(false);
    expect(screen.queryAllByText('Getting your team’s work').length).toBe(0);
  });
  await waitForDeferredRenders();

  return {
    services,
    closeApp: unmountAsync,
    setConnected: (isConnected) =>
      act(async () => services.networkMonitor.setConnected(isConnected)),
    /** Returns to the foreground, which updates the clock and starts a sync. */
    resumeApp: () => act(async () => services.appStateMonitor.setForeground(true)),
  };
}
