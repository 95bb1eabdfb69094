import type { Formatter } from '../../core/formatter';
import type { IsoDate } from '../../domain/dates';
import type { TreeProtection } from '../../domain/records/job';

/** Both dates are inclusive. */
export interface WorkDateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

const PROBLEM_BY_CONSENT_STATE = {
  not_applied: 'Consent hasn’t been applied for.',
  pending: 'Consent hasn’t been granted yet.',
  refused: 'Consent was refused.',
};

/** Returns why the consent does not cover every date of the work, or null when it does. */
export function describeConsentProblem(
  { consentState, validFrom, validUntil }: TreeProtection,
  { startDate, endDate }: WorkDateRange,
  { formatDate }: Formatter,
): string | null {
  if (consentState !== 'granted') return PROBLEM_BY_CONSENT_STATE[consentState];
  if (validFrom !== null && startDate < validFrom) {
    return `Consent doesn’t cover work before ${formatDate(validFrom)}.`;
  }
  if (validUntil !== null && endDate > validUntil) {
    return `Consent doesn’t cover work after ${formatDate(validUntil)}.`;
  }
  return null;
}
