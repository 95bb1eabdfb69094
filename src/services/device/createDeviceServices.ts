import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import * as v from 'valibot';

import { createApiClient } from '../api/apiClient';
import { createHttpTransport } from '../api/httpTransport';
import type { AppServices } from '../appServices';
import { appStateMonitor } from './appStateMonitor';
import { documentPicker } from './documentPicker';
import { logError } from './errorLog';
import { fileSharer } from './fileSharer';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { keyValueStorage } from './keyValueStorage';
import { readLocaleSettings } from './localeSettings';
import { locationProvider } from './locationProvider';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationScheduler } from './notificationScheduler';
import { createPdfPrinter } from './pdfPrinter';
import { photoPicker } from './photoPicker';
import { setSystemAppearance } from './systemAppearance';
import { tokenStorage } from './tokenStorage';
import { selectNativeViews } from './views/selectNativeViews';

/** The part of app.config.ts that is read at run time. */
const appConfigSchema = v.object({
  version: v.string(),
  extra: v.object({ hasGoogleMapsKey: v.boolean() }),
});

export function createDeviceServices({ apiUrl }: { apiUrl: string }): AppServices {
  const { version, extra } = v.parse(appConfigSchema, Constants.expoConfig);

  return {
    apiClient: createApiClient(createHttpTransport(apiUrl)),
    keyValueStorage,
    tokenStorage,
    fileStorage,
    networkMonitor: createNetworkMonitor(),
    appStateMonitor,
    notificationScheduler: createNotificationScheduler(),
    locationProvider,
    photoPicker,
    documentPicker,
    pdfPrinter: createPdfPrinter(),
    fileSharer,
    linkOpener: {
      openUrl: (url) => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    haptics,
    nativeViews: selectNativeViews(extra),
    clock: { getCurrentTime: () => new Date() },
    locale: readLocaleSettings(),
    appVersion: version,
    generateId: randomUUID,
    logError,
    hideSplashScreen: SplashScreen.hide,
    setSystemAppearance,
  };
}
