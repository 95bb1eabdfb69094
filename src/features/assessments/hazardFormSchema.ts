import * as v from 'valibot';

import { createRequiredSchema } from '../../core/formSchemas';
import { splitControls } from '../../core/hazards';
import { noteSchema } from '../../domain/fieldSchemas';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { hazardContentFields, ratingSchema, type Hazard } from '../../domain/records/assessment';
import { listSuggestedControls } from './hazardLibrary';

const PARTIAL_RESIDUAL_MESSAGE = 'Choose this too, or clear the risk after controls';

interface ControlValues {
  selectedControls: string[];
  customControls: string;
}

export function joinControls({ selectedControls, customControls }: ControlValues): string {
  return [...selectedControls, ...splitControls(customControls)].join('\n');
}

export const hazardFormSchema = v.pipe(
  v.object({
    category: createRequiredSchema(hazardContentFields.category, 'Choose a group'),
    description: createRequiredSchema(hazardContentFields.description, 'Say what the hazard is'),
    likelihood: createRequiredSchema(ratingSchema, 'Choose how likely it is'),
    severity: createRequiredSchema(ratingSchema, 'Choose how bad it could be'),
    selectedControls: v.array(v.string()),
    customControls: v.string(),
    residualLikelihood: v.nullable(ratingSchema),
    residualSeverity: v.nullable(ratingSchema),
  }),
  v.forward(
    v.check(
      (values) => v.is(noteSchema, joinControls(values)),
      `Use at most ${MAX_NOTE_LENGTH} characters for all the controls together`,
    ),
    ['customControls'],
  ),
  v.forward(
    v.check(
      (values) => values.residualLikelihood !== null || values.residualSeverity === null,
      PARTIAL_RESIDUAL_MESSAGE,
    ),
    ['residualLikelihood'],
  ),
  v.forward(
    v.check(
      (values) => values.residualSeverity !== null || values.residualLikelihood === null,
      PARTIAL_RESIDUAL_MESSAGE,
    ),
    ['residualSeverity'],
  ),
  v.transform(({ selectedControls, customControls, ...fields }) => ({
    ...fields,
    controls: joinControls({ selectedControls, customControls }),
  })),
);

export type HazardInput = v.InferInput<typeof hazardFormSchema>;
export type HazardValues = v.InferOutput<typeof hazardFormSchema>;

/** A stored control that matches a suggestion is selected. The others become free text. */
export function createHazardInput({
  category,
  description = '',
  controls = '',
  ...ratings
}: Partial<Hazard>): HazardInput {
  const suggestedControls = listSuggestedControls(category ?? null, description);
  const lines = splitControls(controls);
  return {
    category: category ?? null,
    description,
    likelihood: ratings.likelihood ?? null,
    severity: ratings.severity ?? null,
    selectedControls: lines.filter((line) => suggestedControls.includes(line)),
    customControls: lines.filter((line) => !suggestedControls.includes(line)).join('\n'),
    residualLikelihood: ratings.residualLikelihood ?? null,
    residualSeverity: ratings.residualSeverity ?? null,
  };
}
