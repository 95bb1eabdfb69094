import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const getJobPath: Scenario['path'] = (team) => `/jobs/${team.jobIds.limePollard}`;

export const scenarios: Scenario[] = [
  {
    name: 'exports-job-sheet',
    account: 'owner',
    path: getJobPath,
    prepare: (page) => pressButtons(page, /^Export/),
  },
  {
    name: 'exports-job-sheet-member',
    account: 'member',
    path: (team) => `/jobs/${team.jobIds.crownReduction}`,
    isOffline: true,
    prepare: (page) => pressButtons(page, /^Export/),
  },
  {
    name: 'exports-progress',
    account: 'owner',
    path: getJobPath,
    async prepare(page) {
      await pressButtons(page, /^Export/);
      // An export starts from a timer without a delay, so dropping that timer keeps its dialog open.
      await page.evaluate(`
        window.originalSetTimeout = setTimeout;
        void (setTimeout = (task, delayMs) => delayMs !== undefined && originalSetTimeout(task, delayMs));
      `);
      await pressButtons(page, 'Job summary (PDF)');
      await page.evaluate('void (setTimeout = originalSetTimeout)');
      await page.getByText('Preparing your file').waitFor();
    },
  },
  {
    name: 'exports-failure',
    account: 'owner',
    path: getJobPath,
    async prepare(page) {
      await pressButtons(page, /^Export/);
      // The preview shares a file by downloading it from an object URL.
      await page.evaluate('URL.createObjectURL = undefined');
      await pressButtons(page, 'Job (CSV)');
    },
  },
];
