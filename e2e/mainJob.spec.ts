import { expect, type Locator, type Page } from '@playwright/test';

import { setOffline, triggerSync } from '../dev/preview/automation/previewControls';
import { test } from './helpers/fixtures';
import {
  addChainsawHazard,
  completeJob,
  createClient,
  createTeam,
  expectText,
  fillField,
  getControl,
  getText,
  openJob,
  pressButton,
  pressControl,
  signOffAssessment,
  signUp,
} from './helpers/userActions';

const JOB_TITLE = 'Crown reduction';
const OFFLINE_BAR_TEXT = 'Offline – changes will sync';

/** Syncs repeatedly, because the other device's push may still be in flight. */
function syncUntilVisible(locator: Locator) {
  return expect
    .poll(async () => {
      await triggerSync(locator.page());
      return locator.isVisible();
    }, `${locator} is visible after a sync`)
    .toBe(true);
}

/** Restarts offline, so that the screen can only show what the device has stored. */
async function restartApp(page: Page) {
  await setOffline(page, true);
  await page.goto('/');
}

test('the main job runs', async ({ openDevice }) => {
  const owner = await openDevice();
  const member = await openDevice();

  await test.step('an owner signs up', () => signUp(owner, 'Sam Birch'));

  const inviteCode = await test.step('the owner creates a team', async () => {
    await createTeam(owner, 'Oak Crew');
    await pressButton(owner, 'Team & settings');
    const displayedCode = await getText(owner, /^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
    await pressButton(owner, 'Back');
    return displayedCode;
  });

  await test.step('the owner creates a client and a job', async () => {
    await pressButton(owner, 'Add your first job');
    await createClient(owner, 'Mill House', '14 Mill Lane');
    await fillField(owner, 'Job title', JOB_TITLE);
    await pressControl(owner, 'radio', 'Quoted');
    await pressButton(owner, 'Save job');
    await expect(getControl(owner, 'heading', JOB_TITLE)).toBeVisible();
  });

  await test.step('the owner books it', async () => {
    await pressButton(owner, 'Book the work');
    await pressButton(owner, 'Save appointment');
    await expectText(owner, 'Scheduled');
  });

  // An assignee must be a member, so joining precedes the assignment.
  await test.step('a member joins', async () => {
    await signUp(member, 'Tom Reed');
    await pressControl(member, 'radio', 'Join a team');
    await fillField(member, 'Invite code', inviteCode);
    await pressButton(member, 'Join team');
    await openJob(member, JOB_TITLE);
  });

  await test.step('the owner assigns a task', async () => {
    await pressButton(owner, 'Add task');
    await fillField(owner, 'Task title', 'Cone off the footpath');
    await syncUntilVisible(getControl(owner, 'radio', 'Tom Reed'));
    await pressControl(owner, 'radio', 'Tom Reed');
    await pressButton(owner, 'Save task');
    await syncUntilVisible(getControl(member, 'checkbox', /^Cone off the footpath/));
  });

  await test.step('the member adds a hazard while offline', async () => {
    await setOffline(member, true);
    await pressButton(member, /^Start risk assessment/);
    await addChainsawHazard(member);
    await pressButton(member, 'Done');
    await expectText(member, 'Not signed yet');
    await expectText(member, OFFLINE_BAR_TEXT);
  });

  await test.step('the member reconnects', async () => {
    await setOffline(member, false);
    await expect(getText(member, OFFLINE_BAR_TEXT)).toBeHidden();
    await syncUntilVisible(getText(owner, '12 High'));
  });

  await test.step('the owner signs off', async () => {
    await pressButton(owner, /^Not signed yet/);
    await signOffAssessment(owner);
    await pressButton(owner, 'Back');
    await syncUntilVisible(getText(member, 'Signed off'));
  });

  await test.step('the member starts work', async () => {
    await pressButton(member, 'Start work');
    await expectText(member, 'In progress');
  });

  await test.step('the member ticks the task', async () => {
    await pressControl(member, 'checkbox', /^Cone off the footpath/);
    await expectText(member, 'Tasks · 1 of 1 done');
  });

  await test.step('the member completes the job', async () => {
    await completeJob(member);
    await syncUntilVisible(getText(owner, 'Completed'));
  });

  await test.step('both devices show the same job after a restart', async () => {
    for (const device of [owner, member]) {
      await restartApp(device);
      await openJob(device, JOB_TITLE);
      await expectText(device, 'Mill House · 14 Mill Lane');
      await expectText(device, 'Completed');
      await expectText(device, /^Work\b/);
      await expect(getControl(device, 'button', /^Signed off.*Sam Birch.*12 High/)).toBeVisible();
      await expect(getControl(device, 'checkbox', /^Cone off the footpath/)).toBeChecked();
    }
    await expect(member).toHaveURL(owner.url());
  });
});
