import { execFileSync } from 'node:child_process';

import createAppConfig from '../app.config';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/core/theme/palette';

describe('build settings', () => {
  function createConfigWith(environment) {
    jest.replaceProperty(process, 'env', environment);
    return createAppConfig();
  }

  afterEach(() => jest.restoreAllMocks());

  it.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://'])(
    'fails a release build when EXPO_PUBLIC_API_URL is %p',
    (apiUrl) => {
      const environment = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };

      expect(() => createConfigWith(environment)).toThrow(
        'A release build needs EXPO_PUBLIC_API_URL',
      );
    },
  );

  it.each([
    { NODE_ENV: 'development' },
    { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  ])('accepts the environment %j', (environment) => {
    expect(createConfigWith(environment).name).toBe('Throwline');
  });

  it.each([
    ['key', true],
    ['', false],
    [undefined, false],
  ])('maps GOOGLE_MAPS_API_KEY %p to hasGoogleMapsKey %p', (apiKey, hasGoogleMapsKey) => {
    expect(createConfigWith({ GOOGLE_MAPS_API_KEY: apiKey }).extra).toEqual({ hasGoogleMapsKey });
  });

  it('applies BUILD_NUMBER to both platforms', () => {
    expect(createConfigWith({ BUILD_NUMBER: '42' })).toMatchObject({
      ios: { buildNumber: '42' },
      android: { versionCode: 42 },
    });
  });

  it('rejects a BUILD_NUMBER that is not a positive integer', () => {
    expect(() => createConfigWith({ BUILD_NUMBER: '1.2' })).toThrow('received "1.2"');
  });
});

describe('native projects', () => {
  let android;
  let ios;
  let routerOptions;

  beforeAll(() => {
    const cliArguments = [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ];
    const output = execFileSync(process.execPath, cliArguments, {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const config = JSON.parse(output);
    ({ android, ios } = config._internal.modResults);
    routerOptions = config.extra.router;
  });

  it('declares only the expected permissions in the Android app manifest', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables Android cloud backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('raises the AsyncStorage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  it.each([
    ['colors', LIGHT_PALETTE],
    ['colorsNight', DARK_PALETTE],
  ])('matches the theme in the Android resource %s', (resourceName, palette) => {
    const colorEntries = android[resourceName].resources.color.map((color) => [
      color.$.name,
      color._,
    ]);

    expect(Object.fromEntries(colorEntries)).toMatchObject({
      colorAccent: palette.primary,
      splashscreen_background: palette.page,
    });
  });

  it('declares only the expected iOS usage descriptions', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no _sitemap route', () => {
    expect(routerOptions.sitemap).toBe(false);
  });

  it('keeps the layout left to right', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('needs no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
