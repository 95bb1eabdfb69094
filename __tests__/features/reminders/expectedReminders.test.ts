import { randomUUID } from 'node:crypto';

import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import { listExpectedReminders } from '../../../src/features/reminders/expectedReminders';
import {
  buildAppointment,
  buildGearItem,
  buildInspection,
  buildJob,
  buildMember,
  buildOwner,
  buildRecordSet,
  buildTask,
  GEAR_ID,
  JOB_ID,
} from '../../helpers/recordBuilders';

const formatter = createFormatter(createHeadlessFakeServices().locale);
const membersByName = { owner: buildOwner(), assignee: buildMember(), teammate: buildMember() };
const ASSIGNEE_ID = membersByName.assignee.id;
const TASK_FIELDS = { dueAt: '2027-01-12T14:00:00.000Z', reminderMinutes: 60 };
const GEAR_FIELDS = { firstUseDate: '2027-01-01', inspectionIntervalDays: 30 };

function listReminders(
  recordsByEntity,
  { member = membersByName.owner, currentTime = '2027-01-10T09:00:00.000Z' } = {},
) {
  const records = buildRecordSet({ job: [buildJob()], ...recordsByEntity });
  return listExpectedReminders({ records, member, currentTime, formatter });
}

describe('recipients', () => {
  it.each([
    [
      'an appointment with a crew',
      { appointment: [buildAppointment({ reminderMinutes: 15, crewMemberIds: [ASSIGNEE_ID] })] },
      ['owner', 'assignee'],
    ],
    [
      'an appointment without a crew',
      { appointment: [buildAppointment({ reminderMinutes: 15 })] },
      ['owner', 'assignee', 'teammate'],
    ],
    [
      'an assigned task',
      { task: [buildTask({ ...TASK_FIELDS, assigneeId: ASSIGNEE_ID })] },
      ['owner', 'assignee'],
    ],
    ['an unassigned task', { task: [buildTask(TASK_FIELDS)] }, ['owner']],
    [
      'issued gear',
      { gearItem: [buildGearItem({ ...GEAR_FIELDS, issuedToId: ASSIGNEE_ID })] },
      ['owner', 'assignee'],
    ],
    ['shared gear', { gearItem: [buildGearItem(GEAR_FIELDS)] }, ['owner', 'assignee', 'teammate']],
  ])('selects the recipients of %s', (_, recordsByEntity, expectedNames) => {
    const actualNames = Object.keys(membersByName).filter(
      (name) => listReminders(recordsByEntity, { member: membersByName[name] }).length > 0,
    );

    expect(actualNames).toEqual(expectedNames);
  });
});

describe('appointments and tasks', () => {
  it.each([
    [15, '2027-01-12T07:45:00.000Z', 'Work today at 08:00 · 14 Mill Lane, Ludlow'],
    [60, '2027-01-12T07:00:00.000Z', 'Work today at 08:00 · 14 Mill Lane, Ludlow'],
    [1440, '2027-01-11T08:00:00.000Z', 'Work tomorrow at 08:00 · 14 Mill Lane, Ludlow'],
  ])('triggers %i minutes before an appointment', (reminderMinutes, triggerAt, body) => {
    const reminders = listReminders({ appointment: [buildAppointment({ reminderMinutes })] });

    expect(reminders).toMatchObject([
      { title: 'Crown reduction', body, triggerAt, target: { screen: 'job', id: JOB_ID } },
    ]);
  });

  it('keeps the task reminder of a completed job', () => {
    const reminders = listReminders({
      job: [buildJob({ status: 'completed' })],
      task: [buildTask(TASK_FIELDS)],
    });

    expect(reminders).toMatchObject([{ body: 'Due today at 14:00 · Crown reduction' }]);
  });

  it.each([
    ['an appointment without an offset', { appointment: [buildAppointment()] }],
    ['a done task', { task: [buildTask({ ...TASK_FIELDS, done: true })] }],
    ['a task without a due time', { task: [buildTask({ reminderMinutes: 60 })] }],
    [
      'a past trigger time',
      { task: [buildTask({ ...TASK_FIELDS, dueAt: '2027-01-10T09:30:00.000Z' })] },
    ],
    [
      'work that was completed early',
      {
        job: [buildJob({ status: 'completed' })],
        appointment: [buildAppointment({ type: 'work', reminderMinutes: 15 })],
      },
    ],
    [
      'a cancelled job',
      {
        job: [buildJob({ status: 'cancelled' })],
        task: [buildTask(TASK_FIELDS)],
        appointment: [buildAppointment({ reminderMinutes: 15 })],
      },
    ],
  ])('omits %s', (_, recordsByEntity) => {
    expect(listReminders(recordsByEntity)).toEqual([]);
  });
});

describe('gear', () => {
  it('triggers at 07:00 local time during daylight saving', () => {
    const reminders = listReminders({
      gearItem: [buildGearItem()],
      gearInspection: [buildInspection({ date: '2027-01-01' })],
    });

    expect(reminders).toMatchObject([
      {
        title: 'Inspection due today',
        triggerAt: '2027-06-30T06:00:00.000Z',
        target: { screen: 'gearItem', id: GEAR_ID },
      },
    ]);
  });

  it('combines the items that are due on one date', () => {
    const gearItem = [5, 4, 3, 2, 1].map((number) =>
      buildGearItem({ ...GEAR_FIELDS, id: randomUUID(), name: `Rope ${number}` }),
    );

    expect(listReminders({ gearItem })).toMatchObject([
      {
        title: '5 gear items due today',
        body: 'Rope 1, Rope 2, Rope 3 and 2 more',
        target: { screen: 'gearList' },
      },
    ]);
  });

  it.each([
    [{ serviceIntervalDays: 20 }, ['Service due today', 'Inspection due today']],
    [{ retireByDate: '2027-01-20' }, ['Retirement due today']],
    [{ retireByDate: '2027-01-31' }, ['Retirement due today']],
    [{ retiredAt: '2027-01-05T09:00:00.000Z' }, []],
    [{ inspectionIntervalDays: 9 }, []],
  ])('maps an item with %j to %j', (fields, expectedTitles) => {
    const reminders = listReminders({ gearItem: [buildGearItem({ ...GEAR_FIELDS, ...fields })] });

    expect(reminders.map(({ title }) => title)).toEqual(expectedTitles);
  });
});
