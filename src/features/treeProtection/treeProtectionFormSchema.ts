import * as v from 'valibot';

import { treeProtectionSchema } from '../../domain/records/job';

export const treeProtectionFormSchema = v.pipe(
  treeProtectionSchema,
  // The form shows the dates only for granted consent, so hidden values are not saved.
  v.transform((values) =>
    values.consentState === 'granted' ? values : { ...values, validFrom: null, validUntil: null },
  ),
  v.forward(
    v.check(
      ({ validFrom, validUntil }) =>
        validFrom === null || validUntil === null || validFrom <= validUntil,
      'Consent can’t end before it starts',
    ),
    ['validUntil'],
  ),
);
