import { getAssessmentId } from '../../src/domain/rules/assessmentRevisions';
import { ASSESSMENT_ID, buildClient, buildJob, CREATION_TIME, JOB_ID } from './recordBuilders';
import { signUpMember, signUpOwner } from './testAccounts';

/** Signs up an owner whose team has the default client and `job`. */
export async function signUpOwnerWithJob(server, job) {
  const owner = await signUpOwner(server);
  await owner.pushMutations(
    { type: 'saveClient', payload: buildClient() },
    { type: 'saveJob', payload: job },
  );
  return owner;
}

/** As `signUpOwnerWithJob`, with a draft assessment for `job`. */
export async function signUpOwnerWithDraft(server, job) {
  const owner = await signUpOwnerWithJob(server, job);
  await seedRecords(owner, 'startAssessment', { jobId: job.id });
  return owner;
}

/** Signs up an owner and a member whose team has the default client and a scheduled job. */
export async function signUpTeamWithJob(server) {
  const job = buildJob({ status: 'scheduled', quotedAmount: 860 });
  const owner = await signUpOwnerWithJob(server, job);
  return { owner, member: await signUpMember(server, owner) };
}

/** Starts and signs the first revision of the job's assessment, with no hazards. */
export function listSignOffMutations(jobId = JOB_ID) {
  const id = getAssessmentId(jobId, 1);
  return [
    { type: 'startAssessment', payload: { jobId } },
    { type: 'signAssessment', payload: { id, signedAt: CREATION_TIME, hazards: [] } },
  ];
}

export function seedDraft(owner, job) {
  return owner.pushMutations(
    { type: 'saveJob', payload: job },
    { type: 'startAssessment', payload: { jobId: job.id } },
  );
}

export function signOnServer(owner, fields = {}) {
  const payload = { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [], ...fields };
  return owner.pushMutations({ type: 'signAssessment', payload });
}

export function seedRecords(owner, type, ...payloads) {
  return owner.pushMutations(...payloads.map((payload) => ({ type, payload })));
}
