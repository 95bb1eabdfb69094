import { normalizeForSearch } from '../../core/text';
import type { Assessment } from '../../domain/records/assessment';
import type { Job } from '../../domain/records/job';
import { listWhere, type RecordSet } from '../../domain/recordSet';

/** The weather is never suggested, because it describes one day. */
type SuggestedDetails = Partial<Pick<Assessment, 'emergencyPlan' | 'hospital' | 'rescueClimberId'>>;

export interface EmergencySuggestion {
  isSameSite: boolean;
  sourceJobId: string;
  details: SuggestedDetails;
}

function normalizeSiteAddress(job: Job | undefined): string {
  return normalizeForSearch(job?.siteAddress ?? '')
    .replace(/[\s,.]+/g, ' ')
    .trim();
}

function findLastSigned(assessments: readonly Assessment[]): Assessment | undefined {
  return assessments.reduce(
    (latest, other) => ((other.signedAt ?? '') > (latest?.signedAt ?? '') ? other : latest),
    assessments[0],
  );
}

/** Returns the details last signed off at the job's address, or else the team's last plan. */
export function findEmergencySuggestion(
  records: Pick<RecordSet, 'assessment' | 'job' | 'member'>,
  jobId: string,
): EmergencySuggestion | null {
  const siteAddress = normalizeSiteAddress(records.job.get(jobId));
  const sources = listWhere(records.assessment, 'status', 'signed').filter(
    (source) => source.jobId !== jobId && (source.emergencyPlan !== '' || source.hospital !== ''),
  );

  const siteSource = findLastSigned(
    sources.filter(
      (source) =>
        siteAddress !== '' && normalizeSiteAddress(records.job.get(source.jobId)) === siteAddress,
    ),
  );
  if (siteSource !== undefined) {
    const { emergencyPlan, hospital } = siteSource;
    const climber = records.member.get(siteSource.rescueClimberId ?? '');
    const rescueClimberId = climber?.removedAt === null ? climber.id : null;
    const details = { emergencyPlan, hospital, rescueClimberId };
    return { isSameSite: true, sourceJobId: siteSource.jobId, details };
  }

  const planSource = findLastSigned(sources.filter((source) => source.emergencyPlan !== ''));
  if (planSource === undefined) return null;
  const details = { emergencyPlan: planSource.emergencyPlan };
  return { isSameSite: false, sourceJobId: planSource.jobId, details };
}

/** Returns the suggested values for the fields that are blank in `draft`. */
export function selectMissingDetails(
  { emergencyPlan, hospital, rescueClimberId }: SuggestedDetails,
  draft: Assessment,
): SuggestedDetails {
  return {
    ...(emergencyPlan && draft.emergencyPlan.trim() === '' && { emergencyPlan }),
    ...(hospital && draft.hospital.trim() === '' && { hospital }),
    ...(rescueClimberId && draft.rescueClimberId === null && { rescueClimberId }),
  };
}
