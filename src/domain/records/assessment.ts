import * as v from 'valibot';

import {
  createIntegerSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  textIdSchema,
} from '../fieldSchemas';
import { MAX_SIGNATURE_PATH_LENGTH } from '../limits';

export const HAZARD_CATEGORIES = [
  'power_lines',
  'public_access',
  'weather',
  'tree_condition',
  'ground',
  'wildlife',
  'equipment',
] as const;

/** The coordinate space of `signaturePath`. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 };

const hazardCategorySchema = v.picklist(HAZARD_CATEGORIES);
export const ratingSchema = createIntegerSchema(1, 5);

export const assessmentFields = {
  emergencyPlan: v.nullish(noteSchema, ''),
  hospital: v.nullish(noteSchema, ''),
  rescueClimberId: defaultToNull(idSchema),
  weather: v.nullish(noteSchema, ''),
  hazardFreeCategories: v.optional(
    v.pipe(v.array(hazardCategorySchema), v.maxLength(HAZARD_CATEGORIES.length)),
    [],
  ),
};

export const assessmentSchema = v.object({
  id: textIdSchema,
  jobId: idSchema,
  revision: v.pipe(v.number(), v.integer(), v.minValue(1)),
  status: v.optional(v.picklist(['draft', 'signed']), 'draft'),
  ...assessmentFields,
  /** Null in a draft; copied from the member at sign-off. */
  rescueClimberName: defaultToNull(nameSchema),
  signedBy: defaultToNull(idSchema),
  signedByName: defaultToNull(nameSchema),
  signedAt: defaultToNull(instantSchema),
});

export const hazardContentFields = {
  category: hazardCategorySchema,
  description: nameSchema,
  likelihood: ratingSchema,
  severity: ratingSchema,
  /** One control measure per line. */
  controls: v.nullish(noteSchema, ''),
};

export const hazardFields = {
  assessmentId: textIdSchema,
  ...hazardContentFields,
  residualLikelihood: defaultToNull(ratingSchema),
  residualSeverity: defaultToNull(ratingSchema),
};

export const hazardSchema = v.object({
  id: textIdSchema,
  jobId: idSchema,
  ...hazardFields,
  savedBy: idSchema,
  savedAt: instantSchema,
});

/** A hazard that is in no revision yet. It is deleted when it moves into a draft. */
export const hazardReportSchema = v.object({
  id: textIdSchema,
  jobId: idSchema,
  ...hazardContentFields,
  reportedBy: idSchema,
  reportedAt: instantSchema,
});

export const briefingAcknowledgementFields = {
  assessmentId: textIdSchema,
  /** Null for a subcontractor. */
  memberId: defaultToNull(idSchema),
  name: nameSchema,
  /** SVG path data with `M` and `L` commands. Null when acknowledged on the member's own phone. */
  signaturePath: defaultToNull(
    v.pipe(v.string(), v.maxLength(MAX_SIGNATURE_PATH_LENGTH), v.regex(/^M[ML\d .,-]+$/)),
  ),
  acknowledgedAt: instantSchema,
};

export const briefingAcknowledgementSchema = v.object({
  id: idSchema,
  jobId: idSchema,
  ...briefingAcknowledgementFields,
  recordedBy: idSchema,
});

export type HazardCategory = (typeof HAZARD_CATEGORIES)[number];
export type Assessment = v.InferOutput<typeof assessmentSchema>;
export type Hazard = v.InferOutput<typeof hazardSchema>;
export type HazardReport = v.InferOutput<typeof hazardReportSchema>;
export type BriefingAcknowledgement = v.InferOutput<typeof briefingAcknowledgementSchema>;
