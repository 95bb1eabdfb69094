import {
  ASSESSMENT_ID,
  buildAcknowledgement,
  buildSitePhoto,
  buildTask,
  JOB_ID,
} from '../helpers/recordBuilders';
import { signUpMember, signUpOwner } from '../helpers/testAccounts';
import { DATABASE_TYPES, expectError, setUpServer } from './apiSuite';
import { buildJobMutations, buildMutation, buildSignMutation } from './mutationBuilders';

describe.each(DATABASE_TYPES)('on %s, a member is allowed', (database) => {
  const server = setUpServer(database);
  let owner;
  let member;

  beforeEach(async () => {
    owner = await signUpOwner(server);
    member = await signUpMember(server, owner);
    await owner.pushMutations(...buildJobMutations({ status: 'scheduled', quotedAmount: 480 }));
    await member.pushMutations(buildMutation('startAssessment', { jobId: JOB_ID }));
  });

  it('to rename only themselves', async () => {
    await member.pushMutations(
      buildMutation('saveMemberProfile', { id: owner.memberId, displayName: 'Tommy' }),
    );

    const records = await owner.pullRecords();
    expect(records.member.get(member.memberId).displayName).toBe('Tommy');
    expect(records.member.get(owner.memberId).displayName).toBe('Sam Birch');
  });

  it('to start and complete a job, which keeps its quote, but not to reopen it', async () => {
    const setStatus = (status) =>
      member.tryPushMutations(buildMutation('setJobStatus', { id: JOB_ID, status }));
    await owner.pushMutations(buildSignMutation());

    await setStatus('in_progress');
    await setStatus('completed');

    expectError(await setStatus('in_progress'), 403, 'forbidden');
    expect((await owner.pullRecords()).job.get(JOB_ID)).toMatchObject({
      status: 'completed',
      quotedAmount: 480,
    });
  });

  it('to complete only their own task', async () => {
    const setDone = ({ id }) =>
      member.tryPushMutations(buildMutation('setTaskDone', { id, done: true }));
    const ownTask = buildTask({ assigneeId: member.memberId });
    const otherTask = buildTask({ assigneeId: owner.memberId });
    await owner.pushMutations(
      buildMutation('saveTask', ownTask),
      buildMutation('saveTask', otherTask),
    );

    expect((await setDone(ownTask)).status).toBe(200);
    expectError(await setDone(otherTask), 403, 'forbidden');
  });

  it.each(['saveSitePhoto', 'deleteSitePhoto'])(
    'to send %s only for their own photo',
    async (type) => {
      const [ownPhoto, otherPhoto] = [buildSitePhoto(), buildSitePhoto()];
      await member.pushMutations(buildMutation('saveSitePhoto', ownPhoto));
      await owner.pushMutations(buildMutation('saveSitePhoto', otherPhoto));

      expect((await member.tryPushMutations(buildMutation(type, ownPhoto))).status).toBe(200);
      expectError(await member.tryPushMutations(buildMutation(type, otherPhoto)), 403, 'forbidden');
    },
  );

  it('to acknowledge a briefing for another person only with a signature', async () => {
    const acknowledgeBriefing = (fields) =>
      member.tryPushMutations(buildMutation('acknowledgeBriefing', buildAcknowledgement(fields)));
    await owner.pushMutations(buildSignMutation());

    expect((await acknowledgeBriefing({ memberId: member.memberId })).status).toBe(200);
    expect((await acknowledgeBriefing({ memberId: null, signaturePath: 'M1 1L9 9' })).status).toBe(
      200,
    );
    expectError(await acknowledgeBriefing({ memberId: owner.memberId }), 403, 'forbidden');
  });

  it('to sign and revise once the owner grants the permission', async () => {
    await owner.pushMutations(
      buildMutation('setMemberPermissions', { id: member.memberId, canSignAssessments: true }),
    );

    await member.pushMutations(
      buildSignMutation(),
      buildMutation('reviseAssessment', { id: ASSESSMENT_ID }),
    );

    expect([...(await owner.pullRecords()).assessment.values()]).toMatchObject([
      { revision: 1, signedBy: member.memberId, signedByName: 'Tom Reed' },
      { revision: 2, status: 'draft' },
    ]);
  });
});
