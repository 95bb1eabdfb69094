import { RuleError } from '../errors';
import { MAX_SITE_PHOTO_COUNT } from '../limits';
import { createUpsert, type RecordChange } from '../records/entities';
import type { SitePhoto } from '../records/job';
import type { Member } from '../records/team';
import { listWhere, type RecordSet } from '../recordSet';
import { canEditSitePhoto } from '../rules/permissions';
import type { MutationContext, Payloads } from './mutation';
import { findEditableRecord, requireRecord, requireSameParent } from './preconditions';
import { completeRecord, deleteRecord } from './recordEdits';

function requireEditPermission(actor: Member, sitePhoto: SitePhoto | undefined): void {
  if (sitePhoto !== undefined && !canEditSitePhoto(actor, sitePhoto)) {
    throw new RuleError('forbidden', `sitePhoto ${sitePhoto.id} was added by another member`);
  }
}

export function saveSitePhoto(
  records: RecordSet,
  payload: Payloads['saveSitePhoto'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  const storedPhoto = findEditableRecord(records, 'sitePhoto', payload.id);
  requireEditPermission(actor, storedPhoto);
  requireSameParent(storedPhoto?.jobId, payload.jobId);
  const sitePhoto = completeRecord('sitePhoto', {
    addedBy: actor.id,
    takenAt: currentTime,
    ...storedPhoto,
    ...payload,
  });
  const { id: jobId } = requireRecord(records, 'job', sitePhoto.jobId);

  const photoCount = listWhere(records.sitePhoto, 'jobId', jobId).length;
  if (storedPhoto === undefined && photoCount >= MAX_SITE_PHOTO_COUNT) {
    throw new RuleError('photo_limit_reached', `job ${jobId} has ${MAX_SITE_PHOTO_COUNT} photos`);
  }
  return [createUpsert('sitePhoto', sitePhoto)];
}

export function deleteSitePhoto(
  records: RecordSet,
  { id }: Payloads['deleteSitePhoto'],
  { actor }: MutationContext,
): RecordChange[] {
  requireEditPermission(actor, records.sitePhoto.get(id));
  return deleteRecord(records, 'sitePhoto', id);
}
