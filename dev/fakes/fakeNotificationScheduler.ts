import type { Clock } from '../../src/services/appServices';
import type {
  NotificationScheduler,
  NotificationTarget,
  PermissionStatus,
  ScheduledNotification,
} from '../../src/services/deviceServices';
import { createEventChannel } from './eventChannel';

// iOS keeps the soonest 64 pending notifications and drops the rest without an error.
const MAX_PENDING_NOTIFICATION_COUNT = 64;

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** The pending notifications, soonest first. */
  getScheduledNotifications: () => ScheduledNotification[];
  /** Simulates a change in the system settings. The initial status is `undetermined`. */
  setPermissionStatus: (status: PermissionStatus) => void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPermissionAnswer: (answer: 'granted' | 'denied') => void;
  simulateTap: (target: NotificationTarget) => void;
  /** The next subscriber receives `target` as the tap that launched the app. */
  setLaunchTap: (target: NotificationTarget) => void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const taps = createEventChannel<NotificationTarget>();
  let notifications: ScheduledNotification[] = [];
  let permissionStatus: PermissionStatus = 'undetermined';
  let permissionAnswer: PermissionStatus = 'granted';
  let launchTarget: NotificationTarget | null = null;

  function isPending({ triggerAt }: ScheduledNotification): boolean {
    return new Date(triggerAt) > clock.getCurrentTime();
  }

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = permissionAnswer;
      return permissionStatus;
    },
    listScheduledNotifications: async () => notifications.filter(isPending),
    async scheduleNotification(notification) {
      if (!isPending(notification)) {
        throw new Error(`triggerAt must be in the future; received ${notification.triggerAt}`);
      }
      notifications = [...notifications.filter(({ id }) => id !== notification.id), notification]
        .filter(isPending)
        .sort((a, b) => a.triggerAt.localeCompare(b.triggerAt))
        .slice(0, MAX_PENDING_NOTIFICATION_COUNT);
    },
    async cancelNotification(cancelledId) {
      notifications = notifications.filter(({ id }) => id !== cancelledId);
    },
    subscribeToTaps(listener) {
      if (launchTarget !== null) listener(launchTarget);
      launchTarget = null;
      return taps.subscribe(listener);
    },
    openExactAlarmSettings: null,

    getScheduledNotifications: () => notifications.filter(isPending),
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setPermissionAnswer(answer) {
      permissionAnswer = answer;
    },
    simulateTap: taps.emit,
    setLaunchTap(target) {
      launchTarget = target;
    },
  };
}
