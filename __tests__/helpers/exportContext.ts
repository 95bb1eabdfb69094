import fc from 'fast-check';
import * as v from 'valibot';

import { BRITISH_LOCALE } from '../../dev/fakes/britishLocale';
import { createFormatter } from '../../src/core/formatter';
import { shortTextSchema } from '../../src/domain/fieldSchemas';
import { buildClient, buildJob, buildRecordSet, TEAM_ID } from './recordBuilders';

const formatter = createFormatter(BRITISH_LOCALE);

/** Returns an owner's `ExportContext` over the default client and job plus `recordsByEntity`. */
export function buildExportContext(recordsByEntity = {}, overrides = {}) {
  const records = buildRecordSet({
    client: [buildClient()],
    job: [buildJob()],
    ...recordsByEntity,
  });
  return {
    records,
    team: records.team.get(TEAM_ID),
    canSeePrices: true,
    emergencyNumber: '999',
    currentTime: '2027-01-12T09:00:00.000Z',
    formatter,
    ...overrides,
  };
}

const syntaxCharacter = fc.constantFrom(...`,;:"'\\\n\t =+-@<>&/.|`);
const anyCharacter = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 });

/** Generates text that a name field can hold, dense in the characters that file formats reserve. */
export const storedText = fc
  .string({
    unit: fc.oneof(syntaxCharacter, anyCharacter, fc.constantFrom(...'an07')),
    maxLength: 40,
    size: 'max',
  })
  .map((text) => v.parse(shortTextSchema, text))
  .filter(Boolean);
