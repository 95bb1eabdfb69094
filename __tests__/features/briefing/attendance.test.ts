import { getAttendance } from '../../../src/features/briefing/attendance';
import {
  buildAcknowledgement,
  buildAppointment,
  buildRecordSet,
  buildSignedAssessment,
  OWNER_ID,
} from '../../helpers/recordBuilders';

const APPOINTMENT_DATE = '2027-01-12';

it.each([
  [1, 0],
  [2, 1],
])(
  'after a briefing on revision 1, revision %i has %i unbriefed members',
  (revision, expectedCount) => {
    const records = buildRecordSet({ briefingAcknowledgement: [buildAcknowledgement()] });

    const attendance = getAttendance(
      records,
      buildSignedAssessment({ revision }),
      APPOINTMENT_DATE,
    );

    expect(attendance.unbriefedMembers).toHaveLength(expectedCount);
  },
);

it.each([
  ['work', APPOINTMENT_DATE, 1],
  ['work', '2027-01-13', 0],
  ['consultation', APPOINTMENT_DATE, 0],
])(
  'a %s appointment on 12 January gives, on %s, %i unbriefed crew',
  (type, currentDate, expectedCount) => {
    const records = buildRecordSet({
      appointment: [buildAppointment({ type, crewMemberIds: [OWNER_ID] })],
    });

    const attendance = getAttendance(records, buildSignedAssessment(), currentDate);

    expect(attendance.unbriefedCrew).toHaveLength(expectedCount);
  },
);

it('omits the crew of work that ended at the previous midnight', () => {
  const records = buildRecordSet({
    appointment: [buildAppointment({ end: '2027-01-13T00:00:00.000Z', crewMemberIds: [OWNER_ID] })],
  });

  const attendance = getAttendance(records, buildSignedAssessment(), '2027-01-13');

  expect(attendance.unbriefedCrew).toEqual([]);
});
