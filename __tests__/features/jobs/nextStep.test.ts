import { findNextStep } from '../../../src/features/jobs/nextStep';
import { buildAppointment } from '../../helpers/recordBuilders';

it.each([
  ['enquiry', 'bookConsultation', null],
  ['consultation', 'recordQuote', null],
  ['quoted', 'bookWork', null],
  ['scheduled', 'startWork', 'startWork'],
  ['in_progress', 'completeJob', 'completeJob'],
  ['completed', 'createInvoice', null],
  ['cancelled', null, null],
])('at status %s returns %s for the owner and %s for a member', (status, ownerStep, memberStep) => {
  const progress = { status, appointments: [], hasInvoice: false };

  expect(findNextStep(progress, 'owner')).toBe(ownerStep);
  expect(findNextStep(progress, 'member')).toBe(memberStep);
});

it.each([
  ['enquiry', 'consultation', 'moveToConsultation'],
  ['quoted', 'consultation', 'bookWork'],
  ['quoted', 'work', 'moveToScheduled'],
])('at status %s with a %s appointment returns %s', (status, type, expectedStep) => {
  const appointments = [buildAppointment({ type })];

  expect(findNextStep({ status, appointments, hasInvoice: false }, 'owner')).toBe(expectedStep);
});

it('returns null for a completed job with an invoice', () => {
  expect(
    findNextStep({ status: 'completed', appointments: [], hasInvoice: true }, 'owner'),
  ).toBeNull();
});
