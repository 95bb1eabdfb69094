import * as v from 'valibot';

import {
  assessmentSchema,
  briefingAcknowledgementSchema,
  hazardReportSchema,
  hazardSchema,
} from './assessment';
import { clientSchema } from './client';
import { gearInspectionSchema, gearItemSchema, gearServiceSchema } from './gear';
import { invoiceSchema } from './invoice';
import { appointmentSchema, jobSchema, sitePhotoSchema, taskSchema } from './job';
import { memberSchema, teamSchema } from './team';

/** Every synced entity. A parent comes before its children. */
export const ENTITY_NAMES = [
  'team',
  'member',
  'client',
  'job',
  'appointment',
  'task',
  'sitePhoto',
  'assessment',
  'hazard',
  'hazardReport',
  'briefingAcknowledgement',
  'gearItem',
  'gearInspection',
  'gearService',
  'invoice',
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];

const schemaByEntity = {
  team: teamSchema,
  member: memberSchema,
  client: clientSchema,
  job: jobSchema,
  appointment: appointmentSchema,
  task: taskSchema,
  sitePhoto: sitePhotoSchema,
  assessment: assessmentSchema,
  hazard: hazardSchema,
  hazardReport: hazardReportSchema,
  briefingAcknowledgement: briefingAcknowledgementSchema,
  gearItem: gearItemSchema,
  gearInspection: gearInspectionSchema,
  gearService: gearServiceSchema,
  invoice: invoiceSchema,
};

export type RecordByEntity = { [E in EntityName]: v.InferOutput<(typeof schemaByEntity)[E]> };

export const RECORD_SCHEMAS: { [E in EntityName]: v.GenericSchema<unknown, RecordByEntity[E]> } =
  schemaByEntity;

/** The default of a required field is undefined. */
export const FIELD_DEFAULTS_BY_ENTITY = new Map<EntityName, Record<string, unknown>>(
  ENTITY_NAMES.map((entity) => [entity, v.getDefaults(schemaByEntity[entity])]),
);

/** The new state of one record. `record` is null when the record is deleted. */
export type RecordChange<Entity extends EntityName = EntityName> = {
  [E in Entity]: { entity: E; id: string; record: RecordByEntity[E] | null };
}[Entity];

export function createUpsert<E extends EntityName>(
  entity: E,
  record: RecordByEntity[E],
): RecordChange<E> {
  return { entity, id: record.id, record };
}

export function createDeletion<E extends EntityName>(entity: E, id: string): RecordChange<E> {
  return { entity, id, record: null };
}
