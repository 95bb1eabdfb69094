import type * as v from 'valibot';

import { createRequiredSchema, createTaxRateSchema } from '../../core/formSchemas';
import type { LocaleSettings } from '../../core/locale';
import { teamFields } from '../../domain/records/team';

type TeamFormEntries = {
  name: v.GenericSchema<string | null, string>;
  currency: v.GenericSchema<string | null, string>;
  taxRatePct: v.GenericSchema<string, number>;
};

export function createTeamFormEntries(locale: LocaleSettings): TeamFormEntries {
  return {
    name: createRequiredSchema(teamFields.name, 'Enter a name for the team'),
    currency: createRequiredSchema(teamFields.currency, 'Choose the currency that you quote in'),
    taxRatePct: createTaxRateSchema(locale),
  };
}
