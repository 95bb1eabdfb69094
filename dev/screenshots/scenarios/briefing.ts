import type { Page } from '@playwright/test';

import type { Scenario } from '../scenario';

const STROKE_POINT_COUNT = 40;

const getBriefingPath: Scenario['path'] = (team) =>
  `/briefing/${team.assessmentIds.signedWithReport}`;
const getSignaturePath: Scenario['path'] = (team) =>
  `/briefing-signature?assessmentId=${team.assessmentIds.signedWithReport}`;

async function drawSignature(page: Page): Promise<void> {
  const box = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  if (box === null) throw new Error('The signature pad is not visible');
  await page.mouse.move(box.x + 60, box.y + 70);
  await page.mouse.down();
  for (let index = 0; index < STROKE_POINT_COUNT; index++) {
    const angle = index / 2;
    await page.mouse.move(
      box.x + 40 + index * 5 + 20 * Math.cos(angle),
      box.y + 70 - 30 * Math.sin(angle),
    );
  }
  await page.mouse.up();
}

export const scenarios: Scenario[] = [
  { name: 'briefing', account: 'owner', path: getBriefingPath },
  {
    name: 'briefing-acknowledged-offline',
    account: 'member',
    path: (team) => `/briefing/${team.assessmentIds.secondRevision}`,
    isOffline: true,
    prepare: (page) => page.getByRole('button', { name: 'I’ve been briefed' }).click(),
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
    async prepare(page) {
      await page.getByRole('radio', { name: 'Someone else' }).click();
      await page.getByLabel('Your name').fill('Lee Powell');
      await drawSignature(page);
    },
  },
  {
    name: 'briefing-signature-invalid',
    account: 'member',
    path: getSignaturePath,
    prepare: (page) => page.getByRole('button', { name: 'Save signature' }).click(),
  },
];
