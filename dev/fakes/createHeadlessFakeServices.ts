import { createApiClient } from '../../src/services/api/apiClient';
import { createHttpTransport, type HttpTransport } from '../../src/services/api/httpTransport';
import type { AppServices } from '../../src/services/appServices';
import { BRITISH_LOCALE } from './britishLocale';
import { createFakeAppStateMonitor, type FakeAppStateMonitor } from './fakeAppStateMonitor';
import { createFakeClock, TEST_START_TIME, type FakeClock } from './fakeClock';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileSharer, type FakeFileSharer } from './fakeFileSharer';
import { createFakeFileStorage } from './fakeFileStorage';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLinkOpener, type FakeLinkOpener } from './fakeLinkOpener';
import { createFakeLocationProvider, type FakeLocationProvider } from './fakeLocationProvider';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './fakeNetworkMonitor';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakeNotificationScheduler';
import { createFakePdfPrinter, type FakePdfPrinter } from './fakePdfPrinter';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakeTokenStorage } from './fakeTokenStorage';

export interface HeadlessFakeServices extends Omit<AppServices, 'nativeViews'> {
  keyValueStorage: FakeKeyValueStorage;
  networkMonitor: FakeNetworkMonitor;
  appStateMonitor: FakeAppStateMonitor;
  notificationScheduler: FakeNotificationScheduler;
  locationProvider: FakeLocationProvider;
  photoPicker: FakePhotoPicker;
  documentPicker: FakeDocumentPicker;
  pdfPrinter: FakePdfPrinter;
  fileSharer: FakeFileSharer;
  linkOpener: FakeLinkOpener;
  haptics: FakeHaptics;
  clock: FakeClock;
  /** The arguments of `logError`. */
  loggedErrors: unknown[];
  /** The effects of `hideSplashScreen` and `setSystemAppearance`. */
  systemUi: { isSplashScreenVisible: boolean; appearance: 'system' | 'light' | 'dark' };
}

export interface HeadlessFakeServiceOptions extends Partial<HeadlessFakeServices> {
  /** Without `apiUrl` or `httpTransport`, the server is unreachable. */
  apiUrl?: string;
  httpTransport?: HttpTransport;
}

/** Returns a fake for every service except the native views, so it runs in plain Node. */
export function createHeadlessFakeServices({
  apiUrl,
  httpTransport = apiUrl === undefined ? async () => null : createHttpTransport(apiUrl),
  networkMonitor = createFakeNetworkMonitor(),
  clock = createFakeClock(TEST_START_TIME),
  loggedErrors = [],
  systemUi = { isSplashScreenVisible: true, appearance: 'system' },
  ...overrides
}: HeadlessFakeServiceOptions = {}): HeadlessFakeServices {
  return {
    apiClient: createApiClient(networkMonitor.wrapTransport(httpTransport)),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    fileStorage: createFakeFileStorage(),
    networkMonitor,
    appStateMonitor: createFakeAppStateMonitor(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    locationProvider: createFakeLocationProvider(),
    photoPicker: createFakePhotoPicker(),
    documentPicker: createFakeDocumentPicker(),
    pdfPrinter: createFakePdfPrinter(),
    fileSharer: createFakeFileSharer(),
    linkOpener: createFakeLinkOpener(),
    haptics: createFakeHaptics(),
    clock,
    locale: BRITISH_LOCALE,
    appVersion: '1.0.0',
    generateId: () => crypto.randomUUID(),
    loggedErrors,
    logError: (error) => loggedErrors.push(error),
    systemUi,
    hideSplashScreen() {
      systemUi.isSplashScreenVisible = false;
    },
    setSystemAppearance(appearance) {
      systemUi.appearance = appearance;
    },
    ...overrides,
  };
}
