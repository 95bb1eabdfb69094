import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { version } from '../../../package.json';
import { createHttpTransport } from '../../../src/services/api/httpTransport';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.config').default() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('../../../src/bootstrap/AppRoot', () => ({ AppRoot: 'AppRoot' }));
jest.mock('../../../src/services/api/httpTransport');
// In development this module connects to Metro.
jest.mock('@expo/metro-runtime', () => ({}));

let services;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  // Hermes has no `crypto` global.
  delete globalThis.crypto;
  SplashScreen.preventAutoHideAsync.mockResolvedValue(true);

  require('../../../index');

  const [renderRoot] = registerRootComponent.mock.lastCall;
  services = renderRoot().props.services;
});

it('installs crypto.randomUUID from expo-crypto', () => {
  expect(globalThis.crypto.randomUUID).toBe(randomUUID);
});

it('sends requests to EXPO_PUBLIC_API_URL', () => {
  expect(createHttpTransport).toHaveBeenCalledWith('https://api.example.com');
});

it('reports the version in package.json', () => {
  expect(services.appVersion).toBe(version);
});

it('keeps the splash screen visible at launch', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

it('hides the splash screen in hideSplashScreen', () => {
  services.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
