import { expect, type Locator, type Page } from '@playwright/test';

import { getRelativeInstant } from '../../fixtures/relativeDates';
import {
  joinTeam,
  pushMutations,
  signUpTestLogin,
  type MutationInput,
} from '../../fixtures/seedClient';
import type { SampleTeam } from '../../fixtures/seedSampleTeam';
import { triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';
import { waitForStableScreen } from '../waitForStableScreen';

const RECORD_COUNT = 60;
const MEMBER_COUNT = 24;
const HAZARD_FIELDS = { category: 'tree_condition', likelihood: 2, severity: 3 } as const;

const getJobPath: Scenario['path'] = (team) => `/jobs/${team.jobIds.limePollard}`;
const getBriefingPath: Scenario['path'] = (team) =>
  `/briefing/${team.assessmentIds.signedWithReport}`;

async function addRecords(
  page: Page,
  team: SampleTeam,
  buildMutation: (id: string, number: number) => MutationInput,
): Promise<void> {
  const mutations = Array.from({ length: RECORD_COUNT }, (_, index) =>
    buildMutation(crypto.randomUUID(), index + 1),
  );
  await team.pushAs('owner', mutations);
  await triggerSync(page);
}

function addOverdueTasks(page: Page, team: SampleTeam): Promise<void> {
  const fields = { jobId: team.jobIds.limePollard, dueAt: getRelativeInstant(-1, '16:00') };
  return addRecords(page, team, (id, number) => ({
    type: 'saveTask',
    payload: { id, title: `Pollard lime ${number}`, ...fields },
  }));
}

function addHazardReports(page: Page, team: SampleTeam): Promise<void> {
  const fields = { jobId: team.jobIds.limePollard, ...HAZARD_FIELDS };
  return addRecords(page, team, (id, number) => ({
    type: 'reportHazard',
    payload: { id, description: `Cavity in lime ${number}`, ...fields },
  }));
}

async function addMembers(page: Page, { apiUrl, inviteCode }: SampleTeam): Promise<void> {
  for (let number = 1; number <= MEMBER_COUNT; number++) {
    const session = await signUpTestLogin(apiUrl, 'member', { hasUniqueEmails: true });
    await joinTeam(apiUrl, session, inviteCode);
    const payload = { displayName: `Climber ${number}` };
    await pushMutations(apiUrl, session, [{ type: 'saveMemberProfile', payload }]);
  }
  await triggerSync(page);
}

function scrollToShowAll(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: 'Show all' })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

/** A virtualised `row` is not in the page until the list has scrolled near it. */
async function scrollSheetToRow(page: Page, row: Locator): Promise<void> {
  await page.getByRole('dialog').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 8_000 });
}

export const scenarios: Scenario[] = [
  {
    name: 'long-list-home-sheet',
    account: 'owner',
    path: '/',
    async prepare(page, team) {
      await addOverdueTasks(page, team);
      await pressButtons(page, /^Show all \d+: Overdue tasks/);
    },
  },
  {
    name: 'long-list-task-added',
    account: 'owner',
    path: getJobPath,
    async prepare(page, team) {
      await addOverdueTasks(page, team);
      await pressButtons(page, 'Add task');
      await page.getByLabel('Task title').fill('Sweep the path');
      await pressButtons(page, 'Save task');
      await scrollToShowAll(page);
    },
  },
  {
    name: 'long-list-tasks-sheet-after-form',
    account: 'owner',
    path: getJobPath,
    async prepare(page, team) {
      const row = page.getByRole('dialog').getByRole('button', { name: 'Pollard lime 40' });
      await addOverdueTasks(page, team);
      await pressButtons(page, 'Show all');
      await scrollSheetToRow(page, row);
      await row.click();
      await pressButtons(page, 'Save task');
      await expect(row).toBeInViewport();
    },
  },
  {
    name: 'long-list-job-reports',
    account: 'member',
    path: getJobPath,
    async prepare(page, team) {
      await addHazardReports(page, team);
      await scrollToShowAll(page);
    },
  },
  {
    name: 'long-list-job-reports-sheet',
    account: 'member',
    path: getJobPath,
    async prepare(page, team) {
      await addHazardReports(page, team);
      await pressButtons(page, 'Show all');
    },
  },
  {
    name: 'long-list-briefing-reports',
    account: 'member',
    path: getBriefingPath,
    prepare: addHazardReports,
  },
  {
    name: 'long-list-attendance-sheet',
    account: 'owner',
    path: getBriefingPath,
    async prepare(page, team) {
      const fields = {
        assessmentId: team.assessmentIds.signedWithReport,
        signaturePath: 'M90 220L160 90L240 210L330 110L520 180',
        acknowledgedAt: getRelativeInstant(-1, '08:00'),
      };
      await addRecords(page, team, (id, number) => ({
        type: 'acknowledgeBriefing',
        payload: { id, name: `Marshal ${number}`, ...fields },
      }));
      await pressButtons(page, 'Show all');
    },
  },
  {
    name: 'long-list-invoice-lines',
    account: 'longContent',
    path: (team) => `/invoice-edit?id=${team.invoiceIds.withoutJob}`,
    prepare: scrollToShowAll,
  },
  {
    name: 'long-list-member-actions',
    account: 'owner',
    path: '/settings',
    async prepare(page, team) {
      await addMembers(page, team);
      await pressButtons(page, 'Show all');
      await page.getByRole('dialog').getByRole('button', { name: 'Climber 3' }).click();
    },
  },
  {
    name: 'long-list-signer-chips',
    account: 'owner',
    path: getBriefingPath,
    async prepare(page, team) {
      await addMembers(page, team);
      // The form keeps the members that the phone has when it opens.
      await waitForStableScreen(page);
      await pressButtons(page, 'Collect a signature');
      await scrollToShowAll(page);
    },
  },
  {
    name: 'long-list-crew-sheet',
    account: 'owner',
    path: (team) => `/appointment-edit?jobId=${team.jobIds.limePollard}`,
    async prepare(page, team) {
      await addMembers(page, team);
      await pressButtons(page, 'Show all');
      await page.getByRole('dialog').getByRole('checkbox', { name: 'Climber 3' }).click();
    },
  },
];
