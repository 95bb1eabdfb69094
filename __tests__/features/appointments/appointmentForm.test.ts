import * as v from 'valibot';

import {
  appointmentFormSchema,
  createAppointmentInput,
  isNewWorkBooking,
  listStatusesAfterBooking,
} from '../../../src/features/appointments/appointmentForm';
import { buildAppointment, buildJob } from '../../helpers/recordBuilders';

const appointment = buildAppointment();

it('rejects an end that equals the start', () => {
  const { issues } = v.safeParse(appointmentFormSchema, { ...appointment, end: appointment.start });

  expect(issues).toMatchObject([
    { message: 'The end must be after the start', path: [{ key: 'end' }] },
  ]);
});

it('ignores an invalid type and date in the URL', () => {
  const input = createAppointmentInput(
    buildJob(),
    { type: 'lunch', date: '2027-02-31' },
    '2027-01-12T10:00:00.000Z',
  );

  expect(input).toMatchObject({ type: 'consultation', start: '2027-01-13T09:00:00.000Z' });
});

it.each([
  ['enquiry', 'consultation', ['consultation']],
  ['quoted', 'work', ['scheduled']],
  ['enquiry', 'work', ['consultation', 'quoted', 'scheduled']],
  ['scheduled', 'work', []],
  ['completed', 'work', []],
  ['cancelled', 'work', []],
])('at status %s, booking type %s advances through %j', (status, type, expectedStatuses) => {
  expect(listStatusesAfterBooking(status, type)).toEqual(expectedStatuses);
});

it.each([
  ['new work', true, {}, undefined],
  ['a new consultation', false, { type: 'consultation' }, undefined],
  ['extended work', true, { end: '2027-02-01T16:00:00.000Z' }, appointment],
  ['a changed reminder', false, { reminderMinutes: 60 }, appointment],
])('isNewWorkBooking for %s returns %s', (_description, isExpected, changes, storedAppointment) => {
  expect(isNewWorkBooking({ ...appointment, ...changes }, storedAppointment)).toBe(isExpected);
});
