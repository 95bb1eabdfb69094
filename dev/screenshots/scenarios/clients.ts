import { setPreviewOptions, triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const getClientPath: Scenario['path'] = (team) => `/clients/${team.clientIds.millHouse}`;

export const scenarios: Scenario[] = [
  { name: 'clients-list', account: 'owner', path: '/clients', isOffline: true },
  { name: 'clients-list-empty', account: 'emptyTeam', path: '/clients' },
  {
    name: 'clients-list-no-results',
    account: 'member',
    path: '/clients',
    prepare: (page) => page.getByLabel('Search clients').fill('sequoia'),
  },
  { name: 'clients-detail', account: 'owner', path: getClientPath },
  { name: 'clients-detail-long', account: 'longContent', path: getClientPath },
  {
    name: 'clients-detail-menu',
    account: 'owner',
    path: getClientPath,
    prepare: (page) => pressButtons(page, 'More actions'),
  },
  {
    name: 'clients-edit-invalid',
    account: 'owner',
    path: '/client-edit',
    async prepare(page) {
      await page.getByLabel('Email').fill('mill.house');
      await pressButtons(page, 'Save client');
    },
  },
  {
    name: 'clients-edit-discard',
    account: 'owner',
    path: '/client-edit',
    async prepare(page) {
      await page.getByLabel('Client name').fill('Corve Farm');
      await pressButtons(page, 'Close');
    },
  },
  {
    name: 'clients-edit-save-failure',
    account: 'owner',
    path: '/client-edit',
    async prepare(page) {
      await page.getByRole('textbox').first().fill('Teme Valley Nursery');
      await setPreviewOptions(page, { storageFailure: 'write' });
      await pressButtons(page, 'Save client');
    },
  },
  { name: 'clients-detail-member', account: 'member', path: getClientPath },
  {
    name: 'clients-detail-deleted',
    account: 'member',
    path: (team) => `/clients/${team.clientIds.withoutJobs}`,
    async prepare(page, team) {
      const id = team.clientIds.withoutJobs;
      await team.pushAs('owner', [{ type: 'deleteClient', payload: { id } }]);
      await triggerSync(page);
      await page.getByText('This client is gone').waitFor();
    },
  },
];
