import { createTestClient, signUpMember, signUpOwner, signUpUser } from '../helpers/testAccounts';
import { DATABASE_TYPES, expectError, setUpServer } from './apiSuite';
import { buildAllEntityMutations, buildMutation } from './mutationBuilders';

describe.each(DATABASE_TYPES)('accounts on %s', (database) => {
  const server = setUpServer(database);
  const logIn = ({ email, password }) =>
    server.sendRequest('POST', '/auth/login', { email, password });

  describe('sign-up and login', () => {
    it('creates an account without a team', async () => {
      const body = { email: ' Ash@Example.com ', password: 'tall oak tree', displayName: 'Ash' };

      expect(await server.sendRequest('POST', '/auth/signup', body)).toEqual({
        status: 201,
        body: {
          token: expect.any(String),
          userId: expect.any(String),
          teamId: null,
          email: 'ash@example.com',
        },
      });
    });

    it('rejects an email that is taken in another letter case', async () => {
      const { email, password } = await signUpUser(server);
      const body = { email: email.toUpperCase(), password, displayName: 'Ash' };

      expectError(await server.sendRequest('POST', '/auth/signup', body), 409, 'email_taken');
    });

    it('names the field that fails the schema', async () => {
      const body = { email: 'elm@example.com', password: 'short', displayName: 'Elm' };

      const response = await server.sendRequest('POST', '/auth/signup', body);

      expectError(response, 400, 'invalid_request');
      expect(response.body.error.message).toMatch(/^password/);
    });

    it('stores the password as an Argon2id hash', async () => {
      const { email } = await signUpUser(server);

      expect((await server.database.users.findUser(email)).passwordHash).toMatch(/^\$argon2id\$/);
    });

    it('does not store the session token in plain text', async () => {
      const { token } = await signUpUser(server);

      expect(await server.database.sessions.findCaller(token)).toBeUndefined();
    });

    it('returns the team at login', async () => {
      const owner = await signUpOwner(server);

      expect(await logIn(owner)).toMatchObject({
        status: 200,
        body: { userId: owner.userId, teamId: owner.teamId },
      });
    });

    it('accepts a password whose accents are composed differently', async () => {
      const { email } = await signUpUser(server, { password: 'vieux ch\u00EAne' });

      expect((await logIn({ email, password: 'vieux che\u0302ne' })).status).toBe(200);
    });

    it('answers a wrong password and an unknown email alike', async () => {
      const { email } = await signUpUser(server);

      const response = await logIn({ email, password: 'wrong' });

      expectError(response, 401, 'invalid_credentials');
      expect(await logIn({ email: 'unknown@example.com', password: 'wrong' })).toEqual(response);
    });

    it('blocks only that account for 15 minutes after ten wrong passwords', async () => {
      const user = await signUpUser(server);
      await Promise.all(Array.from({ length: 10 }, () => logIn({ ...user, password: 'wrong' })));

      expectError(await logIn(user), 429, 'rate_limited');
      expect((await logIn(await signUpUser(server))).status).toBe(200);
      server.advanceClock({ minutes: 15 });
      expect((await logIn(user)).status).toBe(200);
    });
  });

  describe('sessions', () => {
    it('revokes only the session that logs out', async () => {
      const user = await signUpUser(server);
      const otherDevice = createTestClient(server, (await logIn(user)).body.token);

      expect((await user.sendRequest('POST', '/auth/logout')).status).toBe(204);

      expectError(await user.sendRequest('GET', '/account'), 401, 'unauthenticated');
      expect((await otherDevice.sendRequest('GET', '/account')).status).toBe(200);
    });

    it('expires a session after 90 days without use', async () => {
      const user = await signUpUser(server);
      server.advanceClock({ days: 91 });

      expectError(await user.sendRequest('GET', '/account'), 401, 'unauthenticated');
    });

    it('extends a session that is used', async () => {
      const user = await signUpUser(server);
      server.advanceClock({ days: 80 });
      await user.sendRequest('GET', '/account');
      server.advanceClock({ days: 80 });

      expect((await user.sendRequest('GET', '/account')).status).toBe(200);
    });

    it('describes the account with its current name in the team', async () => {
      const owner = await signUpOwner(server);
      await owner.pushMutations(buildMutation('saveMemberProfile', { displayName: 'Sam B' }));

      expect((await owner.sendRequest('GET', '/account')).body).toEqual({
        userId: owner.userId,
        teamId: owner.teamId,
        email: owner.email,
        isEmailVerified: false,
        displayName: 'Sam B',
        isCurrentPasswordRequired: true,
        databaseEpoch: (await owner.sendRequest('GET', '/sync')).body.databaseEpoch,
      });
    });
  });

  describe('changing the password', () => {
    const password = 'new beech hedge';
    const changePassword = (user, currentPassword) =>
      user.sendRequest('PUT', '/account/password', { password, currentPassword });

    it('replaces the password', async () => {
      const user = await signUpUser(server);

      expect((await changePassword(user, user.password)).status).toBe(204);

      expectError(await logIn(user), 401, 'invalid_credentials');
      expect((await logIn({ ...user, password })).status).toBe(200);
    });

    it('revokes the other sessions', async () => {
      const user = await signUpUser(server);
      const otherDevice = createTestClient(server, (await logIn(user)).body.token);

      await changePassword(user, user.password);

      expectError(await otherDevice.sendRequest('GET', '/account'), 401, 'unauthenticated');
      expect((await user.sendRequest('GET', '/account')).status).toBe(200);
    });

    it.each(['wrong', undefined])(
      'answers 403 when currentPassword is %s',
      async (currentPassword) => {
        expectError(
          await changePassword(await signUpUser(server), currentPassword),
          403,
          'wrong_password',
        );
      },
    );
  });

  describe('deleting the account', () => {
    it('revokes its sessions and frees its email', async () => {
      const user = await signUpUser(server);

      expect((await user.sendRequest('DELETE', '/account')).status).toBe(204);

      expectError(await user.sendRequest('GET', '/account'), 401, 'unauthenticated');
      expect((await signUpUser(server, { email: user.email })).userId).not.toBe(user.userId);
    });

    it('deletes the team of an owner whose members have all left', async () => {
      const owner = await signUpOwner(server);
      const member = await signUpMember(server, owner);
      await owner.pushMutations(...buildAllEntityMutations(owner));
      await member.sendRequest('DELETE', `/members/${member.memberId}`);

      expect((await owner.sendRequest('DELETE', '/account')).status).toBe(204);

      expect(await server.database.teams.lockTeam(owner.teamId)).toBeUndefined();
    });

    it('rejects an owner with members until ownership is transferred', async () => {
      const owner = await signUpOwner(server);
      const { memberId } = await signUpMember(server, owner);

      expectError(await owner.sendRequest('DELETE', '/account'), 409, 'owner_has_members');
      await owner.sendRequest('PUT', '/teams/owner', { memberId });
      expect((await owner.sendRequest('DELETE', '/account')).status).toBe(204);
    });

    it('removes a member from the team', async () => {
      const owner = await signUpOwner(server);
      const member = await signUpMember(server, owner);

      await member.sendRequest('DELETE', '/account');

      const records = await owner.pullRecords();
      expect(records.member.get(member.memberId)).toMatchObject({
        userId: null,
        removedAt: expect.any(String),
      });
      expect(records.team.get(owner.teamId).inviteCode).not.toBe(owner.inviteCode);
    });
  });
});
