import { suggestEmergencyNumber } from '../../src/core/emergencyNumbers';

it.each([
  ['GB', '999'],
  ['US', '911'],
  ['AU', '000'],
  ['NZ', '111'],
  ['SG', '995'],
  ['DE', '112'],
  [null, '112'],
])('suggests for region %s the number %s', (regionCode, expectedNumber) => {
  expect(suggestEmergencyNumber(regionCode)).toBe(expectedNumber);
});
