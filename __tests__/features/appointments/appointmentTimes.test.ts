import {
  getDateRange,
  getDefaultStart,
  shiftEnd,
  sortAppointments,
} from '../../../src/features/appointments/appointmentTimes';

function createInstant(time) {
  return `2027-01-12T${time}:00.000Z`;
}

it.each([
  [undefined, '2027-01-13T08:00:00.000Z'],
  ['2027-01-12', '2027-01-12T11:00:00.000Z'],
  ['2027-01-05', '2027-01-05T08:00:00.000Z'],
  ['2027-03-28', '2027-03-28T07:00:00.000Z'],
])('defaults the start for date %s to %s in London', (date, expectedStart) => {
  expect(getDefaultStart('work', createInstant('10:20'), date)).toBe(expectedStart);
});

it.each([
  ['keeps the duration', '10:30', '14:00', '15:30'],
  ['keeps an end that was picked first', '08:00', '06:00', '08:00'],
  ['replaces an end that is still too early', '08:00', '14:00', '15:00'],
])('%s when the start moves', (_description, end, newStart, expectedEnd) => {
  const appointment = {
    type: 'consultation',
    start: createInstant('09:00'),
    end: createInstant(end),
  };

  expect(shiftEnd(appointment, createInstant(newStart))).toBe(createInstant(expectedEnd));
});

it('excludes the date that begins when an appointment ends', () => {
  const interval = { start: createInstant('20:00'), end: '2027-01-13T00:00:00.000Z' };

  expect(getDateRange(interval).endDate).toBe('2027-01-12');
});

it('sorts upcoming appointments before past ones', () => {
  const [first, second, third, fourth] = ['08', '09', '11', '12'].map((hour) => ({
    start: createInstant(`${hour}:00`),
    end: createInstant(`${hour}:30`),
  }));

  expect(sortAppointments([fourth, first, third, second], createInstant('10:00'))).toEqual([
    third,
    fourth,
    second,
    first,
  ]);
});
