import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'start-up-storage-failure',
    account: 'owner',
    path: '/',
    previewOptions: { storageFailure: 'read' },
  },
  {
    name: 'start-up-offline-before-first-sync',
    account: 'owner',
    path: '/',
    previewOptions: { isOffline: true },
  },
];
