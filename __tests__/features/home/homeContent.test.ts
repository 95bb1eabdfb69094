import { randomUUID } from 'node:crypto';

import {
  getTodayAgenda,
  listOverdueTasks,
  sortGearForMember,
} from '../../../src/features/home/homeContent';
import {
  buildAppointment,
  buildGearItem,
  buildJob,
  buildMember,
  buildRecordSet,
  buildTask,
} from '../../helpers/recordBuilders';

const CURRENT_TIME = '2027-01-12T10:00:00.000Z';
const member = buildMember();

/** `start` and `end` are `DDTHH` in January 2027. */
function buildJanuaryAppointment(start, end, fields = {}) {
  return buildAppointment({
    start: `2027-01-${start}:00:00Z`,
    end: `2027-01-${end}:00:00Z`,
    ...fields,
  });
}

describe('getTodayAgenda', () => {
  function getAgenda(appointment, job = [buildJob()]) {
    return getTodayAgenda(buildRecordSet({ appointment, job }), member, CURRENT_TIME);
  }

  it('features the earliest appointment that has not ended', () => {
    const ended = buildJanuaryAppointment('12T08', '12T10');
    const running = buildJanuaryAppointment('12T09', '12T11');
    const upcoming = buildJanuaryAppointment('12T15', '12T16');

    const { featuredEntry, otherEntries } = getAgenda([upcoming, running, ended]);

    expect(featuredEntry.appointment).toBe(running);
    expect(otherEntries.map(({ appointment }) => appointment)).toEqual([ended, upcoming]);
  });

  it('features the member’s own appointment before an earlier one', () => {
    const own = buildJanuaryAppointment('12T15', '12T16', { crewMemberIds: [member.id] });

    expect(getAgenda([buildAppointment(), own]).featuredEntry.appointment).toBe(own);
  });

  it('features an appointment that started on an earlier date', () => {
    const multiDay = buildJanuaryAppointment('11T08', '13T16');

    expect(getAgenda([multiDay]).featuredEntry.appointment).toBe(multiDay);
  });

  it.each([
    ['completed', 'work', false],
    ['completed', 'follow_up', true],
    ['cancelled', 'follow_up', false],
  ])('for a %s job, features a %s appointment: %s', (status, type, isFeatured) => {
    const { featuredEntry } = getAgenda([buildAppointment({ type })], [buildJob({ status })]);

    expect(featuredEntry !== undefined).toBe(isFeatured);
  });

  it('returns the next appointment when today has none', () => {
    const next = buildJanuaryAppointment('13T00', '13T09');

    const agenda = getAgenda([buildJanuaryAppointment('20T08', '20T09'), next]);

    expect(agenda).toMatchObject({ featuredEntry: undefined, laterEntry: { appointment: next } });
  });

  it.each([
    ['on the same date', '13', true],
    ['on a later date', '20', false],
  ])('prefers the member’s own next appointment %s: %s', (_, day, isPreferred) => {
    const own = buildJanuaryAppointment(`${day}T14`, `${day}T15`, { crewMemberIds: [member.id] });

    const { laterEntry } = getAgenda([buildJanuaryAppointment('13T08', '13T09'), own]);

    expect(laterEntry.appointment === own).toBe(isPreferred);
  });

  it('lists each job in progress that is not featured', () => {
    const unbookedJob = buildJob({ id: randomUUID(), status: 'in_progress' });

    const agenda = getAgenda(
      [buildAppointment()],
      [buildJob({ status: 'in_progress' }), unbookedJob],
    );

    expect(agenda.otherJobsInProgress).toEqual([unbookedJob]);
  });
});

describe('listOverdueTasks', () => {
  const dueAt = '2027-01-11T16:00:00.000Z';

  function listTasks(task, job = [buildJob()]) {
    return listOverdueTasks(buildRecordSet({ task, job }), member, CURRENT_TIME);
  }

  it('lists the member’s own first, then the oldest', () => {
    const own = buildTask({ dueAt, assigneeId: member.id });
    const oldest = buildTask({ dueAt: '2027-01-02T16:00:00.000Z' });
    const recent = buildTask({ dueAt });

    expect(listTasks([recent, oldest, own])).toEqual([own, oldest, recent]);
  });

  it.each([
    ['due a minute ago', { dueAt: '2027-01-12T09:59:00.000Z' }, 1],
    ['due later today', { dueAt: '2027-01-12T10:01:00.000Z' }, 0],
    ['without a due time', {}, 0],
    ['done within the undo window', { dueAt, done: true, doneAt: '2027-01-12T10:00:40.000Z' }, 1],
    ['done before the undo window', { dueAt, done: true, doneAt: '2027-01-12T09:58:00.000Z' }, 0],
    ['done by a clock a year ahead', { dueAt, done: true, doneAt: '2028-01-12T10:00:00.000Z' }, 0],
  ])('counts a task %s', (_, fields, expectedCount) => {
    expect(listTasks([buildTask(fields)])).toHaveLength(expectedCount);
  });

  it('omits the tasks of a cancelled job', () => {
    expect(listTasks([buildTask({ dueAt })], [buildJob({ status: 'cancelled' })])).toEqual([]);
  });
});

describe('sortGearForMember', () => {
  it('orders quarantined gear, then the member’s own, then the rest', () => {
    const quarantined = { status: 'quarantined', gearItem: buildGearItem() };
    const overdue = { status: 'overdue', gearItem: buildGearItem() };
    const own = { status: 'due_soon', gearItem: buildGearItem({ issuedToId: member.id }) };

    expect(sortGearForMember([quarantined, overdue, own], member)).toEqual([
      quarantined,
      own,
      overdue,
    ]);
  });

  it('orders the member’s gear that only needs a service after gear that is due', () => {
    const own = { status: 'ok', gearItem: buildGearItem({ issuedToId: member.id }) };
    const dueSoon = { status: 'due_soon', gearItem: buildGearItem() };

    expect(sortGearForMember([own, dueSoon], member)).toEqual([dueSoon, own]);
  });
});
