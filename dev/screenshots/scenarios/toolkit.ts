import type { Page } from '@playwright/test';

import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const DIAMETER_SCREEN = { account: 'member', path: '/diameter' } as const;
const LOG_WEIGHT_SCREEN = { account: 'member', path: '/log-weight' } as const;
const IMPERIAL_OPTIONS = { locale: { isMetric: false } };

async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function selectEnglishOak(page: Page): Promise<void> {
  await pressButtons(page, 'Species:');
  await fillFields(page, { 'Search species': 'robur' });
  await pressButtons(page, 'English oak');
}

export const scenarios: Scenario[] = [
  { name: 'toolkit-hub', account: 'owner', path: '/toolkit' },
  { name: 'toolkit-hub-member', account: 'member', path: '/toolkit', isOffline: true },
  { ...DIAMETER_SCREEN, name: 'toolkit-diameter-empty' },
  {
    ...DIAMETER_SCREEN,
    name: 'toolkit-diameter',
    prepare: (page) =>
      fillFields(page, { 'Height of measurement': '1.5 m', Circumference: '314.2' }),
  },
  { ...LOG_WEIGHT_SCREEN, name: 'toolkit-log-weight-empty' },
  {
    ...LOG_WEIGHT_SCREEN,
    name: 'toolkit-log-weight',
    async prepare(page) {
      await selectEnglishOak(page);
      await fillFields(page, { Length: '2', 'Small end': '40', 'Large end': '50' });
    },
  },
  {
    ...LOG_WEIGHT_SCREEN,
    name: 'toolkit-log-weight-imperial',
    previewOptions: IMPERIAL_OPTIONS,
    async prepare(page) {
      await selectEnglishOak(page);
      await fillFields(page, { 'Length, feet': '8', 'Length, inches': '6' });
      await fillFields(page, { 'Small end': '24.5', 'Large end': '38.5' });
    },
  },
  {
    ...LOG_WEIGHT_SCREEN,
    name: 'toolkit-log-weight-invalid',
    previewOptions: IMPERIAL_OPTIONS,
    prepare: (page) =>
      fillFields(page, { Density: '62', 'Length, feet': '120', 'Large end': '200' }),
  },
  {
    ...LOG_WEIGHT_SCREEN,
    name: 'toolkit-species-picker',
    async prepare(page) {
      await selectEnglishOak(page);
      await pressButtons(page, 'Species:');
    },
  },
];
