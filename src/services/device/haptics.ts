import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../deviceServices';
import { logError } from './errorLog';

export const haptics: Haptics = {
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
  },
  playWarning() {
    notificationAsync(NotificationFeedbackType.Warning).catch(logError);
  },
  playSelection() {
    selectionAsync().catch(logError);
  },
};
