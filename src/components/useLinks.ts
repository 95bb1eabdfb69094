import { useServices } from '../services/servicesContext';
import { showErrorToast } from './overlays/toast';

interface Links {
  callNumber: (phoneNumber: string) => void;
  writeEmail: (address: string) => void;
  openWebPage: (url: string) => void;
  openAppSettings: () => void;
}

/** Drops the "(0)" of "+44 (0)1584 …" and anything after the number, such as "ext. 2". */
function toTelephoneUrl(phoneNumber: string): string {
  const [numberText = ''] = /\+?[\d(][\d\s().-]*/.exec(phoneNumber) ?? [];
  const diallableText = numberText.startsWith('+') ? numberText.replace('(0)', '') : numberText;
  return `tel:${diallableText.replace(/[^\d+]/g, '')}`;
}

/** Opens URLs in other apps, and shows an error toast when no app handles one. */
export function useLinks(): Links {
  const { linkOpener } = useServices();

  function reportFailure(openRequest: Promise<void>, message: string): void {
    openRequest.catch(() => showErrorToast(message));
  }

  return {
    callNumber: (phoneNumber) =>
      reportFailure(
        linkOpener.openUrl(toTelephoneUrl(phoneNumber)),
        `Couldn’t start the call. Dial ${phoneNumber} yourself.`,
      ),
    writeEmail: (address) =>
      reportFailure(
        linkOpener.openUrl(`mailto:${encodeURIComponent(address).replace('%40', '@')}`),
        'There’s no email app set up on this phone.',
      ),
    openWebPage: (url) => reportFailure(linkOpener.openUrl(url), 'Couldn’t open that page.'),
    openAppSettings: () =>
      reportFailure(linkOpener.openAppSettings(), 'Open Settings and look for Throwline.'),
  };
}
