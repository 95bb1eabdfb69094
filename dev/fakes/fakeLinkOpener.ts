import type { LinkOpener } from '../../src/services/deviceServices';

export interface FakeLinkOpener extends LinkOpener {
  /** `openAppSettings` is recorded as `app-settings:`. */
  openedUrls: string[];
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openAppSettings() {
      openedUrls.push('app-settings:');
    },
  };
}
