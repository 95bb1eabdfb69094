import { getAssessmentId } from '../../src/domain/rules/assessmentRevisions';
import {
  ASSESSMENT_ID,
  buildAcknowledgement,
  buildHazard,
  buildHazardReport,
  JOB_ID,
} from '../helpers/recordBuilders';
import { signUpMember, signUpOwner } from '../helpers/testAccounts';
import { DATABASE_TYPES, expectError, setUpServer } from './apiSuite';
import { buildJobMutations, buildMutation, buildSignMutation } from './mutationBuilders';

const SECOND_REVISION_ID = getAssessmentId(JOB_ID, 2);

describe.each(DATABASE_TYPES)('assessment rules on %s', (database) => {
  const server = setUpServer(database);
  const hazard = buildHazard();
  let owner;

  beforeEach(async () => {
    owner = await signUpOwner(server);
    await owner.pushMutations(
      ...buildJobMutations(),
      buildMutation('startAssessment', { jobId: JOB_ID }),
      buildMutation('saveHazard', hazard),
    );
  });

  it('leaves a draft unchanged when it is started again', async () => {
    await owner.pushMutations(
      buildMutation('updateAssessment', { id: ASSESSMENT_ID, weather: 'Dry' }),
    );

    await owner.pushMutations(buildMutation('startAssessment', { jobId: JOB_ID }));

    expect([...(await owner.pullRecords()).assessment.values()]).toMatchObject([
      { weather: 'Dry' },
    ]);
  });

  it('rejects a briefing acknowledgement for a draft', async () => {
    const mutation = buildMutation(
      'acknowledgeBriefing',
      buildAcknowledgement({ memberId: owner.memberId }),
    );

    expectError(await owner.tryPushMutations(mutation), 409, 'assessment_not_signed');
  });

  it('rejects a signature with a hazard that scores 10 without controls', async () => {
    const mutation = buildSignMutation([{ ...hazard, likelihood: 2, severity: 5 }]);

    expectError(await owner.tryPushMutations(mutation), 409, 'controls_required');
  });

  it('copies the names of the signer and of a rescue climber who has been removed', async () => {
    const { memberId } = await signUpMember(server, owner);
    await owner.sendRequest('DELETE', `/members/${memberId}`);

    await owner.pushMutations(buildSignMutation([hazard], { rescueClimberId: memberId }));
    await owner.pushMutations(buildMutation('saveMemberProfile', { displayName: 'New name' }));

    expect((await owner.pullRecords()).assessment.get(ASSESSMENT_ID)).toMatchObject({
      signedByName: 'Sam Birch',
      rescueClimberName: 'Tom Reed',
    });
  });

  it('restores a deleted hazard that the signature carries', async () => {
    await owner.pushMutations(buildMutation('deleteHazard', hazard));

    await owner.pushMutations(buildSignMutation([hazard]));

    const { body } = await owner.sendRequest('GET', '/sync');
    expect(body.changes.filter(({ entity }) => entity === 'hazard')).toMatchObject([
      { record: { id: hazard.id } },
    ]);
  });

  it.each([
    ['did not see', []],
    ['saw with other values', [{ ...hazard, severity: 1 }]],
  ])('reports a hazard that the signer %s', async (_case, signedHazards) => {
    await owner.pushMutations(buildSignMutation(signedHazards));

    const records = await owner.pullRecords();
    expect([...records.hazard.values()]).toMatchObject(
      signedHazards.map(({ severity }) => ({ severity })),
    );
    expect([...records.hazardReport.values()]).toMatchObject([
      { severity: hazard.severity, reportedBy: owner.memberId },
    ]);
  });

  describe('once signed', () => {
    const reviseAssessment = () =>
      owner.pushMutations(buildMutation('reviseAssessment', { id: ASSESSMENT_ID }));
    beforeEach(() => owner.pushMutations(buildSignMutation([hazard])));

    it.each([
      buildMutation('updateAssessment', { id: ASSESSMENT_ID, weather: 'Wet' }),
      buildMutation('saveHazard', buildHazard()),
      buildMutation('deleteHazard', { id: hazard.id }),
      buildSignMutation(),
    ])('rejects $type', async (mutation) => {
      expectError(await owner.tryPushMutations(mutation), 409, 'assessment_signed');
    });

    it('creates one draft with the hazards and open reports when it is revised twice', async () => {
      await owner.pushMutations(
        buildMutation('reportHazard', buildHazardReport({ description: 'Wasps' })),
      );

      await reviseAssessment();
      await reviseAssessment();

      const records = await owner.pullRecords();
      expect([...records.assessment.keys()]).toEqual([ASSESSMENT_ID, SECOND_REVISION_ID]);
      expect([...records.hazard.values()]).toMatchObject([
        { assessmentId: ASSESSMENT_ID, description: hazard.description },
        { assessmentId: SECOND_REVISION_ID, description: hazard.description },
        { assessmentId: SECOND_REVISION_ID, description: 'Wasps' },
      ]);
      expect(records.hazardReport.size).toBe(0);
    });

    it('does not move a signed hazard into the new draft', async () => {
      await reviseAssessment();
      const mutation = buildMutation('saveHazard', { ...hazard, assessmentId: SECOND_REVISION_ID });

      expectError(await owner.tryPushMutations(mutation), 409, 'parent_changed');
    });
  });
});
