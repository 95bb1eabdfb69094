import * as v from 'valibot';

import { createRequiredSchema } from '../../core/formSchemas';
import type { IsoInstant } from '../../domain/dates';
import { dateSchema } from '../../domain/fieldSchemas';
import {
  appointmentFields,
  type Appointment,
  type AppointmentType,
  type Job,
  type JobStatus,
} from '../../domain/records/job';
import { JOB_STATUS_SEQUENCE } from '../../domain/rules/jobStatus';
import { getDefaultEnd, getDefaultStart } from './appointmentTimes';

export const appointmentFormSchema = v.pipe(
  v.object({
    ...appointmentFields,
    jobId: createRequiredSchema(appointmentFields.jobId, 'Choose which job this is for'),
  }),
  v.forward(
    v.check(({ start, end }) => end > start, 'The end must be after the start'),
    ['end'],
  ),
);

export type AppointmentInput = v.InferInput<typeof appointmentFormSchema>;
export type AppointmentValues = v.InferOutput<typeof appointmentFormSchema>;

export const DEFAULT_TYPE_BY_JOB_STATUS: Record<JobStatus, AppointmentType> = {
  enquiry: 'consultation',
  consultation: 'consultation',
  quoted: 'work',
  scheduled: 'work',
  in_progress: 'work',
  completed: 'follow_up',
  cancelled: 'follow_up',
};

/** `params` comes from the URL, so an invalid `type` or `date` is ignored. */
export function createAppointmentInput(
  job: Job | undefined,
  params: { type?: string; date?: string },
  currentTime: IsoInstant,
): AppointmentInput {
  const defaultType = job ? DEFAULT_TYPE_BY_JOB_STATUS[job.status] : 'work';
  const type = v.is(appointmentFields.type, params.type) ? params.type : defaultType;
  const date = v.is(dateSchema, params.date) ? params.date : undefined;
  const start = getDefaultStart(type, currentTime, date);
  const end = getDefaultEnd(type, start);
  return { jobId: job?.id ?? null, type, start, end, reminderMinutes: null, crewMemberIds: [] };
}

/** Returns each status that a new appointment of `type` advances the job through, in order. */
export function listStatusesAfterBooking(status: JobStatus, type: AppointmentType): JobStatus[] {
  if (type === 'consultation' && status === 'enquiry') return ['consultation'];
  if (type !== 'work' || status === 'cancelled') return [];
  const startIndex = JOB_STATUS_SEQUENCE.indexOf(status) + 1;
  return JOB_STATUS_SEQUENCE.slice(startIndex, JOB_STATUS_SEQUENCE.indexOf('scheduled') + 1);
}

/** Returns whether `values` books work at a time that `storedAppointment` did not. */
export function isNewWorkBooking(
  { type, start, end }: AppointmentValues,
  storedAppointment: Appointment | undefined,
): boolean {
  if (type !== 'work') return false;
  if (storedAppointment?.type !== 'work') return true;
  return storedAppointment.start !== start || storedAppointment.end !== end;
}
