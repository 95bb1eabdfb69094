import { getRelativeDate } from '../../fixtures/relativeDates';
import type { JobIds } from '../../fixtures/sampleRecords/jobs';
import { triggerSync } from '../../preview/automation/previewControls';
import type { Scenario } from '../scenario';

function createJobPath(jobName: keyof JobIds, prefix = '/jobs/'): Scenario['path'] {
  return (team) => `${prefix}${team.jobIds[jobName]}`;
}

function pressButtons(...names: (string | RegExp)[]): Scenario['prepare'] {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).click();
  };
}

const listScenarios: Scenario[] = [
  { name: 'jobs-list', account: 'owner', path: '/jobs' },
  { name: 'jobs-list-member', account: 'member', path: '/jobs', isOffline: true },
  { name: 'jobs-list-empty', account: 'emptyTeam', path: '/jobs' },
  { name: 'jobs-list-long', account: 'longContent', path: '/jobs' },
  { name: 'jobs-list-export', account: 'owner', path: '/jobs', prepare: pressButtons('Export') },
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
    prepare: pressButtons('Start work'),
  },
  {
    name: 'jobs-status-sheet',
    account: 'owner',
    path: createJobPath('fellPoplars'),
    prepare: pressButtons('Change status'),
  },
  {
    name: 'jobs-site-pin',
    account: 'owner',
    path: createJobPath('crownReduction'),
    prepare: pressButtons('Site pin'),
  },
  {
    name: 'jobs-delete',
    account: 'owner',
    path: createJobPath('limePollard'),
    prepare: pressButtons('More actions', 'Delete job'),
  },
];

const formScenarios: Scenario[] = [
  { name: 'jobs-edit', account: 'owner', path: createJobPath('crownReduction', '/job-edit?id=') },
  {
    name: 'jobs-edit-invalid',
    account: 'owner',
    path: '/job-edit',
    prepare: pressButtons('Save job'),
  },
  ...(['denied', 'unavailable'] as const).map((locationFailure): Scenario => ({
    name: `jobs-edit-location-${locationFailure}`,
    account: 'owner',
    path: '/job-edit',
    previewOptions: { locationFailure },
    prepare: pressButtons('Use my location', 'Continue'),
  })),
  {
    name: 'jobs-quote',
    account: 'owner',
    path: createJobPath('stormDamagedAsh', '/job-quote?jobId='),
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
    prepare: pressButtons(/^Job:/),
  },
  {
    name: 'jobs-appointment-consent',
    account: 'owner',
    path: createJobPath('protectedBeech', '/appointment-edit?jobId='),
    prepare: pressButtons('Save appointment'),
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
