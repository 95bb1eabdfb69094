import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import type { NotificationScheduler, ScheduledNotification } from '../deviceServices';

const CHANNEL_ID = 'reminders';

// Android 12 introduced the "Alarms & reminders" setting.
const MIN_EXACT_ALARM_API_LEVEL = 31;

// `triggerAt` is stored in the payload because iOS reports a date trigger as a relative interval.
const payloadSchema = v.object({
  triggerAt: v.string(),
  target: v.variant('screen', [
    v.object({ screen: v.literal('job'), id: v.string() }),
    v.object({ screen: v.literal('gearItem'), id: v.string() }),
    v.object({ screen: v.literal('gearList') }),
  ]),
});

function parseRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): ScheduledNotification | null {
  const payload = v.safeParse(payloadSchema, content.data);
  if (!payload.success) return null;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    ...payload.output,
  };
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Appointments, tasks and gear inspections',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermissionStatus() {
      // `status` is not used: Android 13 and later report `denied` before the first prompt.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseRequest(request) ?? []);
    },
    async scheduleNotification({ id, title, body, triggerAt, target }) {
      const date = new Date(triggerAt);
      // iOS rejects a past date, but Android accepts it.
      if (date.getTime() <= Date.now()) {
        throw new Error(`triggerAt must be in the future; received ${triggerAt}`);
      }
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { triggerAt, target } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive the same tap.
        Notifications.clearLastNotificationResponse();
        const notification = parseRequest(response.notification.request);
        if (notification !== null) listener(notification.target);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}
