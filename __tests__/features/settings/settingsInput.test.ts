import * as v from 'valibot';

import { emergencyNumberFormSchema } from '../../../src/features/settings/emergencyNumberSchema';
import { formatInviteCode } from '../../../src/features/settings/inviteCode';

it.each([
  ['999', true],
  [' 000 ', true],
  ['15', true],
  ['+44 (0)1632 960842', true],
  ['(02) 5550 1234', true],
  ['', false],
  ['999 or 112', false],
  ['999/112', false],
])('accepts "%s" as an emergency number: %s', (emergencyNumber, isValid) => {
  expect(v.is(emergencyNumberFormSchema, { emergencyNumber })).toBe(isValid);
});

it('formats an invite code in groups of four', () => {
  expect(formatInviteCode('ACDEFGHJ')).toBe('ACDE FGHJ');
});
