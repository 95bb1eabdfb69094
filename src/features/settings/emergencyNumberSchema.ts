import * as v from 'valibot';

import { shortTextSchema } from '../../domain/fieldSchemas';

// Exactly one number: "999 or 112" would leave the call button to choose between them.
export const emergencyNumberFormSchema = v.object({
  emergencyNumber: v.pipe(
    shortTextSchema,
    v.regex(/^[+(]?\d[\d ().-]*\d$/, 'Enter one phone number, with no words'),
  ),
});
