import { router } from 'expo-router';
import { useEffect } from 'react';

import type { NotificationTarget } from '../../services/deviceServices';
import { useServices } from '../../services/servicesContext';

export function openReminderTarget(target: NotificationTarget): void {
  switch (target.screen) {
    case 'job':
      return router.navigate(`/jobs/${target.id}`);
    case 'gearItem':
      return router.navigate(`/gear/${target.id}`);
    case 'gearList':
      // From a screen above the tabs, `navigate` would push a second set of tabs.
      return router.canDismiss() ? router.dismissTo('/gear') : router.navigate('/gear');
  }
}

/** Opens the record of a tapped notification, including the tap that launched the app. */
export function useReminderTaps(canNavigate: boolean): void {
  const { notificationScheduler } = useServices();
  useEffect(() => {
    return canNavigate ? notificationScheduler.subscribeToTaps(openReminderTarget) : undefined;
  }, [notificationScheduler, canNavigate]);
}
