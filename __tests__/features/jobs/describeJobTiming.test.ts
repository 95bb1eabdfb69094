import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import { describeJobTiming } from '../../../src/features/jobs/describeJobTiming';
import { buildAppointment, buildJob } from '../../helpers/recordBuilders';

const formatter = createFormatter(createHeadlessFakeServices().locale);
const entry = {
  job: buildJob(),
  nextAppointment: buildAppointment({
    start: '2027-01-11T07:30:00.000Z',
    end: '2027-01-13T16:00:00.000Z',
  }),
};

it.each([
  ['2027-01-11', 'Today, 07:30'],
  ['2027-01-12', 'Until tomorrow, 16:00'],
])('on %s describes an appointment from 11 to 13 January as "%s"', (currentDate, expectedText) => {
  expect(describeJobTiming(entry, formatter, currentDate)).toBe(expectedText);
});
