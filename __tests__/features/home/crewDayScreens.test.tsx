import { randomUUID } from 'node:crypto';

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { listSignOffMutations, seedRecords, signUpOwnerWithJob } from '../../helpers/jobTeam';
import {
  countRows,
  listNumberedNames,
  MAX_MOUNTED_ROW_COUNT,
  scrollToRow,
  signUpClimbers,
} from '../../helpers/longLists';
import {
  buildAppointment,
  buildGearItem,
  buildJob,
  buildTask,
  GEAR_ID,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { createServicesAtTime, renderApp } from '../../helpers/renderApp';
import { signUpMember } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  openConfirmation,
  pressButton,
  pressButtons,
  pressControl,
  pressText,
} from '../../helpers/userActions';

const server = setUpTestServer();
let owner;
let services;

beforeEach(async () => {
  owner = await signUpOwnerWithJob(server, buildJob({ status: 'scheduled' }));
  services = createServicesAtTime(server, '2027-01-12T07:41:00Z');
});

function openApp(url = '/', account = owner) {
  return renderApp({ server, account, url, services });
}

describe('Home', () => {
  async function seedDateDependentRecords() {
    await seedRecords(owner, 'saveAppointment', buildAppointment());
    await seedRecords(
      owner,
      'saveGearItem',
      buildGearItem({ firstUseDate: '2027-01-01', inspectionIntervalDays: 10 }),
    );
  }

  async function expectNextDayContent() {
    await expectText('Next · Work · 08:00–14:00');
    expect(screen.getByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  }

  it('updates at midnight while it stays open', async () => {
    await seedDateDependentRecords();
    services.clock.setCurrentTime('2027-01-11T23:59:59.800Z');
    await openApp();
    expect(screen.getByText('Due soon')).toBeOnTheScreen();

    services.clock.setCurrentTime('2027-01-12T00:00:00Z');

    await expectNextDayContent();
  });

  it('updates on return from the background', async () => {
    await seedDateDependentRecords();
    services.clock.setCurrentTime('2027-01-11T18:00:00Z');
    const app = await openApp();
    expect(screen.getByText('Next up: tomorrow')).toBeOnTheScreen();

    services.clock.setCurrentTime('2027-01-12T07:00:00Z');
    await app.resumeApp();

    await expectNextDayContent();
  });

  it('marks a task done from the full list of overdue tasks', async () => {
    const tasks = [1, 2, 3, 4, 5].map((day) =>
      buildTask({ title: `Task ${day}`, dueAt: `2027-01-0${day}T16:00:00Z` }),
    );
    await seedRecords(owner, 'saveTask', ...tasks);
    await openApp();

    await pressButton('Show all 5: Overdue tasks');
    await pressControl('checkbox', 'Task 5');

    expect(
      await screen.findByRole('checkbox', { name: 'Task 5', checked: true }),
    ).toBeOnTheScreen();
  });

  it('starts the risk assessment that the featured job lacks', async () => {
    await seedRecords(owner, 'saveAppointment', buildAppointment());
    await openApp();

    await pressButton('Start risk assessment');

    await expectServerRecords(owner, 'assessment', [{ jobId: JOB_ID, status: 'draft' }]);
  });

  it('offers the emergency card once the featured job is started', async () => {
    await seedRecords(owner, 'saveAppointment', buildAppointment());
    await owner.pushMutations(...listSignOffMutations());
    await openApp();
    expect(screen.queryByRole('button', { name: 'Emergency card' })).not.toBeOnTheScreen();

    await pressButton('Start work');

    expect(await screen.findByRole('button', { name: 'Emergency card' })).toBeOnTheScreen();
  });

  it('offers the emergency card of every job in progress', async () => {
    const jobIds = Array.from({ length: 5 }, () => randomUUID());
    for (const id of jobIds) {
      await seedRecords(owner, 'saveJob', buildJob({ id, status: 'scheduled' }));
      await owner.pushMutations(...listSignOffMutations(id));
      await seedRecords(owner, 'setJobStatus', { id, status: 'in_progress' });
    }

    await openApp();

    expect(screen.getAllByRole('button', { name: 'Emergency card' })).toHaveLength(5);
  });

  it('offers a member of an empty team no create button', async () => {
    await seedRecords(owner, 'deleteJob', { id: JOB_ID });

    await openApp('/', await signUpMember(server, owner));

    expect(screen.getByText('You’re on the team')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).not.toBeOnTheScreen();
  });
});

describe('a job with 300 tasks', () => {
  beforeEach(async () => {
    const tasks = listNumberedNames('Task', 300).map((title) => buildTask({ title }));
    await seedRecords(owner, 'saveTask', ...tasks);
    await openApp(`/jobs/${JOB_ID}`);
  });

  it('mounts the first 20', () => {
    expect(countRows(/^Task \d+$/)).toBe(20);
  });

  it('mounts only the rows near the viewport under “Show all”', async () => {
    await pressText('Show all 300');

    await scrollToRow('Task 1', 290);

    await expectText('Task 300');
    expect(countRows(/^Task \d+$/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('hides the full list while a form that it opened is shown', async () => {
    await pressText('Show all 300');

    await pressText('Task 25');

    await expectText('Edit task');
    expect(screen.queryByText('Task 26')).not.toBeOnTheScreen();
  });

  it('shows a new task that sorts after the first 20', async () => {
    await fireEventAsync.press(screen.getByLabelText('Add task'));
    await fillField('Task title', 'Wash the van');

    await pressText('Save task');

    await expectText('Wash the van');
  });
});

describe('reminders', () => {
  beforeEach(() =>
    seedRecords(owner, 'saveAppointment', buildAppointment({ reminderMinutes: 15 })),
  );

  function expectScheduledCount(expectedCount) {
    return waitFor(() =>
      expect(services.notificationScheduler.getScheduledNotifications()).toHaveLength(
        expectedCount,
      ),
    );
  }

  it('links to Settings after permission is denied at first use', async () => {
    services.notificationScheduler.setPermissionAnswer('denied');
    await openApp(`/appointment-edit?jobId=${JOB_ID}`);

    await pressControl('radio', '1 day');
    await pressButtons('Turn on alerts', 'Open Settings');

    expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
    expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('schedules after alerts are turned on from Home', async () => {
    await openApp();

    await pressButton('Turn on alerts');

    await expectScheduledCount(1);
    expect(screen.queryByText('Alerts are off')).not.toBeOnTheScreen();
  });

  it.each([
    ['the session ends', (member) => member.sendRequest('POST', '/auth/logout')],
    [
      'the member is removed',
      (member) => owner.sendRequest('DELETE', `/members/${member.memberId}`),
    ],
  ])('cancels every notification when %s', async (_, revokeAccess) => {
    const member = await signUpMember(server, owner);
    services.notificationScheduler.setPermissionStatus('granted');
    const app = await openApp('/', member);
    await expectScheduledCount(1);

    await revokeAccess(member);
    await app.resumeApp();

    await expectScheduledCount(0);
  });

  it('cancels every notification on sign-out', async () => {
    services.notificationScheduler.setPermissionStatus('granted');
    await openApp('/settings');
    await expectScheduledCount(1);

    await openConfirmation('button', /^Sign out/);
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await expectScheduledCount(0);
  });

  it('opens the job whose notification launched the app, with Home behind it', async () => {
    await (await openApp()).closeApp();
    services.notificationScheduler.setLaunchTap({ screen: 'job', id: JOB_ID });

    await openApp();
    await screen.findByRole('heading', { name: 'Crown reduction' });
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Oak Crew' })).toBeOnTheScreen();
  });

  it('opens the gear item of a notification tapped while the app runs', async () => {
    await seedRecords(owner, 'saveGearItem', buildGearItem());
    await openApp();

    await act(async () =>
      services.notificationScheduler.simulateTap({ screen: 'gearItem', id: GEAR_ID }),
    );

    expect(await screen.findByRole('button', { name: 'Add inspection' })).toBeOnTheScreen();
  });

  it('opens the Gear tab when a gear notification is tapped over another screen', async () => {
    await openApp(`/jobs/${JOB_ID}`);

    await act(async () => services.notificationScheduler.simulateTap({ screen: 'gearList' }));

    expect(await screen.findByRole('heading', { name: 'Gear' })).toBeOnTheScreen();
  });
});

describe('Schedule', () => {
  it('mounts only the rows near the viewport on a day with 100 appointments', async () => {
    await seedRecords(
      owner,
      'saveAppointment',
      ...Array.from({ length: 100 }, () => buildAppointment()),
    );

    await openApp('/schedule');

    await expectText('Today · 100 appointments');
    expect(countRows('08:00')).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('shows the day instead of the start time on a later day of an appointment', async () => {
    const times = { start: '2027-01-11T08:00:00Z', end: '2027-01-13T16:00:00Z' };
    await seedRecords(owner, 'saveAppointment', buildAppointment(times));

    await openApp('/schedule');

    await expectText('Day 2');
    expect(screen.queryByText('08:00')).toBeNull();
  });

  it('books a crew member of a large team through “Show all”', async () => {
    const climbers = await signUpClimbers(server, owner, 21);
    await openApp(`/appointment-edit?jobId=${JOB_ID}`);

    await pressText('Show all 22');
    await pressText('Climber 9');
    await pressButtons('Close', 'Save appointment');

    await expectServerRecords(owner, 'appointment', [{ crewMemberIds: [climbers[8].memberId] }]);
  });

  it('exports only the member’s appointments under Mine', async () => {
    const member = await signUpMember(server, owner);
    const ownAppointment = buildAppointment({ crewMemberIds: [member.memberId] });
    await seedRecords(owner, 'saveAppointment', buildAppointment(), ownAppointment);
    await openApp('/schedule', member);

    await pressControl('radio', 'Mine');
    await pressButton('Export upcoming appointments');

    await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
    expect(services.fileSharer.sharedFiles[0].text.match(/UID:.*/g)).toEqual([
      `UID:${ownAppointment.id}`,
    ]);
  });

  it('starts a new appointment on the selected date', async () => {
    await openApp('/schedule');

    await pressButton('Next month');
    await pressControl('radio', / 17 February/);
    await pressButton('Add appointment');

    expect(await screen.findByRole('button', { name: /^Start.*17 Feb/ })).toBeOnTheScreen();
  });
});
