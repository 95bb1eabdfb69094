import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'emergency',
    account: 'member',
    path: (team) => `/emergency/${team.jobIds.limePollard}`,
    isOffline: true,
  },
  {
    name: 'emergency-without-assessment',
    account: 'owner',
    path: (team) => `/emergency/${team.jobIds.stumpGrinding}`,
  },
  {
    name: 'emergency-device-location',
    account: 'member',
    path: (team) => `/emergency/${team.jobIds.stumpGrinding}`,
    prepare: (page) => pressButtons(page, 'Show my location'),
  },
  {
    name: 'emergency-location-denied',
    account: 'member',
    path: (team) => `/emergency/${team.jobIds.stumpGrinding}`,
    previewOptions: { locationFailure: 'denied' },
    prepare: (page) => pressButtons(page, 'Show my location'),
  },
  {
    name: 'emergency-long',
    account: 'longContent',
    path: (team) => `/emergency/${team.jobIds.crownReduction}`,
  },
];
