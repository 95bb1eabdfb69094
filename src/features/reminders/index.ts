export { AlertsOffNotice } from './AlertsOffNotice';
export { AlertStatusSection } from './AlertStatusSection';
export { ReminderField } from './ReminderField';
export { openReminderTarget, useReminderTaps } from './reminderNavigation';
export { ReminderScheduler } from './ReminderScheduler';
export { useReminders } from './reminderStore';
