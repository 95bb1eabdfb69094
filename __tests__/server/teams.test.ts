import { TEAM_ID_HEADER } from '../../src/domain/api/syncSchemas';
import { buildAppointment, buildGearItem, buildTask, GEAR_ID } from '../helpers/recordBuilders';
import { signUpMember, signUpOwner, signUpUser } from '../helpers/testAccounts';
import { TEAM_FIELDS } from './actors';
import { DATABASE_TYPES, expectError, setUpServer } from './apiSuite';
import { buildJobMutations, buildMutation } from './mutationBuilders';

const createTeam = (user, fields = {}) =>
  user.sendRequest('POST', '/teams', { ...TEAM_FIELDS, ...fields });
const joinTeam = (user, inviteCode) => user.sendRequest('POST', '/teams/join', { inviteCode });
const removeMember = (actor, { memberId }) => actor.sendRequest('DELETE', `/members/${memberId}`);
const transferOwnership = (actor, { memberId }) =>
  actor.sendRequest('PUT', '/teams/owner', { memberId });

describe.each(DATABASE_TYPES)('teams on %s', (database) => {
  const server = setUpServer(database);

  describe('creating and joining', () => {
    it('makes the creator the owner', async () => {
      const user = await signUpUser(server);

      const { status, body } = await createTeam(user, { displayName: 'Samantha' });

      expect(status).toBe(201);
      expect(body.member).toMatchObject({
        userId: user.userId,
        role: 'owner',
        displayName: 'Samantha',
      });
      expect(body.team).toMatchObject({ ...TEAM_FIELDS, ownerId: body.member.id });
      expect(body.team.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    });

    it('returns one membership for concurrent creations', async () => {
      const user = await signUpUser(server);

      const [firstResponse, secondResponse] = await Promise.all([
        createTeam(user),
        createTeam(user),
      ]);

      expect(secondResponse).toEqual({ status: 201, body: firstResponse.body });
    });

    it('joins with a code in lower case with a space', async () => {
      const owner = await signUpOwner(server);
      const typedCode = owner.inviteCode.toLowerCase().replace(/^.{4}/, '$& ');

      expect(await joinTeam(await signUpUser(server), typedCode)).toMatchObject({
        status: 200,
        body: { team: { id: owner.teamId }, member: { role: 'member' } },
      });
    });

    it('redacts the team in the response to a join', async () => {
      const owner = await signUpOwner(server);
      await owner.pushMutations(
        buildMutation('saveTeam', { paymentDetails: 'Sort code 01-02-03' }),
      );

      expect(await joinTeam(await signUpUser(server), owner.inviteCode)).toMatchObject({
        status: 200,
        body: { team: { inviteCode: null, paymentDetails: null } },
      });
    });

    it('returns the existing membership to a member who joins or creates again', async () => {
      const { inviteCode } = await signUpOwner(server);
      const user = await signUpUser(server);
      const { body: expectedBody } = await joinTeam(user, inviteCode);

      expect(await joinTeam(user, inviteCode)).toEqual({ status: 200, body: expectedBody });
      expect(await createTeam(user)).toEqual({ status: 201, body: expectedBody });
    });

    it('rejects a wrong invite code, and blocks the account after ten', async () => {
      const user = await signUpUser(server);

      for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
        expectError(await joinTeam(user, 'OOOO1111'), 400, 'invalid_invite_code');
      }
      expectError(await joinTeam(user, 'OOOO1111'), 429, 'rate_limited');
    });
  });

  describe('with a member', () => {
    let owner;
    let member;
    beforeEach(async () => {
      owner = await signUpOwner(server);
      member = await signUpMember(server, owner);
    });

    it('replaces the invite code', async () => {
      const user = await signUpUser(server);

      const { body } = await owner.sendRequest('POST', '/teams/invite-code');

      expectError(await joinTeam(user, owner.inviteCode), 400, 'invalid_invite_code');
      expect((await joinTeam(user, body.inviteCode)).status).toBe(200);
    });

    it('swaps the roles when ownership is transferred', async () => {
      expect((await transferOwnership(owner, member)).status).toBe(204);

      expect((await owner.sendRequest('GET', '/sync')).body.role).toBe('member');
      expect((await member.pullRecords()).team.get(owner.teamId)).toMatchObject({
        ownerId: member.memberId,
        inviteCode: owner.inviteCode,
      });
    });

    it('does not transfer ownership to a removed member', async () => {
      await removeMember(owner, member);

      expectError(await transferOwnership(owner, member), 409, 'record_deleted');
    });

    it('does not let the owner leave', async () => {
      expectError(await removeMember(owner, owner), 409, 'owner_cannot_leave');
    });

    it('does not let a removed member rejoin with the old invite code', async () => {
      expect((await removeMember(owner, member)).status).toBe(204);

      expectError(await joinTeam(member, owner.inviteCode), 400, 'invalid_invite_code');
    });

    it('succeeds when a member is removed twice', async () => {
      await removeMember(owner, member);

      expect((await removeMember(owner, member)).status).toBe(204);
    });

    it('keeps the name of a member who leaves, in the team and on the account', async () => {
      await member.pushMutations(buildMutation('saveMemberProfile', { displayName: 'Tommy' }));

      await removeMember(member, member);

      const records = await owner.pullRecords();
      expect(records.member.get(member.memberId)).toMatchObject({
        displayName: 'Tommy',
        userId: null,
      });
      expect((await member.sendRequest('GET', '/account')).body).toMatchObject({
        displayName: 'Tommy',
        teamId: null,
      });
    });

    it('unassigns the tasks, gear and future appointments of a removed member', async () => {
      const crewMemberIds = [member.memberId];
      const task = buildTask({ assigneeId: member.memberId });
      const start = '2020-01-01T08:00:00Z';
      const pastAppointment = buildAppointment({
        crewMemberIds,
        start,
        end: '2020-01-01T09:00:00Z',
      });
      const futureAppointment = buildAppointment({ crewMemberIds, end: '2999-01-01T09:00:00Z' });
      await owner.pushMutations(
        ...buildJobMutations(),
        buildMutation('saveTask', task),
        buildMutation('saveAppointment', pastAppointment),
        buildMutation('saveAppointment', futureAppointment),
        buildMutation('saveGearItem', buildGearItem({ issuedToId: member.memberId })),
      );

      await removeMember(owner, member);

      const records = await owner.pullRecords();
      expect(records.task.get(task.id).assigneeId).toBeNull();
      expect(records.gearItem.get(GEAR_ID).issuedToId).toBeNull();
      expect(records.appointment.get(futureAppointment.id).crewMemberIds).toEqual([]);
      expect(records.appointment.get(pastAppointment.id).crewMemberIds).toEqual(crewMemberIds);
    });
  });

  describe('the team id header', () => {
    let owner;
    let otherOwner;
    beforeAll(async () => {
      [owner, otherOwner] = await Promise.all([signUpOwner(server), signUpOwner(server)]);
    });

    it('accepts the team of the session', async () => {
      const headers = { [TEAM_ID_HEADER]: owner.teamId };

      expect((await owner.sendRequest('GET', '/sync', undefined, { headers })).status).toBe(200);
    });

    it.each([
      ['GET', '/sync'],
      ['POST', '/sync'],
      ['POST', '/teams/invite-code'],
      ['PUT', '/teams/owner'],
      ['DELETE', `/members/${GEAR_ID}`],
      ['GET', `/photos/${GEAR_ID}`],
      ['PUT', `/photos/${GEAR_ID}`],
    ])('makes %s %s reject another team', async (method, path) => {
      const headers = { [TEAM_ID_HEADER]: otherOwner.teamId };

      expectError(
        await owner.sendRequest(method, path, undefined, { headers }),
        403,
        'not_a_member',
      );
    });
  });
});
