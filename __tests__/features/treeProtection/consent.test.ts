import * as v from 'valibot';

import { createHeadlessFakeServices } from '../../../dev/fakes/createHeadlessFakeServices';
import { createFormatter } from '../../../src/core/formatter';
import { describeConsentProblem } from '../../../src/features/treeProtection/consent';
import { treeProtectionFormSchema } from '../../../src/features/treeProtection/treeProtectionFormSchema';

const formatter = createFormatter(createHeadlessFakeServices().locale);
const GRANTED_CONSENT = {
  type: 'permit',
  consentState: 'granted',
  reference: null,
  validFrom: null,
  validUntil: null,
};
const REVERSED_DATES = { validFrom: '2027-02-01', validUntil: '2027-01-31' };

it.each([
  [{}, null],
  [{ validFrom: '2027-01-12', validUntil: '2027-01-14' }, null],
  [{ validFrom: '2027-01-13' }, 'Consent doesn’t cover work before 13 Jan 2027.'],
  [{ validUntil: '2027-01-13' }, 'Consent doesn’t cover work after 13 Jan 2027.'],
  [{ consentState: 'not_applied' }, 'Consent hasn’t been applied for.'],
  [{ consentState: 'pending' }, 'Consent hasn’t been granted yet.'],
  [{ consentState: 'refused' }, 'Consent was refused.'],
])('for work from 12 to 14 January with consent %j returns %s', (fields, expectedProblem) => {
  const dateRange = { startDate: '2027-01-12', endDate: '2027-01-14' };

  expect(describeConsentProblem({ ...GRANTED_CONSENT, ...fields }, dateRange, formatter)).toBe(
    expectedProblem,
  );
});

it('rejects validUntil before validFrom', () => {
  expect(v.is(treeProtectionFormSchema, { ...GRANTED_CONSENT, ...REVERSED_DATES })).toBe(false);
});

it('drops the dates of consent that is not granted', () => {
  const input = { ...GRANTED_CONSENT, ...REVERSED_DATES, consentState: 'pending' };

  expect(v.parse(treeProtectionFormSchema, input)).toMatchObject({
    validFrom: null,
    validUntil: null,
  });
});
