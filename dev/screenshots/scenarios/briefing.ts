import type { Page } from '@playwright/test';

import { performTouchGesture } from '../performTouchGesture';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const getBriefingPath: Scenario['path'] = (team) =>
  `/briefing/${team.assessmentIds.signedWithReport}`;
const getSignaturePath: Scenario['path'] = (team) =>
  `/briefing-signature?assessmentId=${team.assessmentIds.signedWithReport}`;

async function signAsSubcontractor(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await page.getByLabel('Your name').fill('Lee Powell');
  const box = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  if (box === null) throw new Error('The signature pad is not visible');
  await performTouchGesture(page, (progress) => [
    {
      x: box.x + 40 + 200 * progress + 20 * Math.cos(20 * progress),
      y: box.y + 70 - 30 * Math.sin(20 * progress),
    },
  ]);
}

export const scenarios: Scenario[] = [
  { name: 'briefing', account: 'owner', path: getBriefingPath },
  {
    name: 'briefing-acknowledged-offline',
    account: 'member',
    path: (team) => `/briefing/${team.assessmentIds.secondRevision}`,
    isOffline: true,
    prepare: (page) => pressButtons(page, 'I’ve been briefed'),
  },
  {
    name: 'briefing-superseded',
    account: 'member',
    path: (team) => `/briefing/${team.assessmentIds.firstRevision}`,
  },
  {
    name: 'briefing-signature',
    account: 'owner',
    path: getSignaturePath,
    prepare: signAsSubcontractor,
  },
  {
    name: 'briefing-attendance',
    account: 'owner',
    path: getBriefingPath,
    async prepare(page) {
      await pressButtons(page, 'Collect a signature');
      await signAsSubcontractor(page);
      await pressButtons(page, 'Save signature', 'I’ve been briefed');
      await page.getByRole('img', { name: 'Signature of Lee Powell' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'briefing-signature-invalid',
    account: 'member',
    path: getSignaturePath,
    prepare: (page) => pressButtons(page, 'Save signature'),
  },
];
