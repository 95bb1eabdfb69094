import { getMonthStart, listMonthWeeks } from '../../../src/features/schedule/monthLayout';
import {
  listUpcomingAppointmentIds,
  mapMonthEntries,
} from '../../../src/features/schedule/scheduleEntries';
import {
  buildAppointment,
  buildJob,
  buildMember,
  buildOwner,
  buildRecordSet,
} from '../../helpers/recordBuilders';
import { runInTimeZone } from '../../helpers/runInTimeZone';

function listBookedDates(
  appointmentFields,
  { member = null, status = 'scheduled', monthStart = '2027-01-01' } = {},
) {
  const records = buildRecordSet({
    appointment: [buildAppointment(appointmentFields)],
    job: [buildJob({ status })],
  });
  const entriesByDate = mapMonthEntries(records, member, monthStart);
  return [...entriesByDate.keys()].filter((date) => entriesByDate.get(date).length > 0);
}

describe('month layout', () => {
  it.each([
    ['2027-01-01', 1, '2026-12-28', '2027-01-31'],
    ['2027-01-01', 0, '2026-12-27', '2027-02-06'],
    ['2027-01-01', 6, '2026-12-26', '2027-02-05'],
    ['2027-02-01', 1, '2027-02-01', '2027-02-28'],
  ])('covers %s in weeks from weekday %i', (monthStart, firstWeekdayIndex, firstDate, lastDate) => {
    const dates = listMonthWeeks(monthStart, firstWeekdayIndex).flat();

    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  });

  it.each([
    [1, '2027-02-01'],
    [-1, '2026-12-01'],
  ])('moves %i month from 31 January', (monthOffset, expectedDate) => {
    expect(getMonthStart('2027-01-31', monthOffset)).toBe(expectedDate);
  });
});

describe('mapMonthEntries', () => {
  it.each([
    [
      'spans days',
      '2027-01-12T08:00:00Z',
      '2027-01-14T09:00:00Z',
      ['2027-01-12', '2027-01-13', '2027-01-14'],
    ],
    [
      'starts in the previous month',
      '2026-12-30T08:00:00Z',
      '2027-01-01T09:00:00Z',
      ['2027-01-01'],
    ],
    ['ends in the next month', '2027-01-31T23:00:00Z', '2027-02-02T09:00:00Z', ['2027-01-31']],
    ['ends at midnight', '2027-01-12T20:00:00Z', '2027-01-13T00:00:00Z', ['2027-01-12']],
  ])('lists the dates of an appointment that %s', (_, start, end, expectedDates) => {
    expect(listBookedDates({ start, end })).toEqual(expectedDates);
  });

  it('uses the local date during daylight saving', () => {
    const interval = { start: '2027-06-30T23:15:00Z', end: '2027-06-30T23:45:00Z' };

    expect(listBookedDates(interval, { monthStart: '2027-07-01' })).toEqual(['2027-07-01']);
  });

  it('omits a cancelled job', () => {
    expect(listBookedDates({}, { status: 'cancelled' })).toEqual([]);
  });

  const climber = buildMember();
  it.each([
    ['a member on the crew', climber, [climber.id], 1],
    ['a member when there is no crew', climber, [], 0],
    ['the owner when there is no crew', buildOwner(), [], 1],
    ['the owner outside the crew', buildOwner(), [climber.id], 0],
  ])('filters for %s', (_, member, crewMemberIds, expectedCount) => {
    expect(listBookedDates({ crewMemberIds }, { member })).toHaveLength(expectedCount);
  });
});

it.each([
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00.000Z', '2027-03-15T07:00:00.000Z'],
  ['Australia/Sydney', '2027-04-04', '2027-04-03T13:00:00.000Z', '2027-04-04T14:00:00.000Z'],
])('bounds a clock-change date by local midnights in %s', (timeZone, date, start, end) => {
  expect(runInTimeZone(timeZone, 'src/domain/rules/agenda.ts', 'getTimeRange', date)).toEqual({
    start,
    end,
  });
});

it('counts an appointment as upcoming until it ends', () => {
  const running = buildAppointment();
  const ended = buildAppointment({ end: '2027-01-12T09:00:00Z' });
  const records = buildRecordSet({ appointment: [running, ended], job: [buildJob()] });

  expect(listUpcomingAppointmentIds(records, null, '2027-01-12T10:00:00.000Z')).toEqual([
    running.id,
  ]);
});
