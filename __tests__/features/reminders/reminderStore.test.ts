import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFormatter } from '../../../src/core/formatter';
import { createReminderStore } from '../../../src/features/reminders/reminderStore';
import { buildClient, buildJob, buildTask, JOB_ID } from '../../helpers/recordBuilders';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { startDevice } from '../../helpers/testDevice';
import { setUpTestServer } from '../../helpers/testServer';
import { waitUntil } from '../../helpers/waitUntil';

const server = setUpTestServer();
let owner;
let member;
let task;
let stopScheduling;

beforeEach(async () => {
  owner = await signUpOwner(server);
  member = await signUpMember(server, owner);
  task = buildAssignedTask('2027-01-12T14:00:00.000Z');
  await owner.pushMutations(
    { type: 'saveClient', payload: buildClient() },
    { type: 'saveJob', payload: buildJob() },
  );
});
afterEach(() => stopScheduling());

function buildAssignedTask(dueAt) {
  return buildTask({ assigneeId: member.memberId, dueAt, reminderMinutes: 60 });
}

function pushTasks(...tasks) {
  return owner.pushMutations(...tasks.map((payload) => ({ type: 'saveTask', payload })));
}

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function launchMemberDevice({
  permissionStatus = 'granted',
  openExactAlarmSettings = null,
} = {}) {
  const device = await startDevice(server, member, {
    clock: createFakeClock('2027-01-12T09:00:00.000Z'),
  });
  const scheduler = device.services.notificationScheduler;
  scheduler.setPermissionStatus(permissionStatus);
  scheduler.openExactAlarmSettings = openExactAlarmSettings;
  const store = createReminderStore(device.services, createFormatter(device.services.locale));
  stopScheduling = store
    .getState()
    .startScheduling(device.getSessionState().activeSession.workspace);
  await flushMicrotasks();
  return {
    ...device,
    scheduler,
    listTriggerTimes: () => scheduler.getScheduledNotifications().map(({ triggerAt }) => triggerAt),
    setForeground(isForeground) {
      device.services.appStateMonitor.setForeground(isForeground);
      return flushMicrotasks();
    },
  };
}

it('schedules 13:00 when a 14:00 task with a 1 h reminder arrives by sync', async () => {
  const device = await launchMemberDevice();

  await pushTasks(task);
  await device.syncNow();

  await waitUntil(() => device.listTriggerTimes().length > 0);
  expect(device.listTriggerTimes()).toEqual(['2027-01-12T13:00:00.000Z']);
});

it('schedules the soonest 60 of 80 reminders at launch, once each', async () => {
  const tasks = Array.from({ length: 80 }, (_, index) =>
    buildAssignedTask(new Date(Date.UTC(2027, 1, 1, index)).toISOString()),
  );
  await pushTasks(...[...tasks].reverse());

  const { scheduler } = await launchMemberDevice();

  const actualIds = scheduler.getScheduledNotifications().map(({ id }) => id);
  expect(actualIds).toEqual(tasks.slice(0, 60).map(({ id }) => `task-${id}`));
});

it('completes a save before reconciling', async () => {
  await pushTasks(task);
  const device = await launchMemberDevice();

  await device.enqueueMutations({ type: 'setTaskDone', payload: { id: task.id, done: true } });

  expect(device.listTriggerTimes()).toHaveLength(1);
  await waitUntil(() => device.listTriggerTimes().length === 0);
});

it.each([
  ['saveTask', { dueAt: '2027-01-12T16:00:00.000Z' }, ['2027-01-12T15:00:00.000Z']],
  ['saveTask', { assigneeId: null }, []],
  ['setTaskDone', { done: true }, []],
  ['deleteTask', {}, []],
  ['setJobStatus', { id: JOB_ID, status: 'cancelled' }, []],
  ['deleteJob', { id: JOB_ID }, []],
])('applies %s %j before the app is suspended', async (type, fields, expectedTimes) => {
  await pushTasks(task);
  const device = await launchMemberDevice();

  await owner.pushMutations({ type, payload: { ...task, ...fields } });
  await device.syncNow();
  await device.setForeground(false);

  expect(device.listTriggerTimes()).toEqual(expectedTimes);
});

it('schedules on return from granting permission in Settings', async () => {
  await pushTasks(task);
  const device = await launchMemberDevice({ permissionStatus: 'denied' });
  expect(device.listTriggerTimes()).toEqual([]);

  device.scheduler.setPermissionStatus('granted');
  await device.setForeground(true);

  expect(device.listTriggerTimes()).toHaveLength(1);
});

it.each([
  ['reschedules with', async () => {}, 1],
  ['does not reschedule without', null, 0],
])('%s an exact-alarm setting on foreground', async (_, openExactAlarmSettings, expectedCount) => {
  await pushTasks(task);
  const device = await launchMemberDevice({ openExactAlarmSettings });
  const scheduleSpy = jest.spyOn(device.scheduler, 'scheduleNotification');

  await device.setForeground(true);

  expect(scheduleSpy).toHaveBeenCalledTimes(expectedCount);
});

it('logs a rejected notification and schedules the rest', async () => {
  await pushTasks(task, buildAssignedTask('2027-01-13T14:00:00.000Z'));
  const device = await launchMemberDevice({ permissionStatus: 'denied' });
  const error = new Error('triggerAt must be in the future');
  jest.spyOn(device.scheduler, 'scheduleNotification').mockRejectedValueOnce(error);

  device.scheduler.setPermissionStatus('granted');
  await device.setForeground(true);

  expect(device.listTriggerTimes()).toEqual(['2027-01-13T13:00:00.000Z']);
  expect(device.services.loggedErrors).toEqual([error]);
});
