import { RuleError } from '../errors';
import type { JobStatus } from '../records/job';
import type { Role } from '../records/team';

/** The statuses of a job that is not cancelled, in order. */
export const JOB_STATUS_SEQUENCE: readonly JobStatus[] = [
  'enquiry',
  'consultation',
  'quoted',
  'scheduled',
  'in_progress',
  'completed',
];

/** A call-out skips the early steps, so a new job may start at any of these. */
export const INITIAL_JOB_STATUSES: readonly JobStatus[] = [
  'enquiry',
  'consultation',
  'quoted',
  'scheduled',
];

const OWNER_TRANSITIONS: Record<JobStatus, JobStatus[]> = {
  enquiry: ['consultation', 'cancelled'],
  consultation: ['quoted', 'cancelled'],
  quoted: ['scheduled', 'cancelled'],
  scheduled: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: ['in_progress'],
  cancelled: [],
};

const MEMBER_TRANSITIONS: Partial<Record<JobStatus, JobStatus[]>> = {
  scheduled: ['in_progress'],
  in_progress: ['completed'],
};

/** Returns the statuses that `role` may move a job to from `status`. */
export function listStatusTransitions(status: JobStatus, role: Role): JobStatus[] {
  return role === 'owner' ? OWNER_TRANSITIONS[status] : (MEMBER_TRANSITIONS[status] ?? []);
}

export function isOpenStatus(status: JobStatus): boolean {
  return status !== 'completed' && status !== 'cancelled';
}

interface StatusTransition {
  from: JobStatus;
  to: JobStatus;
  role: Role;
  hasSignedAssessment: boolean;
}

/** Returns the rule that the transition violates, or null when it is allowed. */
export function validateStatusTransition(transition: StatusTransition): RuleError | null {
  const { from, to, role, hasSignedAssessment } = transition;
  const isMemberTarget = to === 'completed' || (to === 'in_progress' && from !== 'completed');

  if (role === 'member' && !isMemberTarget) {
    return new RuleError('forbidden', `role member cannot move a job from ${from} to ${to}`);
  }
  if (from === to) return null;
  if (!listStatusTransitions(from, role).includes(to)) {
    return new RuleError('illegal_status_transition', `status cannot move from ${from} to ${to}`);
  }
  if (to === 'in_progress' && !hasSignedAssessment) {
    return new RuleError('assessment_required', 'status in_progress requires a signed assessment');
  }
  return null;
}
