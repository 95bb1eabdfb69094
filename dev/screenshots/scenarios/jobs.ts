import { getRelativeDate } from '../../fixtures/relativeDates';
import type { JobIds } from '../../fixtures/sampleRecords/jobs';
import { triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

function createJobPath(jobName: keyof JobIds, prefix = '/jobs/'): Scenario['path'] {
  return (team) => `${prefix}${team.jobIds[jobName]}`;
}

const listScenarios: Scenario[] = [
  { name: 'jobs-list', account: 'owner', path: '/jobs' },
  { name: 'jobs-list-member', account: 'member', path: '/jobs', isOffline: true },
  { name: 'jobs-list-empty', account: 'emptyTeam', path: '/jobs' },
  { name: 'jobs-list-long', account: 'longContent', path: '/jobs' },
  {
    name: 'jobs-list-export',
    account: 'owner',
    path: '/jobs',
    prepare: (page) => pressButtons(page, 'Export'),
  },
  {
    name: 'jobs-list-no-results',
    account: 'owner',
    path: '/jobs',
    prepare: (page) => page.getByLabel('Search client').fill('sequoia'),
  },
  {
    name: 'jobs-list-other-status',
    account: 'owner',
    path: '/jobs',
    prepare: (page) => page.getByLabel('Search client').fill('willow'),
  },
];

const detailScenarios: Scenario[] = [
  { name: 'jobs-detail', account: 'owner', path: createJobPath('crownReduction') },
  { name: 'jobs-detail-enquiry', account: 'owner', path: createJobPath('stumpGrinding') },
  { name: 'jobs-detail-protected', account: 'owner', path: createJobPath('protectedBeech') },
  { name: 'jobs-detail-cancelled', account: 'owner', path: createJobPath('cancelledConifer') },
  {
    name: 'jobs-detail-completed',
    account: 'owner',
    path: createJobPath('willowDismantle'),
    async prepare(page, team) {
      const id = team.invoiceIds.willowDismantle;
      await team.pushAs('owner', [{ type: 'deleteInvoice', payload: { id } }]);
      await triggerSync(page);
      await page.getByRole('heading', { name: 'Invoices' }).waitFor({ state: 'detached' });
    },
  },
  { name: 'jobs-detail-long', account: 'longContent', path: createJobPath('crownReduction') },
  {
    name: 'jobs-detail-member',
    account: 'member',
    path: createJobPath('limePollard'),
    isOffline: true,
    prepare: (page) => page.getByRole('checkbox', { name: 'Book traffic lights' }).last().click(),
  },
  {
    name: 'jobs-detail-deleted',
    account: 'member',
    path: createJobPath('fellPoplars'),
    async prepare(page, team) {
      await team.pushAs('owner', [{ type: 'deleteJob', payload: { id: team.jobIds.fellPoplars } }]);
      await triggerSync(page);
    },
  },
  {
    name: 'jobs-start-work-prompt',
    account: 'owner',
    path: createJobPath('crownReduction'),
    prepare: (page) => pressButtons(page, /^Start work$/),
  },
  {
    name: 'jobs-status-sheet',
    account: 'owner',
    path: createJobPath('fellPoplars'),
    prepare: (page) => pressButtons(page, 'Change status'),
  },
  {
    name: 'jobs-site-pin',
    account: 'owner',
    path: createJobPath('crownReduction'),
    prepare: (page) => pressButtons(page, 'Site pin'),
  },
  {
    name: 'jobs-delete',
    account: 'owner',
    path: createJobPath('limePollard'),
    prepare: (page) => pressButtons(page, 'More actions', 'Delete job'),
  },
];

const formScenarios: Scenario[] = [
  { name: 'jobs-edit', account: 'owner', path: createJobPath('crownReduction', '/job-edit?id=') },
  {
    name: 'jobs-edit-invalid',
    account: 'owner',
    path: '/job-edit',
    prepare: (page) => pressButtons(page, 'Save job'),
  },
  {
    name: 'jobs-edit-new-client',
    account: 'emptyTeam',
    path: '/job-edit',
    prepare: (page) => pressButtons(page, /^Client:/),
  },
  {
    name: 'jobs-task-job-deleted',
    account: 'owner',
    path: createJobPath('fellPoplars'),
    async prepare(page, team) {
      await pressButtons(page, 'Add task');
      await page.getByLabel('Task title').fill('Collect the key');
      await team.pushAs('owner', [{ type: 'deleteJob', payload: { id: team.jobIds.fellPoplars } }]);
      await triggerSync(page);
      await page.getByText('Change status').waitFor({ state: 'detached' });
      await pressButtons(page, 'Save task');
      await page.getByText('This job is gone').waitFor();
    },
  },
  ...(['denied', 'unavailable'] as const).map((locationFailure): Scenario => ({
    name: `jobs-edit-location-${locationFailure}`,
    account: 'owner',
    path: '/job-edit',
    previewOptions: { locationFailure },
    prepare: (page) => pressButtons(page, 'Use my location', 'Continue'),
  })),
  {
    name: 'jobs-quote',
    account: 'owner',
    path: createJobPath('stormDamagedAsh', '/job-quote?jobId='),
  },
  {
    name: 'jobs-appointment-call-out',
    account: 'owner',
    path: createJobPath('stumpGrinding'),
    async prepare(page) {
      await pressButtons(page, 'Add appointment');
      await page.getByRole('radio', { name: 'Work' }).click();
      await pressButtons(page, 'Save appointment');
      await page.getByRole('button', { name: 'Start work' }).waitFor();
    },
  },
  {
    name: 'jobs-appointment-conflict',
    account: 'owner',
    path: createJobPath('fellPoplars', '/appointment-edit?jobId='),
    prepare: (page) => page.getByRole('checkbox', { name: 'Tom Reed', exact: true }).click(),
  },
  {
    name: 'jobs-appointment-job-picker',
    account: 'owner',
    path: `/appointment-edit?date=${getRelativeDate(4)}`,
    prepare: (page) => pressButtons(page, /^Job:/),
  },
  {
    name: 'jobs-appointment-consent',
    account: 'owner',
    path: createJobPath('protectedBeech', '/appointment-edit?jobId='),
    prepare: (page) => pressButtons(page, 'Save appointment'),
  },
  {
    name: 'jobs-task-edit',
    account: 'owner',
    path: (team) => `/task-edit?id=${team.taskIds.withReminder}`,
    previewOptions: { notificationPermission: 'denied' },
  },
  {
    name: 'jobs-tree-protection',
    account: 'owner',
    path: createJobPath('limePollard', '/tree-protection?jobId='),
  },
];

export const scenarios: Scenario[] = [...listScenarios, ...detailScenarios, ...formScenarios];
