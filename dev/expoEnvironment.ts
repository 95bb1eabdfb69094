/** Lets the Expo CLI start without internet access or a browser. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

/** Also hides the QR code and skips the download of React Native DevTools. */
export const HEADLESS_EXPO_ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };
