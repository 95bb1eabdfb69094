import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './helpers/fixtures';
import {
  addChainsawHazard,
  completeJob,
  createClient,
  createTeam,
  expectText,
  fillField,
  pressButton,
  signOffAssessment,
  signUp,
} from './helpers/userActions';

test('a solo owner goes from sign-up to a shared invoice', async ({ openDevice }) => {
  const page = await openDevice();

  await test.step('signs up and creates a team', async () => {
    await signUp(page, 'Jo Hazel');
    await createTeam(page, 'Hazel Tree Care');
  });

  await test.step('records an enquiry', async () => {
    await pressButton(page, 'Add your first job');
    await createClient(page, 'Corve Farm', '2 Weir View');
    await fillField(page, 'Job title', 'Fell the dead ash');
    await pressButton(page, 'Save job');
  });

  await test.step('books a consultation, quotes and books the work', async () => {
    await pressButton(page, 'Book a consultation');
    await pressButton(page, 'Save appointment');
    await pressButton(page, 'Record the quote');
    await fillField(page, 'Quoted amount', '860');
    await pressButton(page, 'Save quote');
    await pressButton(page, 'Book the work');
    await pressButton(page, 'Save appointment');
    await expectText(page, 'Scheduled');
  });

  await test.step('assesses the site when starting work requires it', async () => {
    await pressButton(page, 'Start work');
    await pressButton(page, 'Open risk assessment');
    await addChainsawHazard(page);
    await signOffAssessment(page);
    await pressButton(page, 'Back');
  });

  await test.step('starts and completes the job', async () => {
    await pressButton(page, 'Start work');
    await completeJob(page);
  });

  await test.step('creates the invoice from the quote', async () => {
    await pressButton(page, 'Create invoice');
    await pressButton(page, 'Save invoice');
    await expectText(page, 'PF-0001');
  });

  await test.step('shares the invoice', async () => {
    // The preview shares a PDF as a download of its HTML source.
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share'),
    ]);
    const html = await readFile(await download.path(), 'utf8');

    expect(download.suggestedFilename()).toContain('PF-0001');
    for (const expectedText of [
      'Pro-forma invoice',
      'Hazel Tree Care',
      'Corve Farm',
      'Fell the dead ash',
      '£860.00',
      '£172.00',
      '£1,032.00',
    ]) {
      expect(html).toContain(expectedText);
    }
  });
});
