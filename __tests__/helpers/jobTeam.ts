import { getAssessmentId } from '../../src/domain/rules/assessmentRevisions';
import { buildClient, buildJob, CREATION_TIME, JOB_ID } from './recordBuilders';
import { signUpMember, signUpOwner } from './testAccounts';

/** Signs up an owner and a member whose team has the default client and a scheduled job. */
export async function signUpTeamWithJob(server) {
  const owner = await signUpOwner(server);
  const member = await signUpMember(server, owner);
  await owner.pushMutations(
    { type: 'saveClient', payload: buildClient() },
    { type: 'saveJob', payload: buildJob({ status: 'scheduled', quotedAmount: 860 }) },
  );
  return { owner, member };
}

/** Starts and signs the first revision of the job's assessment, with no hazards. */
export function listSignOffMutations(jobId = JOB_ID) {
  const id = getAssessmentId(jobId, 1);
  return [
    { type: 'startAssessment', payload: { jobId } },
    { type: 'signAssessment', payload: { id, signedAt: CREATION_TIME, hazards: [] } },
  ];
}
