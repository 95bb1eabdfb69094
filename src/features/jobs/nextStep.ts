import type { Appointment, AppointmentType, JobStatus } from '../../domain/records/job';
import type { Role } from '../../domain/records/team';
import { listStatusTransitions } from '../../domain/rules/jobStatus';

export type NextStepKind =
  | 'bookConsultation'
  | 'moveToConsultation'
  | 'recordQuote'
  | 'bookWork'
  | 'moveToScheduled'
  | 'startWork'
  | 'completeJob'
  | 'createInvoice';

interface JobProgress {
  status: JobStatus;
  appointments: readonly Appointment[];
  hasInvoice: boolean;
}

/** Returns the action that advances the job, or null when `role` has none. */
export function findNextStep(
  { status, appointments, hasInvoice }: JobProgress,
  role: Role,
): NextStepKind | null {
  if (listStatusTransitions(status, role).length === 0) return null;

  function isBooked(type: AppointmentType): boolean {
    return appointments.some((appointment) => appointment.type === type);
  }

  switch (status) {
    case 'enquiry':
      return isBooked('consultation') || isBooked('work')
        ? 'moveToConsultation'
        : 'bookConsultation';
    case 'consultation':
      return 'recordQuote';
    case 'quoted':
      return isBooked('work') ? 'moveToScheduled' : 'bookWork';
    case 'scheduled':
      return 'startWork';
    case 'in_progress':
      return 'completeJob';
    case 'completed':
      return hasInvoice ? null : 'createInvoice';
    case 'cancelled':
      return null;
  }
}
