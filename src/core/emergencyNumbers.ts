// The sources are listed in docs/sources/hazards.md.
const REGION_CODES_BY_AMBULANCE_NUMBER: Record<string, readonly string[]> = {
  '000': ['AU'],
  '101': ['IL'],
  '111': ['NZ'],
  '119': ['JP', 'KR', 'TW'],
  '120': ['CN'],
  '123': ['CO', 'EG'],
  '131': ['CL'],
  '144': ['CH'],
  '192': ['BR'],
  '911': ['AR', 'BM', 'BZ', 'CA', 'CR', 'DO', 'EC', 'MX', 'PA', 'PH', 'PR', 'PY', 'US', 'UY', 'VE'],
  '995': ['SG'],
  '997': ['SA'],
  '998': ['AE'],
  '999': ['BD', 'BH', 'GB', 'GG', 'HK', 'IM', 'JE', 'KE', 'MO', 'MY', 'QA'],
  '1669': ['TH'],
};

// Mobile phones treat 112 as an emergency call in most other regions, including the whole EU.
const DEFAULT_EMERGENCY_NUMBER = '112';

/** Returns the number that reaches an ambulance. `regionCode` is ISO 3166-1 alpha-2. */
export function suggestEmergencyNumber(regionCode: string | null): string {
  const entry = Object.entries(REGION_CODES_BY_AMBULANCE_NUMBER).find(([, regionCodes]) =>
    regionCodes.some((code) => code === regionCode),
  );
  return entry?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}
