import * as v from 'valibot';

import { createRequiredSchema } from '../../core/formSchemas';
import type { IsoDate } from '../../domain/dates';
import { idSchema, noteSchema, optionalShortTextSchema } from '../../domain/fieldSchemas';
import {
  gearInspectionFields,
  type GearInspection,
  type InspectionResult,
} from '../../domain/records/gear';
import { createPastDateSchema } from './gearFormSchemas';

/** When and by whom. A null `inspectorId` is an outside examiner, named by `inspectorName`. */
export type InspectionDetails = Pick<GearInspection, 'date' | 'inspectorId' | 'inspectorName'>;

export interface InspectionDetailsInput extends Omit<InspectionDetails, 'inspectorName'> {
  inspectorName?: string | null;
}

interface InspectionInput extends InspectionDetailsInput {
  result: InspectionResult | null;
  notes: string;
}

export type InspectionValues = InspectionDetails & Pick<GearInspection, 'result' | 'notes'>;

export const MISSING_FINDING_MESSAGE = 'Say what you found';

export function createInspectionDetailsSchema(
  currentDate: IsoDate,
): v.GenericSchema<InspectionDetailsInput, InspectionDetails> {
  return v.pipe(
    v.object({
      date: createPastDateSchema(currentDate),
      inspectorId: v.nullable(idSchema),
      inspectorName: optionalShortTextSchema,
    }),
    v.forward(
      v.check(
        ({ inspectorId, inspectorName }) => inspectorId !== null || inspectorName !== null,
        'Enter the examiner’s name',
      ),
      ['inspectorName'],
    ),
  );
}

const findingSchema = v.pipe(
  v.object({
    result: createRequiredSchema(gearInspectionFields.result, 'Choose a result'),
    notes: noteSchema,
  }),
  v.forward(
    v.check(({ result, notes }) => result === 'pass' || notes !== '', MISSING_FINDING_MESSAGE),
    ['notes'],
  ),
);

export function createInspectionFormSchema(
  currentDate: IsoDate,
): v.GenericSchema<InspectionInput, InspectionValues> {
  return v.intersect([findingSchema, createInspectionDetailsSchema(currentDate)]);
}
