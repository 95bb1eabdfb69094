import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.throwline';

// Expo does not compile the TypeScript that this file imports, so these repeat src/core/theme.
const PAGE_COLORS = { light: '#F7F3E8', dark: '#16140F' };
const PRIMARY_COLORS = { light: '#1F3A2E', dark: '#7FA98A' };

/** Release builds block cleartext HTTP, so any other URL gives an app that cannot sign in. */
function assertReleaseApiUrl(apiUrl = ''): void {
  if (apiUrl.startsWith('https://') && URL.canParse(apiUrl)) return;
  throw new Error(
    `A release build needs EXPO_PUBLIC_API_URL set to the server's https:// URL; received "${apiUrl}". See docs/phone-builds.md.`,
  );
}

function parseBuildNumber(text = '1'): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`BUILD_NUMBER must be a positive integer; received "${text}".`);
}

export default function createAppConfig(): ExpoConfig {
  const { env } = process;
  // Expo sets NODE_ENV to `production` for an export, and for a Gradle or Xcode release bundle.
  if (env.NODE_ENV === 'production') assertReleaseApiUrl(env.EXPO_PUBLIC_API_URL);

  const buildNumber = parseBuildNumber(env.BUILD_NUMBER);
  const googleMapsApiKey = env.GOOGLE_MAPS_API_KEY;

  return {
    name: 'Throwline',
    slug: 'throwline',
    scheme: 'throwline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLORS.light,
    icon: './assets/images/icon.png',
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: buildNumber,
      // A restored backup would hold clients' details and a stale mutation queue, but no token.
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      adaptiveIcon: {
        foregroundImage: './assets/images/android-icon-foreground.png',
        monochromeImage: './assets/images/android-icon-monochrome.png',
        backgroundColor: PRIMARY_COLORS.light,
      },
    },
    plugins: [
      ['./plugins/withAndroidAccentColor', PRIMARY_COLORS],
      ['./plugins/withAsyncStorageLimit', { limitMb: 256 }],
      './plugins/withPrivacyManifest',
      './plugins/withoutPushEntitlement',
      './plugins/withoutUnusedPermissions',
      // By default, a release build opens a list of its routes at throwline://_sitemap.
      ['expo-router', { sitemap: false }],
      // The text is English, so the layout stays left to right on a phone set to Arabic or Hebrew.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Throwline uses the camera to take photos of your job sites and gear.',
          photosPermission:
            'Throwline adds the photo you choose to a job or to your gear register.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Throwline uses your location to pin a job site for your crew, and to show your coordinates in an emergency.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // Never requested, but expo-location links CoreMotion, and App Store Connect rejects a
          // binary that links it without a description: https://github.com/expo/expo/issues/49319
          motionUsagePermission: 'Throwline does not use your motion or fitness activity.',
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/images/notification-icon.png', color: PRIMARY_COLORS.light },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 176,
          backgroundColor: PAGE_COLORS.light,
          dark: {
            image: './assets/images/splash-icon-dark.png',
            backgroundColor: PAGE_COLORS.dark,
          },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
  };
}
