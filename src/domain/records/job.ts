import * as v from 'valibot';

import {
  addressSchema,
  createDecimalSchema,
  dateSchema,
  defaultToNull,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  optionalShortTextSchema,
  shortTextSchema,
} from '../fieldSchemas';
import { MAX_PRICE } from '../limits';

export const JOB_STATUSES = [
  'enquiry',
  'consultation',
  'quoted',
  'scheduled',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export const APPOINTMENT_TYPES = ['consultation', 'work', 'follow_up'] as const;
export const REMINDER_OFFSETS_MINUTES = [15, 60, 1440] as const;
export const PROTECTION_TYPES = ['preservation_order', 'conservation_area', 'permit'] as const;
export const CONSENT_STATES = ['not_applied', 'pending', 'granted', 'refused'] as const;

export const jobStatusSchema = v.picklist(JOB_STATUSES);
export const quotedAmountSchema = createDecimalSchema(0, MAX_PRICE, 2);
const reminderMinutesSchema = defaultToNull(v.picklist(REMINDER_OFFSETS_MINUTES));

export const treeProtectionSchema = v.object({
  type: v.picklist(PROTECTION_TYPES),
  consentState: v.picklist(CONSENT_STATES),
  reference: optionalShortTextSchema,
  validFrom: defaultToNull(dateSchema),
  validUntil: defaultToNull(dateSchema),
});

export const jobFields = {
  clientId: idSchema,
  title: nameSchema,
  description: v.nullish(noteSchema, ''),
  siteAddress: v.nullish(addressSchema, ''),
  siteLat: defaultToNull(v.pipe(v.number(), v.minValue(-90), v.maxValue(90))),
  siteLng: defaultToNull(v.pipe(v.number(), v.minValue(-180), v.maxValue(180))),
  /** Before tax. */
  quotedAmount: defaultToNull(quotedAmountSchema),
  status: v.optional(jobStatusSchema, 'enquiry'),
};

export const jobSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  ...jobFields,
  treeProtection: defaultToNull(treeProtectionSchema),
  createdBy: idSchema,
  updatedAt: instantSchema,
});

export const appointmentFields = {
  jobId: idSchema,
  type: v.picklist(APPOINTMENT_TYPES),
  start: instantSchema,
  end: instantSchema,
  reminderMinutes: reminderMinutesSchema,
  crewMemberIds: v.optional(idListSchema, []),
};

export const appointmentSchema = v.object({ id: idSchema, ...appointmentFields });

export const taskFields = {
  jobId: idSchema,
  title: nameSchema,
  assigneeId: defaultToNull(idSchema),
  dueAt: defaultToNull(instantSchema),
  reminderMinutes: reminderMinutesSchema,
};

export const taskSchema = v.object({
  id: idSchema,
  ...taskFields,
  done: v.optional(v.boolean(), false),
  doneAt: defaultToNull(instantSchema),
});

export const sitePhotoFields = {
  jobId: idSchema,
  photoId: idSchema,
  caption: v.nullish(shortTextSchema, ''),
  takenAt: instantSchema,
};

export const sitePhotoSchema = v.object({ id: idSchema, ...sitePhotoFields, addedBy: idSchema });

export type JobStatus = (typeof JOB_STATUSES)[number];
export type AppointmentType = (typeof APPOINTMENT_TYPES)[number];
export type ReminderMinutes = (typeof REMINDER_OFFSETS_MINUTES)[number];
export type TreeProtection = v.InferOutput<typeof treeProtectionSchema>;
export type Job = v.InferOutput<typeof jobSchema>;
export type Appointment = v.InferOutput<typeof appointmentSchema>;
export type Task = v.InferOutput<typeof taskSchema>;
export type SitePhoto = v.InferOutput<typeof sitePhotoSchema>;
