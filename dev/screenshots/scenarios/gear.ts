import type { Page } from '@playwright/test';

import type { GearIds } from '../../fixtures/sampleRecords/gearItems';
import { triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

function getGearPath(name: keyof GearIds, prefix = '/gear/'): Scenario['path'] {
  return (team) => prefix + team.gearIds[name];
}

function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

function startBatch(page: Page, scopeName: string): Promise<void> {
  return pressButtons(page, scopeName, 'Start inspection');
}

const listScenario = { account: 'owner', path: '/gear' } as const;
const batchScenario = { account: 'owner', path: '/batch-inspection' } as const;

export const scenarios: Scenario[] = [
  { ...listScenario, name: 'gear-list' },
  { ...listScenario, name: 'gear-list-empty', account: 'emptyTeam' },
  {
    ...listScenario,
    name: 'gear-list-long',
    account: 'longContent',
    prepare: (page) => page.getByLabel('Search name or serial').fill('lin'),
  },
  {
    ...listScenario,
    name: 'gear-list-mine',
    account: 'member',
    isOffline: true,
    prepare: (page) => pressButtons(page, 'Kit: All gear', 'Mine'),
  },
  {
    ...listScenario,
    name: 'gear-list-no-results',
    prepare: (page) => page.getByLabel('Search name or serial').fill('winch'),
  },
  {
    ...listScenario,
    name: 'gear-list-other-status',
    path: '/gear?status=quarantined',
    prepare: (page) => page.getByLabel('Search name or serial').fill('helmet'),
  },
  {
    ...listScenario,
    name: 'gear-list-export',
    prepare: (page) => pressButtons(page, 'Export or import'),
  },
  {
    ...listScenario,
    name: 'gear-list-service-due',
    prepare: (page) => chooseOption(page, 'Service due'),
  },
  { name: 'gear-detail', account: 'owner', path: getGearPath('dueSoon') },
  { name: 'gear-detail-long', account: 'longContent', path: getGearPath('dueSoon') },
  { name: 'gear-detail-quarantined', account: 'member', path: getGearPath('quarantined') },
  { name: 'gear-detail-retired', account: 'owner', path: getGearPath('retired') },
  { name: 'gear-detail-service', account: 'member', path: getGearPath('serviceOverdue') },
  {
    name: 'gear-detail-menu',
    account: 'owner',
    path: getGearPath('neverInspected'),
    prepare: (page) => pressButtons(page, 'More actions'),
  },
  {
    name: 'gear-detail-unsent-photo',
    account: 'owner',
    path: getGearPath('retiringSoon'),
    isOffline: true,
    async prepare(page) {
      await pressButtons(page, 'More actions', 'Edit gear', 'Add photo', 'Take');
      await page.getByRole('button', { name: 'Remove photo' }).waitFor();
      await pressButtons(page, 'Save gear');
    },
  },
  {
    name: 'gear-detail-deleted',
    account: 'member',
    path: getGearPath('neverInspected'),
    async prepare(page, team) {
      const payload = { id: team.gearIds.neverInspected };
      await team.pushAs('owner', [{ type: 'deleteGearItem', payload }]);
      await triggerSync(page);
    },
  },
  {
    name: 'gear-edit-invalid',
    account: 'owner',
    path: '/gear-edit',
    prepare: (page) => pressButtons(page, 'Save gear'),
  },
  {
    name: 'gear-edit-repeated-serial',
    account: 'owner',
    path: getGearPath('released', '/gear-edit?templateId='),
    prepare: (page) => page.getByLabel('Serial number').fill('c 1188'),
  },
  {
    name: 'gear-edit-photo-denied',
    account: 'owner',
    path: getGearPath('dueSoon', '/gear-edit?id='),
    previewOptions: { isPhotoPermissionDenied: true },
    async prepare(page) {
      await pressButtons(page, 'Add photo', 'Take');
      await page
        .getByText('Camera access is off')
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'gear-edit-service',
    account: 'member',
    path: getGearPath('serviced'),
    prepare: (page) => pressButtons(page, 'Log a service'),
  },
  {
    name: 'gear-inspection-release',
    account: 'member',
    path: getGearPath('quarantined', '/inspection-edit?gearId='),
    prepare: (page) => chooseOption(page, 'Pass'),
  },
  {
    name: 'gear-inspection-invalid',
    account: 'owner',
    path: getGearPath('ok', '/inspection-edit?gearId='),
    async prepare(page) {
      await chooseOption(page, 'Fail');
      await chooseOption(page, 'Outside examiner');
      await pressButtons(page, 'Save inspection');
    },
  },
  { ...batchScenario, name: 'gear-batch-setup' },
  {
    ...batchScenario,
    name: 'gear-batch-selection',
    async prepare(page) {
      await pressButtons(page, 'Choose items');
      await page.getByRole('checkbox', { name: 'Access line' }).click();
    },
  },
  {
    ...batchScenario,
    name: 'gear-batch-details',
    prepare: (page) => pressButtons(page, 'Everything due'),
  },
  {
    ...batchScenario,
    name: 'gear-batch-checklist',
    isOffline: true,
    async prepare(page) {
      await startBatch(page, 'Everything due');
      await chooseOption(page, 'Pass: Ground helmet');
      await chooseOption(page, 'Monitor: Climbing line');
      await page.getByLabel('What did you find?').fill('Glazing has not spread');
      await pressButtons(page, 'Save note');
      await chooseOption(page, 'Fail: Spare harness');
      await page.getByLabel('What did you find?').fill('Bridge worn');
      await pressButtons(page, 'Fail and quarantine');
    },
  },
  {
    ...batchScenario,
    name: 'gear-batch-register',
    async prepare(page) {
      await startBatch(page, 'All gear');
      await chooseOption(page, 'Pass: Rigging line');
      await pressButtons(page, 'Pass and release');
    },
  },
  {
    ...batchScenario,
    name: 'gear-batch-release',
    async prepare(page) {
      await startBatch(page, 'Rigging kit');
      await chooseOption(page, 'Pass: Rigging line');
    },
  },
  {
    ...listScenario,
    name: 'gear-batch-unfinished',
    async prepare(page) {
      await pressButtons(page, 'Inspect gear', 'Batch inspection');
      await startBatch(page, 'Rescue kit');
      await chooseOption(page, 'Pass: Rescue line');
      await pressButtons(page, 'Close');
    },
  },
  {
    name: 'gear-pre-use',
    account: 'member',
    path: '/pre-use-check',
    prepare: (page) => chooseOption(page, 'Pass: Lanyard'),
  },
  {
    name: 'gear-pre-use-fail',
    account: 'member',
    path: '/pre-use-check',
    prepare: (page) => chooseOption(page, 'Fail: Lanyard'),
  },
  { name: 'gear-pre-use-no-kit', account: 'crewLeader', path: '/pre-use-check' },
];
