import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Appearance, AppState, Linking, Platform } from 'react-native';

import { appStateMonitor } from '../../../src/services/device/appStateMonitor';
import { readLocaleSettings } from '../../../src/services/device/localeSettings';
import { locationProvider } from '../../../src/services/device/locationProvider';
import { createNetworkMonitor } from '../../../src/services/device/networkMonitor';
import { createNotificationScheduler } from '../../../src/services/device/notificationScheduler';
import { setSystemAppearance } from '../../../src/services/device/systemAppearance';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-localization');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('../../../src/services/device/errorLog');

function emitEvent(addListenerMock, event) {
  addListenerMock.mock.lastCall.at(-1)(event);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('notificationScheduler', () => {
  const NOTIFICATION = {
    id: 'appointment-1',
    title: 'Oak reduction',
    body: 'Starts in 1 hour',
    triggerAt: '2099-03-01T08:00:00.000Z',
    target: { screen: 'job', id: 'job-1' },
  };
  const { id, title, body, ...data } = NOTIFICATION;
  const TAP_RESPONSE = {
    notification: { request: { identifier: id, content: { title, body, data } } },
  };

  it('shows a notification that fires in the foreground', async () => {
    createNotificationScheduler();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('reports %s for the permission %j', async (expectedStatus, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await createNotificationScheduler().getPermissionStatus()).toBe(expectedStatus);
  });

  it('creates a channel before the permission prompt, on Android only', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await createNotificationScheduler().requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
  });

  it('schedules a date trigger under the given id', async () => {
    await createNotificationScheduler().scheduleNotification(NOTIFICATION);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'appointment-1',
      trigger: { type: 'date', date: new Date(NOTIFICATION.triggerAt), channelId: 'reminders' },
    });
  });

  it('rejects a trigger in the past', async () => {
    const notification = { ...NOTIFICATION, triggerAt: '2020-01-01T00:00:00.000Z' };

    await expect(createNotificationScheduler().scheduleNotification(notification)).rejects.toThrow(
      'triggerAt must be in the future',
    );
  });

  it('lists a notification as it was scheduled, whatever trigger the system reports', async () => {
    const scheduler = createNotificationScheduler();
    await scheduler.scheduleNotification(NOTIFICATION);
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...request, trigger: { type: 'timeInterval', seconds: 60 } },
    ]);

    expect(await scheduler.listScheduledNotifications()).toEqual([NOTIFICATION]);
  });

  it('delivers a tap while the app is running', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(null);
    createNotificationScheduler().subscribeToTaps(listener);

    emitEvent(Notifications.addNotificationResponseReceivedListener, TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  it('delivers the tap that launched the app once', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const scheduler = createNotificationScheduler();

    scheduler.subscribeToTaps(listener);
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  it.each([
    [30, []],
    [31, Platform.select({ android: ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM'], ios: [] })],
  ])(
    'opens the exact alarm setting at version %i with the intents %j',
    async (version, expectedIntents) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

      await createNotificationScheduler().openExactAlarmSettings?.();

      expect(Linking.sendIntent.mock.calls.flat()).toEqual(expectedIntents);
    },
  );
});

describe('locationProvider', () => {
  beforeEach(() => Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

  it('returns only the latitude and longitude of the fix', async () => {
    const coordinates = { latitude: 51.5, longitude: -2.6 };
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { ...coordinates, altitude: 12 },
    });

    expect(await locationProvider.getCurrentLocation()).toEqual({ kind: 'located', coordinates });
  });

  it('returns denied without the foreground permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await locationProvider.getCurrentLocation()).toEqual({ kind: 'denied' });
  });

  it('returns unavailable when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await locationProvider.getCurrentLocation()).toEqual({ kind: 'unavailable' });
  });

  it('returns unavailable when there is no fix after 20 seconds', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const pendingResult = locationProvider.getCurrentLocation();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await pendingResult).toEqual({ kind: 'unavailable' });
  });
});

describe('networkMonitor', () => {
  it('disables the reachability probe', () => {
    createNetworkMonitor();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %p as %p', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createNetworkMonitor().subscribeToConnection(listener);

    emitEvent(NetInfo.addEventListener, { isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenLastCalledWith(expectedValue);
  });
});

describe('appStateMonitor', () => {
  it('reports leaving the foreground once when it takes two steps', () => {
    const listener = jest.fn();
    AppState.currentState = 'active';
    appStateMonitor.subscribeToForeground(listener);

    for (const state of ['inactive', 'background', 'active'])
      emitEvent(AppState.addEventListener, state);

    expect(listener.mock.calls.flat()).toEqual([false, true]);
  });
});

describe('readLocaleSettings', () => {
  it.each([
    [{ measurementSystem: 'uk' }, {}, { isMetric: true }],
    [{ measurementSystem: 'us' }, {}, { isMetric: false }],
    [{ decimalSeparator: ',' }, {}, { decimalSeparator: ',' }],
    [{}, { firstWeekday: 1 }, { firstWeekdayIndex: 0 }],
    [{}, { uses24hourClock: false }, { is24HourClock: false }],
  ])('maps locale %j and calendar %j to %j', (locale, calendar, expectedSettings) => {
    getLocales.mockReturnValue([locale]);
    getCalendars.mockReturnValue([calendar]);

    expect(readLocaleSettings()).toMatchObject(expectedSettings);
  });
});

describe('setSystemAppearance', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('maps %s to the colour scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    setSystemAppearance(appearance, '#16140F');

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});
