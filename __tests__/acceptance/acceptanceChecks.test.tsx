import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import ICAL from 'ical.js';

import { addDaysToDate } from '../../src/domain/dates';
import { rateHazard } from '../helpers/hazardActions';
import { signUpTeamWithJob } from '../helpers/jobTeam';
import {
  buildAppointment,
  buildGearItem,
  buildInspection,
  buildInvoice,
  buildJob,
  buildTask,
  JOB_ID,
} from '../helpers/recordBuilders';
import { createServicesAtTime, renderApp } from '../helpers/renderApp';
import { signUpOwner, signUpUser } from '../helpers/testAccounts';
import { setUpTestServer } from '../helpers/testServer';
import { setUpTextRenderSpy } from '../helpers/textRenderSpy';
import {
  expectServerRecords,
  expectTexts,
  fillField,
  pressButton,
  pressControl,
} from '../helpers/userActions';
import { addInvoiceLine, expectRowText, openJob, openTab } from './steps';

const CURRENT_DATE = '2026-03-10';
const OFFLINE_BAR_TEXT = 'Offline – changes will sync';

const server = setUpTestServer();

/** Each call is a new device with empty storage. */
function launchApp(account) {
  const services = createServicesAtTime(server, `${CURRENT_DATE}T09:00:00Z`);
  return renderApp({ server, account, services });
}

async function signUpOwnerWithRope({ inspectionAgeDays, inspectionIntervalDays }) {
  const owner = await signUpOwner(server);
  const date = addDaysToDate(CURRENT_DATE, -inspectionAgeDays);
  await owner.pushMutations(
    { type: 'saveGearItem', payload: buildGearItem({ name: 'Blue rope', inspectionIntervalDays }) },
    { type: 'addGearInspection', payload: buildInspection({ date, inspectorId: owner.memberId }) },
  );
  return owner;
}

it('1. Team creation: Home shows empty states and the owner role', async () => {
  const user = await signUpUser(server);
  await launchApp(user);

  await fillField('Team name', 'Oak Crew');
  await pressButton(/^Currency:/);
  await pressButton(/^British Pound/);
  await fillField('Tax rate', '20');
  await pressButton('Create team');

  await expectTexts('Oak Crew', 'Owner', 'Add your first job', 'Add gear');
  await expectServerRecords(user, 'team', [{ name: 'Oak Crew', currency: 'GBP', taxRatePct: 20 }]);
});

it('2. Job creation: the job appears with status enquiry', async () => {
  await launchApp(await signUpOwner(server));
  await openTab('Jobs');
  await expectTexts('No jobs yet');

  await pressButton('Add job');
  await pressButton(/^Client:/);
  await fillField('Client name', 'Mill House');
  await pressButton('Save client');
  await fillField('Job title', 'Crown reduction');
  await pressButton('Save job');
  await pressButton('Back');

  await expectRowText(/^Crown reduction/, 'Mill House');
  await expectRowText(/^Crown reduction/, 'Enquiry');
});

it('3. Start-work gate: the change is blocked with a prompt to open the risk assessment', async () => {
  const { owner } = await signUpTeamWithJob(server);
  await launchApp(owner);
  await openJob();

  await pressButton('Change status');
  await pressButton('Move to In progress');

  await expectTexts('Complete the site risk assessment first');
  await pressButton('Open risk assessment');
  await expectTexts('Sign off');
  // The queue is ordered, so a status change would reach the server before the draft.
  await expectServerRecords(owner, 'assessment', [{ status: 'draft' }]);
  await expectServerRecords(owner, 'job', [{ status: 'scheduled' }]);
});

it('4. Sign-off block: sign-off is refused and the score shows 16 High', async () => {
  const { owner } = await signUpTeamWithJob(server);
  await launchApp(owner);
  await openJob();
  await pressButton(/^Start risk assessment/);

  await pressButton('Equipment');
  await pressButton('Chipper');
  await rateHazard(4, 4);
  await pressButton('Save hazard');
  await pressButton('Sign off');

  await expectTexts('“Chipper” scores 16 High and has no control measures.');
  expect(screen.queryByText('Sign and lock')).not.toBeOnTheScreen();
  await expectServerRecords(owner, 'hazard', [{ likelihood: 4, severity: 4, controls: '' }]);
  await expectServerRecords(owner, 'assessment', [{ status: 'draft' }]);
});

it('5. Gear due status: the rope shows Due soon and appears on Home', async () => {
  const owner = await signUpOwnerWithRope({ inspectionAgeDays: 170, inspectionIntervalDays: 180 });
  await launchApp(owner);

  await openTab('Gear');
  await expectTexts('Ropes · 1');
  await expectRowText(/^Blue rope/, 'Due soon');

  await openTab('Home');
  await expectTexts('Gear to check');
  await expectRowText(/^Blue rope/, 'Due soon');
});

it('6. Quarantine: a fail inspection changes the status from OK to Quarantined', async () => {
  const owner = await signUpOwnerWithRope({ inspectionAgeDays: 10, inspectionIntervalDays: 180 });
  await launchApp(owner);
  await openTab('Gear');
  await expectRowText(/^Blue rope/, 'OK');

  await pressButton(/^Blue rope/);
  await pressButton('Add inspection');
  await pressControl('radio', 'Fail');
  await fillField('Notes', 'Core exposed');
  await pressButton('Save inspection');
  await pressButton('Back');

  await expectRowText(/^Blue rope/, 'Quarantined');
});

