import type { LinkOpener } from '../../src/services/deviceServices';

export interface FakeLinkOpener extends LinkOpener {
  /** `openAppSettings` is recorded as `app-settings:`. */
  openedUrls: string[];
  /** Makes `openUrl` reject URLs with these schemes, such as `tel`. */
  setUnsupportedSchemes: (schemes: string[]) => void;
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const openedUrls: string[] = [];
  let unsupportedSchemes: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      if (unsupportedSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`No app handles url "${url}"`);
      }
      openedUrls.push(url);
    },
    async openAppSettings() {
      openedUrls.push('app-settings:');
    },
    setUnsupportedSchemes(schemes) {
      unsupportedSchemes = schemes;
    },
  };
}
