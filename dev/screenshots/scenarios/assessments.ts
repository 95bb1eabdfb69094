import type { Page } from '@playwright/test';

import { triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const getBlockedPath: Scenario['path'] = (team) =>
  `/assessments/${team.assessmentIds.blockedDraft}`;
const getSignedPath: Scenario['path'] = (team) =>
  `/assessments/${team.assessmentIds.signedWithReport}`;
const getUnassessedJobPath: Scenario['path'] = (team) => `/jobs/${team.jobIds.hedgeReduction}`;

async function rateChainsawHazard(page: Page): Promise<void> {
  await pressButtons(page, /^Equipment/, /^Chainsaw$/);
  await page.getByRole('radio', { name: 'Likelihood 4' }).click();
  await page.getByRole('radio', { name: 'Severity 4' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'assessments-draft', account: 'owner', path: getBlockedPath },
  { name: 'assessments-draft-long', account: 'longContent', path: getBlockedPath },
  {
    name: 'assessments-draft-member-offline',
    account: 'member',
    path: getBlockedPath,
    isOffline: true,
    prepare: (page) => page.getByRole('checkbox', { name: 'Cold' }).click(),
  },
  {
    name: 'assessments-empty',
    account: 'owner',
    path: getUnassessedJobPath,
    prepare: (page) => pressButtons(page, 'Start risk assessment'),
  },
  {
    name: 'assessments-suggestion',
    account: 'owner',
    path: getUnassessedJobPath,
    async prepare(page) {
      await pressButtons(page, 'Start risk assessment');
      await page.getByRole('button', { name: 'Use these details' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'assessments-group',
    account: 'owner',
    path: getBlockedPath,
    prepare: (page) => pressButtons(page, 'Overhead power lines'),
  },
  {
    name: 'assessments-group-empty',
    account: 'owner',
    path: getBlockedPath,
    prepare: (page) => pressButtons(page, /^Wildlife/),
  },
  {
    name: 'assessments-group-after-guidance',
    account: 'member',
    path: getBlockedPath,
    async prepare(page) {
      await pressButtons(page, /^Equipment/, /^Chainsaw basics/);
      await page.getByRole('heading', { name: 'Chainsaw basics' }).waitFor();
      await pressButtons(page, /^Back$/);
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'assessments-hazard',
    account: 'owner',
    path: getBlockedPath,
    prepare: rateChainsawHazard,
  },
  {
    name: 'assessments-hazard-signed-elsewhere',
    account: 'member',
    path: (team) => `/assessments/${team.assessmentIds.signableDraft}`,
    async prepare(page, team) {
      await rateChainsawHazard(page);
      const payload = {
        id: team.assessmentIds.signableDraft,
        signedAt: new Date().toISOString(),
        hazards: [],
      };
      await team.pushAs('owner', [{ type: 'signAssessment', payload }]);
      await triggerSync(page);
      await page.getByRole('button', { name: 'Report hazard' }).waitFor();
    },
  },
  {
    name: 'assessments-sign-off-rejected',
    account: 'owner',
    path: getBlockedPath,
    prepare: (page) => pressButtons(page, 'Sign off'),
  },
  {
    name: 'assessments-sign-off-summary',
    account: 'crewLeader',
    path: getUnassessedJobPath,
    prepare: (page) =>
      pressButtons(page, 'Start risk assessment', 'None here: Weather', /^Sign off$/),
  },
  { name: 'assessments-signed', account: 'owner', path: getSignedPath },
  {
    name: 'assessments-superseded',
    account: 'member',
    path: (team) => `/assessments/${team.assessmentIds.firstRevision}`,
  },
  {
    name: 'assessments-revised',
    account: 'owner',
    path: getSignedPath,
    prepare: (page) => pressButtons(page, 'Revise', 'Start revision'),
  },
  {
    name: 'assessments-report-invalid',
    account: 'member',
    path: getSignedPath,
    prepare: (page) => pressButtons(page, 'Report a hazard', 'Report hazard'),
  },
  { name: 'assessments-deleted', account: 'owner', path: '/assessments/deleted' },
];
