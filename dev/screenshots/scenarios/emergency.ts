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
    name: 'emergency-long',
    account: 'longContent',
    path: (team) => `/emergency/${team.jobIds.crownReduction}`,
  },
];
