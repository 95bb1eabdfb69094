import { JOB_STATUSES } from '../../../src/domain/records/job';
import {
  isOpenStatus,
  listStatusTransitions,
  validateStatusTransition,
} from '../../../src/domain/rules/jobStatus';

function getViolationCode(from, to, role, hasSignedAssessment = true) {
  return validateStatusTransition({ from, to, role, hasSignedAssessment })?.code;
}

describe('validateStatusTransition', () => {
  it.each([
    ['owner', 'enquiry', ['consultation', 'cancelled']],
    ['owner', 'consultation', ['quoted', 'cancelled']],
    ['owner', 'quoted', ['scheduled', 'cancelled']],
    ['owner', 'scheduled', ['in_progress', 'cancelled']],
    ['owner', 'in_progress', ['completed', 'cancelled']],
    ['owner', 'completed', ['in_progress']],
    ['owner', 'cancelled', []],
    ['member', 'enquiry', []],
    ['member', 'consultation', []],
    ['member', 'quoted', []],
    ['member', 'scheduled', ['in_progress']],
    ['member', 'in_progress', ['completed']],
    ['member', 'completed', []],
    ['member', 'cancelled', []],
  ])('allows role %s to move %s only to %j', (role, from, expectedStatuses) => {
    const allowedStatuses = JOB_STATUSES.filter(
      (to) => to !== from && getViolationCode(from, to, role) === undefined,
    );

    expect(allowedStatuses).toEqual(expectedStatuses);
    expect(listStatusTransitions(from, role)).toEqual(expectedStatuses);
  });

  it.each([
    ['owner', 'enquiry', 'quoted', 'illegal_status_transition'],
    ['member', 'scheduled', 'completed', 'illegal_status_transition'],
    ['member', 'scheduled', 'cancelled', 'forbidden'],
    ['member', 'completed', 'in_progress', 'forbidden'],
  ])('rejects role %s moving %s to %s with %s', (role, from, to, expectedCode) => {
    expect(getViolationCode(from, to, role)).toBe(expectedCode);
  });

  it.each(JOB_STATUSES)('allows the owner to set %s again', (status) => {
    expect(getViolationCode(status, status, 'owner')).toBeUndefined();
  });

  it.each(['owner', 'member'])('requires a signed assessment for role %s to start work', (role) => {
    expect(getViolationCode('scheduled', 'in_progress', role, false)).toBe('assessment_required');
  });
});

describe('isOpenStatus', () => {
  it('is false only for completed and cancelled', () => {
    expect(JOB_STATUSES.filter((status) => !isOpenStatus(status))).toEqual([
      'completed',
      'cancelled',
    ]);
  });
});
