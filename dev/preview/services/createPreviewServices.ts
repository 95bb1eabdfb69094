import type { AppServices } from '../../../src/services/appServices';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { createFakeClock } from '../../fakes/fakeClock';
import { getPreviewOptions, type PreviewOptions } from '../previewOptions';
import { browserDocumentPicker, browserFileSharer, browserPdfPrinter } from './browserFiles';
import { browserPhotoPicker } from './browserPhotoPicker';
import {
  createBrowserKeyValueStorage,
  createBrowserTokenStorage,
  openBrowserPhotoDirectory,
} from './browserStorage';

function applyInitialState(fakes: FakeServices, options: PreviewOptions): void {
  const { isOffline, notificationPermission = 'undetermined', locationFailure } = options;
  fakes.networkMonitor.setConnected(navigator.onLine && !isOffline);
  fakes.notificationScheduler.setPermissionStatus(notificationPermission);
  if (locationFailure) fakes.locationProvider.setNextResult({ kind: locationFailure });
}

function forwardBrowserEvents({ networkMonitor, appStateMonitor }: FakeServices): void {
  window.addEventListener('online', () => networkMonitor.setConnected(true));
  window.addEventListener('offline', () => networkMonitor.setConnected(false));
  document.addEventListener('visibilitychange', () =>
    appStateMonitor.setForeground(!document.hidden),
  );
}

export function createPreviewServices(): AppServices {
  const options = getPreviewOptions();
  const fakes = createFakeServices({
    apiUrl: options.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? '/api',
    clock: createFakeClock(options.startTime),
  });
  applyInitialState(fakes, options);
  forwardBrowserEvents(fakes);

  return {
    ...fakes,
    keyValueStorage: createBrowserKeyValueStorage(),
    tokenStorage: createBrowserTokenStorage(),
    fileStorage: { ...fakes.fileStorage, openPhotoDirectory: openBrowserPhotoDirectory },
    photoPicker: browserPhotoPicker,
    documentPicker: browserDocumentPicker,
    pdfPrinter: browserPdfPrinter,
    fileSharer: browserFileSharer,
    linkOpener: {
      ...fakes.linkOpener,
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    locale: { ...fakes.locale, ...options.locale },
    logError: (error) => console.error(error),
  };
}
