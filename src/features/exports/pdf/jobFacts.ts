import { CONSENT_STATE_LABELS, PROTECTION_TYPE_LABELS } from '../../../core/labels';
import { formatCoordinates, joinDetails } from '../../../core/text';
import { toLocalDate } from '../../../domain/dates';
import { requireRecord } from '../../../domain/mutations/preconditions';
import type { Job } from '../../../domain/records/job';
import type { ExportContext } from '../exportContext';
import { renderDetails, renderFacts, renderNameWithDetails, renderSection } from './blocks';
import type { Html, HtmlContent } from './html';

/** Omits the client's notes, which are private to the team. */
export function renderClient({ records }: ExportContext, job: Job): Html {
  const { name, address } = requireRecord(records, 'client', job.clientId);
  return renderNameWithDetails(name, address);
}

export function renderSite({ siteAddress, siteLat, siteLng }: Job): HtmlContent {
  if (siteLat === null || siteLng === null) return siteAddress;
  return [siteAddress, renderDetails(formatCoordinates(siteLat, siteLng))];
}

export function renderTreeProtection(
  { formatter, currentTime }: ExportContext,
  job: Job,
): Html | null {
  if (job.treeProtection === null) return null;
  const { type, consentState, reference, validFrom, validUntil } = job.treeProtection;
  const validityLines = [
    validFrom && `From ${formatter.formatDate(validFrom)}`,
    validUntil && `Until ${formatter.formatDate(validUntil)}`,
  ];
  const hasExpired = validUntil !== null && validUntil < toLocalDate(currentTime);
  const facts = renderFacts([
    ['Protection', PROTECTION_TYPE_LABELS[type]],
    ['Consent', joinDetails(CONSENT_STATE_LABELS[consentState], hasExpired && 'Expired')],
    ['Reference', reference],
    ['Valid', validityLines.filter(Boolean).join('\n')],
  ]);
  return renderSection('Protected trees', facts);
}
