import * as v from 'valibot';

import {
  createIntegerSchema,
  dateSchema,
  defaultToNull,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  optionalNoteSchema,
  optionalShortTextSchema,
} from '../fieldSchemas';

export const GEAR_CATEGORIES = [
  'rope',
  'harness',
  'carabiner',
  'pulley',
  'friction_device',
  'helmet',
  'chainsaw',
  'other',
] as const;
export const INSPECTION_RESULTS = ['pass', 'monitor', 'fail'] as const;
export const DEFAULT_INSPECTION_INTERVAL_DAYS = 180;
export const MAX_INSPECTION_INTERVAL_DAYS = 365;
export const MAX_SERVICE_INTERVAL_DAYS = 3650;

export const inspectionIntervalSchema = createIntegerSchema(1, MAX_INSPECTION_INTERVAL_DAYS);
export const serviceIntervalSchema = createIntegerSchema(1, MAX_SERVICE_INTERVAL_DAYS);

export const gearItemFields = {
  name: nameSchema,
  category: v.picklist(GEAR_CATEGORIES),
  serial: optionalShortTextSchema,
  manufacturer: optionalShortTextSchema,
  purchaseDate: defaultToNull(dateSchema),
  firstUseDate: defaultToNull(dateSchema),
  retireByDate: defaultToNull(dateSchema),
  inspectionIntervalDays: v.optional(inspectionIntervalSchema, DEFAULT_INSPECTION_INTERVAL_DAYS),
  serviceIntervalDays: defaultToNull(serviceIntervalSchema),
  /** As marked on the item, with its unit. */
  workingLoadLimit: optionalShortTextSchema,
  kitName: optionalShortTextSchema,
  issuedToId: defaultToNull(idSchema),
  notes: optionalNoteSchema,
  photoId: defaultToNull(idSchema),
};

export const gearItemSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  ...gearItemFields,
  createdAt: instantSchema,
  retiredAt: defaultToNull(instantSchema),
});

export const gearInspectionFields = {
  date: dateSchema,
  result: v.picklist(INSPECTION_RESULTS),
  notes: v.nullish(noteSchema, ''),
};

export const gearInspectionSchema = v.object({
  id: idSchema,
  gearId: idSchema,
  kind: v.picklist(['periodic', 'pre_use', 'imported']),
  ...gearInspectionFields,
  /** Null for an outside examiner and for an imported inspection. */
  inspectorId: defaultToNull(idSchema),
  /** Null only for an imported inspection whose file named no inspector. */
  inspectorName: defaultToNull(nameSchema),
  resolvedFailureIds: v.optional(idListSchema, []),
  recordedAt: instantSchema,
});

export const gearServiceFields = {
  gearId: idSchema,
  date: dateSchema,
  /** The name of a person or a workshop. */
  servicedBy: nameSchema,
  notes: v.pipe(noteSchema, v.nonEmpty()),
};

export const gearServiceSchema = v.object({ id: idSchema, ...gearServiceFields });

export type GearCategory = (typeof GEAR_CATEGORIES)[number];
export type InspectionResult = (typeof INSPECTION_RESULTS)[number];
export type GearItem = v.InferOutput<typeof gearItemSchema>;
export type GearInspection = v.InferOutput<typeof gearInspectionSchema>;
export type GearService = v.InferOutput<typeof gearServiceSchema>;
