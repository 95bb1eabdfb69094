import { getRelativeInstant } from '../../fixtures/relativeDates';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'schedule-owner', account: 'owner', path: '/schedule' },
  {
    name: 'schedule-member-us-locale',
    account: 'member',
    path: '/schedule',
    isOffline: true,
    previewOptions: {
      startTime: getRelativeInstant(2, '07:41'),
      locale: { languageTag: 'en-US', firstWeekdayIndex: 0, is24HourClock: false },
    },
    prepare: (page) => page.getByRole('radio', { name: 'Mine' }).click(),
  },
  {
    name: 'schedule-empty',
    account: 'emptyTeam',
    path: '/schedule',
    prepare: (page) =>
      page.getByRole('radio', { name: 'appointments', checked: false }).last().click(),
  },
  { name: 'schedule-long', account: 'longContent', path: '/schedule' },
];
