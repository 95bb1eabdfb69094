import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import { describeCrewConflict, listCrewConflicts } from '../../../src/features/appointments/crew';
import {
  buildAppointment,
  buildJob,
  buildMember,
  buildRecordSet,
  OWNER_ID,
} from '../../helpers/recordBuilders';

const formatter = createFormatter(createHeadlessFakeServices().locale);
const member = buildMember();
const crewMemberIds = [OWNER_ID, member.id];
const storedAppointment = buildAppointment({
  start: '2027-01-12T08:00:00Z',
  end: '2027-01-12T14:00:00Z',
  crewMemberIds,
});

function listConflicts(bookingFields, job = buildJob()) {
  const records = buildRecordSet({
    member: [member],
    job: [job],
    appointment: [storedAppointment],
  });
  return listCrewConflicts(records, buildAppointment({ crewMemberIds, ...bookingFields }));
}

it('names the people, the job and the time of an overlap', () => {
  const [conflict] = listConflicts({ start: '2027-01-12T13:59:00Z', end: '2027-01-13T16:00:00Z' });

  expect(describeCrewConflict(conflict, formatter, '2027-01-11')).toBe(
    'Sam Birch and Tom Reed are already booked on Crown reduction (tomorrow, 08:00 to 14:00).',
  );
});

it.each([
  ['starts when the other ends', { start: storedAppointment.end, end: '2027-01-12T16:00:00Z' }],
  ['ends when the other starts', { start: '2027-01-12T07:00:00Z', end: storedAppointment.start }],
  ['shares no crew', { crewMemberIds: [buildMember().id] }],
  ['is the stored appointment', { id: storedAppointment.id }],
])('finds no conflict for a booking that %s', (_description, bookingFields) => {
  expect(listConflicts(bookingFields)).toEqual([]);
});

it('ignores the appointments of a cancelled job', () => {
  expect(listConflicts({}, buildJob({ status: 'cancelled' }))).toEqual([]);
});