it('7. Diameter: a circumference of 314.2 cm shows a diameter of 100.0 cm', async () => {
  await launchApp(await signUpOwner(server));
  await openTab('Toolkit');
  await pressButton(/^Diameter calculator/);

  await fillField('Circumference', '314.2');

  await expectTexts('100.0 cm');
});

it('8. Log weight: the volume shows 0.322 m³ and the weight 322 kg', async () => {
  await launchApp(await signUpOwner(server));
  await openTab('Toolkit');
  await pressButton(/^Log weight estimator/);

  await fillField('Length', '2');
  await fillField('Small end', '40');
  await fillField('Large end', '50');
  await fillField('Density', '1,000');

  await expectTexts('Volume 0.322 m³', '322 kg', 'Estimate');
});

it('9. Invoice totals: they read 400.00 / 80.00 / 480.00, and the number is PF-0001', async () => {
  const { owner } = await signUpTeamWithJob(server);
  await launchApp(owner);
  await openTab('Toolkit');
  await pressButton(/^Invoices/);

  await pressButton('Create invoice');
  await pressButton(/^Client:/);
  await pressButton(/^Mill House/);
  await fillField('Tax rate', '20');
  await addInvoiceLine('Reduce crown', '2', '150');
  await addInvoiceLine('Chip and take away', '1', '100');
  await pressButton('Save invoice');

  await expectTexts('PF-0001', '£400.00', '£80.00', '£480.00');
});

it('10. Calendar export: the share sheet offers an .ics file with 2 events', async () => {
  const { owner } = await signUpTeamWithJob(server);
  await owner.pushMutations(
    { type: 'saveAppointment', payload: buildAppointment({ type: 'consultation' }) },
    { type: 'saveAppointment', payload: buildAppointment({ type: 'work' }) },
  );
  const { fileSharer } = (await launchApp(owner)).services;
  await openJob();

  await pressButton('Export');
  await pressButton(/^Calendar/);

  await waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(1));
  const [{ fileName, text }] = fileSharer.sharedFiles;
  expect(fileName).toMatch(/\.ics$/);
  expect(ICAL.Component.fromString(text).getAllSubcomponents('vevent')).toHaveLength(2);
});

it('11. Offline sync: the task appears on a second member’s device after reconnecting', async () => {
  const { owner, member } = await signUpTeamWithJob(server);
  const ownerApp = await launchApp(owner);
  await openJob();
  await ownerApp.setConnected(false);

  await pressButton('Add task');
  await fillField('Task title', 'Collect the key');
  await pressButton('Save task');
  await expectTexts('Collect the key', OFFLINE_BAR_TEXT);
  await expectServerRecords(member, 'task', []);

  await ownerApp.setConnected(true);
  await waitFor(() => expect(screen.queryAllByText(OFFLINE_BAR_TEXT).length).toBe(0));
  // expo-router has global state, so only one device can be mounted at a time.
  await ownerApp.closeApp();
  await launchApp(member);
  await openJob();

  await expectTexts('Collect the key');
});

it('12. Member limits: delete and invoice actions are absent, and their own task can be ticked off', async () => {
  const { owner, member } = await signUpTeamWithJob(server);
  await owner.pushMutations(
    { type: 'saveTask', payload: buildTask({ assigneeId: member.memberId }) },
    { type: 'saveInvoice', payload: buildInvoice() },
  );
  await launchApp(member);

  await openJob();
  expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
  expect(screen.queryByText(/delete|invoice|PF-0001/i)).not.toBeOnTheScreen();

  await pressControl('checkbox', /^Cone off the footpath/);
  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  await expectServerRecords(owner, 'task', [{ done: true }]);
});

describe('saving one edit', () => {
  const { clearRenderedTexts, listRenderedTexts } = setUpTextRenderSpy();
  const listDistinctTexts = (pattern) => [...new Set(listRenderedTexts(pattern))];

  it('renders the content of only the affected task row again', async () => {
    const { owner } = await signUpTeamWithJob(server);
    for (const title of ['Task A', 'Task B', 'Task C']) {
      await owner.pushMutations({ type: 'saveTask', payload: buildTask({ title }) });
    }
    await launchApp(owner);
    await openJob();
    clearRenderedTexts();

    await pressControl('checkbox', 'Task B');
    await expectTexts('Tasks · 1 of 3 done');
    await expectServerRecords(owner, 'task', [{}, {}, { done: true }]);

    expect(listDistinctTexts(/^Task /)).toEqual(['Task B']);
  });

  it('renders the content of only the affected job card again', async () => {
    const { owner } = await signUpTeamWithJob(server);
    for (const title of ['Job B', 'Job C']) {
      await owner.pushMutations({
        type: 'saveJob',
        payload: buildJob({ id: randomUUID(), title }),
      });
    }
    await owner.pushMutations({ type: 'saveJob', payload: { id: JOB_ID, title: 'Job A' } });
    await launchApp(owner);
    await openTab('Jobs');
    await pressButton(/^Job A/);
    await pressButton('More actions');
    await pressButton('Edit job');
    await fillField('Job title', 'Job A, phase 2');
    clearRenderedTexts();

    await pressButton('Save job');
    await pressButton('Back');
    await expectRowText(/^Job A/, 'Job A, phase 2');

    expect(listDistinctTexts(/^Job [A-C]/)).toEqual(['Job A, phase 2']);
  });
});
