import type { Page } from '@playwright/test';

import type { SampleTeam } from '../../fixtures/seedSampleTeam';
import { setOffline, triggerSync } from '../../preview/automation/previewControls';
import { performTouchGesture } from '../performTouchGesture';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const TEAMMATE_CAPTION = 'Bracket fungus at the base, north side, next to the neighbour’s fence';

const getJobPath: Scenario['path'] = (team) => `/jobs/${team.jobIds.crownReduction}`;

function takePhoto(page: Page): Promise<void> {
  return pressButtons(page, 'Add photo', 'Take a photo');
}

/** Adds a teammate's photo whose file has not reached the server. */
async function addPhotoWithoutFile(page: Page, team: SampleTeam): Promise<void> {
  const payload = {
    id: crypto.randomUUID(),
    photoId: crypto.randomUUID(),
    jobId: team.jobIds.crownReduction,
    caption: TEAMMATE_CAPTION,
  };
  await team.pushAs('crewLeader', [{ type: 'saveSitePhoto', payload }]);
  await triggerSync(page);
  await page.getByText(TEAMMATE_CAPTION).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'photos-source-sheet',
    account: 'member',
    path: getJobPath,
    prepare: (page) => pressButtons(page, 'Add photo'),
  },
  {
    name: 'photos-strip-offline',
    account: 'member',
    path: getJobPath,
    async prepare(page, team) {
      await addPhotoWithoutFile(page, team);
      await setOffline(page, true);
      await takePhoto(page);
      await takePhoto(page);
      await page.getByText('Site photos · 3').evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'photos-caption',
    account: 'member',
    path: getJobPath,
    isOffline: true,
    async prepare(page) {
      await pressButtons(page, 'Add photo', 'Take a photo', 'Waiting to upload', 'Add caption');
    },
  },
  {
    name: 'photos-viewer',
    account: 'owner',
    path: getJobPath,
    async prepare(page) {
      for (let index = 0; index < 3; index += 1) await takePhoto(page);
      await page.getByRole('button', { name: 'Site photo' }).nth(2).click();
      await pressButtons(page, 'Previous photo');
      await page.getByText('Photo 2 of 3').waitFor();
      await pressButtons(page, 'Add caption');
      await page
        .getByRole('textbox', { name: 'Caption' })
        .fill('Before the reduction, from the lane');
      await pressButtons(page, 'Save caption');
    },
  },
  {
    name: 'photos-viewer-zoomed',
    account: 'member',
    path: getJobPath,
    isOffline: true,
    async prepare(page) {
      await takePhoto(page);
      await takePhoto(page);
      await page.getByText('Site photos · 2').waitFor();
      await pressButtons(page, 'Site photo');
      await page.getByText('Photo 1 of 2').waitFor();
      await performTouchGesture(page, (progress) => [{ x: 300 - 280 * progress, y: 340 }]);
      await page.getByText('Photo 2 of 2').waitFor();
      await performTouchGesture(page, (progress) => [
        { x: 130 - 90 * progress, y: 340 },
        { x: 190 + 90 * progress, y: 340 },
      ]);
    },
  },
  {
    name: 'photos-viewer-missing-file',
    account: 'member',
    path: getJobPath,
    async prepare(page, team) {
      await addPhotoWithoutFile(page, team);
      await pressButtons(page, 'Site photo');
    },
  },
  {
    name: 'photos-field',
    account: 'owner',
    path: '/gear-edit',
    async prepare(page) {
      await takePhoto(page);
      await page.getByRole('button', { name: 'Remove photo' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'photos-field-denied',
    account: 'owner',
    path: '/gear-edit',
    previewOptions: { isPhotoPermissionDenied: true },
    async prepare(page) {
      await takePhoto(page);
      await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
    },
  },
];
