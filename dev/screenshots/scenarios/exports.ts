import type { Page } from '@playwright/test';

import type { Scenario } from '../scenario';

const getJobPath: Scenario['path'] = (team) => `/jobs/${team.jobIds.limePollard}`;

function openExportSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Export/ }).click();
}

export const scenarios: Scenario[] = [
  { name: 'exports-job-sheet', account: 'owner', path: getJobPath, prepare: openExportSheet },
  {
    name: 'exports-job-sheet-member',
    account: 'member',
    path: (team) => `/jobs/${team.jobIds.crownReduction}`,
    isOffline: true,
    prepare: openExportSheet,
  },
  {
    name: 'exports-progress',
    account: 'owner',
    path: getJobPath,
    async prepare(page) {
      await openExportSheet(page);
      // An export starts from a timer without a delay, so dropping that timer keeps its dialog open.
      await page.evaluate(`
        window.originalSetTimeout = setTimeout;
        void (setTimeout = (task, delayMs) => delayMs !== undefined && originalSetTimeout(task, delayMs));
      `);
      await page.getByRole('button', { name: 'Job summary PDF' }).click();
      await page.evaluate('void (setTimeout = originalSetTimeout)');
      await page.getByText('Preparing your file').waitFor();
    },
  },
  {
    name: 'exports-failure',
    account: 'owner',
    path: getJobPath,
    async prepare(page) {
      await openExportSheet(page);
      // The preview shares a file by downloading it from an object URL.
      await page.evaluate('URL.createObjectURL = undefined');
      await page.getByRole('button', { name: 'Job CSV' }).click();
    },
  },
];
