import { getRelativeInstant } from '../../fixtures/relativeDates';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'home-owner', account: 'owner', path: '/' },
  {
    name: 'home-member-on-site',
    account: 'member',
    path: '/',
    isOffline: true,
    previewOptions: { startTime: getRelativeInstant(2, '10:15') },
  },
  {
    name: 'home-no-appointments',
    account: 'owner',
    path: '/',
    previewOptions: { startTime: getRelativeInstant(8, '07:41') },
  },
  {
    name: 'home-evening-alerts-off',
    account: 'member',
    path: '/',
    previewOptions: { startTime: getRelativeInstant(0, '17:30'), notificationPermission: 'denied' },
  },
  { name: 'home-empty', account: 'emptyTeam', path: '/' },
  { name: 'home-long', account: 'longContent', path: '/' },
];
