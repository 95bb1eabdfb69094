import { randomUUID } from 'node:crypto';

import {
  collectAssignedJobIds,
  groupByAssignment,
  groupByFilter,
  listJobEntries,
  searchJobEntries,
  sortJobEntries,
} from '../../../src/features/jobs/jobList';
import {
  buildAppointment,
  buildClient,
  buildJob,
  buildMember,
  buildOwner,
  buildRecordSet,
  buildTask,
  OWNER_ID,
} from '../../helpers/recordBuilders';

const CURRENT_TIME = '2027-01-12T10:00:00.000Z';

function createJob(title, fields = {}) {
  return buildJob({ id: randomUUID(), title, ...fields });
}

function createAppointment(job, date, fields = {}) {
  return buildAppointment({
    jobId: job.id,
    start: `${date}T08:00:00Z`,
    end: `${date}T16:00:00Z`,
    ...fields,
  });
}

function listEntries(records) {
  return listJobEntries(buildRecordSet(records), CURRENT_TIME);
}

function listGroups(records, member) {
  const assignedJobIds = collectAssignedJobIds(buildRecordSet(records), member);
  return groupByAssignment(sortJobEntries(listEntries(records)), assignedJobIds);
}

function listTitles(entries) {
  return entries.map(({ job }) => job.title);
}

describe('sortJobEntries', () => {
  it('sorts by what is next, then by the last update', () => {
    const stale = createJob('stale');
    const recent = createJob('recent', { updatedAt: '2027-01-11T09:00:00Z' });
    const later = createJob('later');
    const ongoing = createJob('ongoing');
    const started = createJob('started', { status: 'in_progress' });

    const entries = listEntries({
      job: [stale, recent, later, ongoing, started],
      appointment: [
        createAppointment(stale, '2027-01-02'),
        createAppointment(later, '2027-01-20'),
        createAppointment(ongoing, '2027-01-25'),
        createAppointment(ongoing, '2027-01-12'),
      ],
    });

    expect(listTitles(sortJobEntries(entries))).toEqual([
      'started',
      'ongoing',
      'later',
      'recent',
      'stale',
    ]);
  });
});

describe('listJobEntries', () => {
  it('gives a cancelled job no next appointment', () => {
    const job = buildJob({ status: 'cancelled' });

    const [entry] = listEntries({
      job: [job],
      appointment: [createAppointment(job, '2027-01-20')],
    });

    expect(entry.nextAppointment).toBeUndefined();
  });
});

describe('searchJobEntries', () => {
  it.each([
    ['CAFE noel', 1],
    ['ludlow', 1],
    [' crown  mill ', 1],
    ['crown willow', 0],
  ])('matches query "%s" with %i jobs', (query, expectedCount) => {
    const entries = listEntries({
      job: [buildJob()],
      client: [buildClient({ name: 'Café Noël' })],
    });

    expect(searchJobEntries(entries, query)).toHaveLength(expectedCount);
  });
});

describe('groupByFilter', () => {
  it.each([
    ['open', ['quoted']],
    ['completed', ['completed']],
    ['all', ['quoted', 'completed', 'cancelled']],
  ])('lists the jobs of filter %s', (filter, expectedTitles) => {
    const job = ['quoted', 'completed', 'cancelled'].map((status) => createJob(status, { status }));

    expect(listTitles(groupByFilter(listEntries({ job })).get(filter))).toEqual(expectedTitles);
  });
});

describe('groupByAssignment', () => {
  it('lists first the jobs where a member is an assignee or on the crew', () => {
    const member = buildMember();
    const job = ['other', 'task', 'crew'].map((title) => createJob(title));
    const task = [buildTask({ jobId: job[1].id, assigneeId: member.id })];
    const appointment = [createAppointment(job[2], '2027-01-20', { crewMemberIds: [member.id] })];

    const groups = listGroups({ job, task, appointment }, member);

    expect(groups.map(({ title, items }) => [title, listTitles(items)])).toEqual([
      ['Your jobs', ['crew', 'task']],
      ['Other jobs', ['other']],
    ]);
  });

  it('does not split the list of the owner', () => {
    const records = { job: [buildJob()], task: [buildTask({ assigneeId: OWNER_ID })] };

    expect(listGroups(records, buildOwner())).toEqual([{ items: listEntries(records) }]);
  });
});
