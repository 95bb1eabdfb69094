import { RuleError } from '../errors';
import { createUpsert, type RecordChange } from '../records/entities';
import { listWhere, type RecordSet } from '../recordSet';
import { deriveHazardId, getAssessmentId } from '../rules/assessmentRevisions';
import { convertReportToHazard } from './hazardHandlers';
import type { MutationContext, Payloads } from './mutation';
import {
  requireDraftAssessment,
  requireRecord,
  requireSignedAssessment,
  requireUnusedId,
} from './preconditions';
import { completeRecord, dropRemovedMember } from './recordEdits';

export function startAssessment(
  records: RecordSet,
  { jobId }: Payloads['startAssessment'],
): RecordChange[] {
  requireRecord(records, 'job', jobId);
  const id = getAssessmentId(jobId, 1);
  if (records.assessment.has(id)) return [];
  return [createUpsert('assessment', completeRecord('assessment', { id, jobId, revision: 1 }))];
}

export function updateAssessment(
  records: RecordSet,
  payload: Payloads['updateAssessment'],
): RecordChange[] {
  const draft = requireDraftAssessment(records, payload.id);
  const assessment = completeRecord('assessment', { ...draft, ...payload });
  const rescueClimberId = dropRemovedMember(records, assessment.rescueClimberId);
  return [createUpsert('assessment', { ...assessment, rescueClimberId })];
}

export function reviseAssessment(
  records: RecordSet,
  { id }: Payloads['reviseAssessment'],
): RecordChange[] {
  const signedAssessment = requireSignedAssessment(records, id);
  const { jobId, emergencyPlan, hospital, weather } = signedAssessment;
  const revision = signedAssessment.revision + 1;
  const draftId = getAssessmentId(jobId, revision);
  if (records.assessment.has(draftId)) return [];

  const reports = listWhere(records.hazardReport, 'jobId', jobId);
  const draft = completeRecord('assessment', {
    id: draftId,
    jobId,
    revision,
    emergencyPlan,
    hospital,
    weather,
    rescueClimberId: dropRemovedMember(records, signedAssessment.rescueClimberId),
    hazardFreeCategories: signedAssessment.hazardFreeCategories.filter(
      (category) => !reports.some((report) => report.category === category),
    ),
  });
  const copiedHazards = listWhere(records.hazard, 'assessmentId', id).map((hazard) => ({
    ...hazard,
    id: deriveHazardId(draftId, hazard.id),
    assessmentId: draftId,
  }));
  return [
    createUpsert('assessment', draft),
    ...copiedHazards.map((hazard) => createUpsert('hazard', hazard)),
    ...reports.flatMap((report) => convertReportToHazard(report, draft, copiedHazards)),
  ];
}

export function acknowledgeBriefing(
  records: RecordSet,
  payload: Payloads['acknowledgeBriefing'],
  { actor }: MutationContext,
): RecordChange[] {
  const { id, assessmentId, memberId, signaturePath } = payload;
  const { jobId } = requireSignedAssessment(records, assessmentId);
  requireUnusedId(records, 'briefingAcknowledgement', id);
  if (memberId !== actor.id && signaturePath === null) {
    throw new RuleError('forbidden', 'signaturePath is required to acknowledge for another person');
  }
  const name =
    memberId === null ? payload.name : requireRecord(records, 'member', memberId).displayName;
  return [
    createUpsert('briefingAcknowledgement', { ...payload, name, jobId, recordedBy: actor.id }),
  ];
}
