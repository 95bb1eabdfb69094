import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'safety-list', account: 'member', path: '/safety' },
  {
    name: 'safety-list-no-results',
    account: 'owner',
    path: '/safety',
    async prepare(page) {
      await page.getByRole('radio', { name: 'Chainsaws' }).click();
      await page.getByLabel('Search guidance').fill('tourniquet');
    },
  },
  { name: 'safety-article-emergency', account: 'member', path: '/safety/severe-bleeding' },
  {
    name: 'safety-article-offline',
    account: 'member',
    path: '/safety/shock-loading',
    isOffline: true,
  },
  { name: 'safety-power-lines', account: 'member', path: '/safety/power-lines' },
  {
    name: 'safety-power-lines-other-region',
    account: 'member',
    path: '/safety/power-lines',
    previewOptions: { locale: { regionCode: 'IE' } },
  },
  {
    name: 'safety-article-sources',
    account: 'owner',
    path: '/safety/power-lines',
    prepare: (page) =>
      page.getByRole('button', { name: 'Overhead power lines' }).scrollIntoViewIfNeeded(),
  },
];
