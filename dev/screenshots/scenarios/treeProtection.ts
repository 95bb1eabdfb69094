import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'tree-protection-section',
    account: 'owner',
    path: (team) => `/jobs/${team.jobIds.stumpGrinding}`,
    async prepare(page) {
      await pressButtons(page, 'No protection recorded');
      await page.getByRole('radio', { name: 'Conservation area' }).click();
      await page.getByRole('textbox', { name: 'Reference' }).fill('27/00412/TCA');
      await pressButtons(page, /^Save$/);
      await page.getByRole('button', { name: 'Edit protected trees' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'tree-protection-from-notice',
    account: 'owner',
    path: (team) => `/jobs/${team.jobIds.protectedBeech}`,
    prepare: (page) => pressButtons(page, 'Update consent'),
  },
];
