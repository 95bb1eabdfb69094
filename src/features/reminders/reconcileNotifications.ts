import type { AppServices } from '../../services/appServices';
import type { ScheduledNotification } from '../../services/deviceServices';

function getContentKey({ id, title, body, triggerAt, target }: ScheduledNotification): string {
  return JSON.stringify([id, title, body, triggerAt, target.screen, 'id' in target && target.id]);
}

/** Makes the system's pending notifications equal `expectedNotifications`. */
export async function reconcileNotifications(
  { notificationScheduler, logError }: Pick<AppServices, 'notificationScheduler' | 'logError'>,
  expectedNotifications: readonly ScheduledNotification[],
  isFullReschedule: boolean,
): Promise<void> {
  const pendingNotifications = await notificationScheduler.listScheduledNotifications();
  const pendingKeys = new Set(pendingNotifications.map(getContentKey));
  const expectedIds = new Set(expectedNotifications.map(({ id }) => id));

  // Cancelling comes first to stay within the system's limit. One failure does not stop the rest.
  for (const { id } of pendingNotifications) {
    if (!expectedIds.has(id)) await notificationScheduler.cancelNotification(id).catch(logError);
  }
  for (const notification of expectedNotifications) {
    if (isFullReschedule || !pendingKeys.has(getContentKey(notification))) {
      await notificationScheduler.scheduleNotification(notification).catch(logError);
    }
  }
}
