import type { Assessment } from '../records/assessment';

/** The id depends only on its arguments, so two offline phones create the same draft. */
export function getAssessmentId(jobId: string, revision: number): string {
  return `${jobId}-r${revision}`;
}

export function getJobIdOfAssessment(assessmentId: string): string {
  return assessmentId.replace(/-r\d+$/, '');
}

/**
 * Returns the id, `<assessmentId>.<original id>`, that the hazard or hazard report `sourceId` gets
 * when it is copied into an assessment.
 */
export function deriveHazardId(assessmentId: string, sourceId: string): string {
  const originalId = sourceId.slice(sourceId.lastIndexOf('.') + 1);
  return `${assessmentId}.${originalId}`;
}

export function findLatestRevision(assessments: readonly Assessment[]): Assessment | undefined {
  return [...assessments].sort((a, b) => b.revision - a.revision)[0];
}

/** Returns the revision that the crew works to, which a newer draft does not replace. */
export function findLatestSignedRevision(
  assessments: readonly Assessment[],
): Assessment | undefined {
  return findLatestRevision(assessments.filter((assessment) => assessment.status === 'signed'));
}
