import type { LocaleSettings } from '../../src/core/locale';
import type { IsoInstant } from '../../src/domain/dates';
import type { PermissionStatus } from '../../src/services/deviceServices';

export interface PreviewOptions {
  apiUrl?: string;
  /** The device's time when the page loads. The clock advances from it. */
  startTime?: IsoInstant;
  locale?: Partial<LocaleSettings>;
  /** Starts disconnected from the API although the page itself loads. */
  isOffline?: boolean;
  notificationPermission?: PermissionStatus;
  locationFailure?: 'denied' | 'unavailable';
  /** Read at each use, so it can change while the app runs. */
  isPhotoPermissionDenied?: boolean;
  /** Read at each use, so it can change while the app runs. */
  storageFailure?: 'read' | 'write' | null;
}

declare global {
  var previewOptions: PreviewOptions | undefined;
}

/** Returns the options that Playwright set in an init script. */
export function getPreviewOptions(): PreviewOptions {
  return globalThis.previewOptions ?? {};
}
