import { RuleError } from '../errors';
import type { Hazard, HazardReport } from '../records/assessment';
import { createDeletion, createUpsert, type RecordChange } from '../records/entities';
import { listWhere, type RecordSet } from '../recordSet';
import { calculateRiskScore, isMissingControls } from '../rules/riskScore';
import { requireHazardOfAssessment } from './hazardHandlers';
import type { MutationContext, Payloads } from './mutation';
import { requireDraftAssessment, requireRecord, requireSameParent } from './preconditions';
import { completeRecord, parseRecord } from './recordEdits';

type SignedHazard = Payloads['signAssessment']['hazards'][number];

const HAZARD_CONTENT_FIELDS = [
  'category',
  'description',
  'likelihood',
  'severity',
  'controls',
  'residualLikelihood',
  'residualSeverity',
] as const;

function hasSameContent(hazard: SignedHazard, otherHazard: SignedHazard | undefined): boolean {
  return HAZARD_CONTENT_FIELDS.every((field) => hazard[field] === otherHazard?.[field]);
}

function requireSignableHazard(
  records: RecordSet,
  hazard: SignedHazard,
  assessmentId: string,
): void {
  requireSameParent(hazard.assessmentId, assessmentId);
  requireHazardOfAssessment(records, hazard.id, assessmentId);
  if (isMissingControls(hazard)) {
    throw new RuleError(
      'controls_required',
      `hazard ${hazard.id} scores ${calculateRiskScore(hazard)} and has empty controls`,
    );
  }
}

function convertHazardToReport(hazard: Hazard, revision: number): HazardReport {
  return parseRecord('hazardReport', {
    ...hazard,
    id: `${hazard.id}-r${revision}`,
    reportedBy: hazard.savedBy,
    reportedAt: hazard.savedAt,
  });
}

/** Turns each stored hazard that the signer did not see, or saw with other values, into a report. */
function reportUnseenHazards(
  storedHazards: Hazard[],
  signedHazards: SignedHazard[],
  revision: number,
): RecordChange[] {
  const signedHazardById = new Map(signedHazards.map((hazard) => [hazard.id, hazard]));
  const unseenHazards = storedHazards.filter(
    (hazard) => !hasSameContent(hazard, signedHazardById.get(hazard.id)),
  );
  const reports = unseenHazards.map((hazard) => convertHazardToReport(hazard, revision));
  const unsignedHazards = unseenHazards.filter((hazard) => !signedHazardById.has(hazard.id));
  return [
    ...reports.map((report) => createUpsert('hazardReport', report)),
    ...unsignedHazards.map((hazard) => createDeletion('hazard', hazard.id)),
  ];
}

/** Freezes exactly the content in the payload, which is what the signer saw. */
export function signAssessment(
  records: RecordSet,
  { hazards, ...signedFields }: Payloads['signAssessment'],
  { actor, currentTime }: MutationContext,
): RecordChange[] {
  const draft = requireDraftAssessment(records, signedFields.id);
  hazards.forEach((hazard) => requireSignableHazard(records, hazard, draft.id));

  const content = completeRecord('assessment', { ...draft, ...signedFields });
  const { rescueClimberId } = content;
  const rescueClimber =
    rescueClimberId === null ? null : requireRecord(records, 'member', rescueClimberId);
  const signedAssessment = createUpsert('assessment', {
    ...content,
    status: 'signed',
    signedBy: actor.id,
    signedByName: actor.displayName,
    rescueClimberName: rescueClimber?.displayName ?? null,
    hazardFreeCategories: content.hazardFreeCategories.filter(
      (category) => !hazards.some((hazard) => hazard.category === category),
    ),
  });

  const restoredHazards = hazards
    .filter((hazard) => !hasSameContent(hazard, records.hazard.get(hazard.id)))
    .map((hazard) => ({ ...hazard, jobId: draft.jobId, savedBy: actor.id, savedAt: currentTime }));
  const storedHazards = listWhere(records.hazard, 'assessmentId', draft.id);
  return [
    ...reportUnseenHazards(storedHazards, hazards, draft.revision),
    ...restoredHazards.map((hazard) => createUpsert('hazard', hazard)),
    signedAssessment,
  ];
}
