import { RuleError } from '../errors';
import type { Assessment, Hazard, HazardCategory, HazardReport } from '../records/assessment';
import { createDeletion, createUpsert, type RecordChange } from '../records/entities';
import { isDeleted, listWhere, type RecordSet } from '../recordSet';
import { deriveHazardId } from '../rules/assessmentRevisions';
import type { MutationContext, Payloads } from './mutation';
import {
  findEditableRecord,
  requireDraftAssessment,
  requireRecord,
  requireSameParent,
} from './preconditions';
import { completeRecord, deleteRecord, parseRecord } from './recordEdits';

/** Throws when `hazardId` is stored in, or derived for, an assessment other than `assessmentId`. */
export function requireHazardOfAssessment(
  records: RecordSet,
  hazardId: string,
  assessmentId: string,
): void {
  requireSameParent(records.hazard.get(hazardId)?.assessmentId, assessmentId);
  if (hazardId.includes('.') && hazardId !== deriveHazardId(assessmentId, hazardId)) {
    throw new RuleError('parent_changed', `hazard ${hazardId} is not derived for ${assessmentId}`);
  }
}

function unmarkHazardFreeCategory(draft: Assessment, category: HazardCategory): RecordChange[] {
  if (!draft.hazardFreeCategories.includes(category)) return [];
  const hazardFreeCategories = draft.hazardFreeCategories.filter((other) => other !== category);
  return [createUpsert('assessment', { ...draft, hazardFreeCategories })];
}

export function saveHazard(
  records: RecordSet,
  payload: Payloads['saveHazard'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  const assessmentId =
    payload.assessmentId ?? requireRecord(records, 'hazard', payload.id).assessmentId;
  // Checked before deletion: `assessment_signed` makes the phone resend the hazard as a report.
  const assessment = requireDraftAssessment(records, assessmentId);
  requireHazardOfAssessment(records, payload.id, assessmentId);
  const hazard = completeRecord('hazard', {
    ...findEditableRecord(records, 'hazard', payload.id),
    ...payload,
    jobId: assessment.jobId,
    savedBy: actor.id,
    savedAt: currentTime,
  });
  return [createUpsert('hazard', hazard), ...unmarkHazardFreeCategory(assessment, hazard.category)];
}

export function deleteHazard(records: RecordSet, { id }: Payloads['deleteHazard']): RecordChange[] {
  const hazard = records.hazard.get(id);
  if (hazard !== undefined) requireDraftAssessment(records, hazard.assessmentId);
  return deleteRecord(records, 'hazard', id);
}

/** Reporting a known id again succeeds without a change. */
export function reportHazard(
  records: RecordSet,
  payload: Payloads['reportHazard'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  const { id, jobId, reportedAt = currentTime } = payload;
  requireRecord(records, 'job', jobId);
  if (records.hazardReport.has(id) || isDeleted(records, 'hazardReport', id)) return [];
  return [createUpsert('hazardReport', { ...payload, reportedAt, reportedBy: actor.id })];
}

/** `draftHazards` can already hold the derived id, when two phones revised concurrently. */
export function convertReportToHazard(
  report: HazardReport,
  draft: Assessment,
  draftHazards: readonly Hazard[],
  idSuffix = '',
): RecordChange[] {
  const derivedId = deriveHazardId(draft.id, report.id) + idSuffix;
  const isIdInUse = draftHazards.some(({ id }) => id === derivedId);
  const hazard = parseRecord('hazard', {
    ...report,
    id: isIdInUse ? `${derivedId}-report` : derivedId,
    assessmentId: draft.id,
    savedBy: report.reportedBy,
    savedAt: report.reportedAt,
  });
  return [createUpsert('hazard', hazard), createDeletion('hazardReport', report.id)];
}

/** Moves a report that arrived after the revision was started into that draft. */
export function moveHazardReport(
  records: RecordSet,
  { id, assessmentId }: Payloads['moveHazardReport'],
): RecordChange[] {
  if (isDeleted(records, 'hazardReport', id)) return [];
  const report = requireRecord(records, 'hazardReport', id);
  const draft = requireDraftAssessment(records, assessmentId);
  requireSameParent(report.jobId, draft.jobId);
  const draftHazards = listWhere(records.hazard, 'assessmentId', draft.id);
  return [
    // A phone that revised concurrently may have saved, and then deleted, the id without a suffix.
    ...convertReportToHazard(report, draft, draftHazards, '-moved'),
    ...unmarkHazardFreeCategory(draft, report.category),
  ];
}
