import { randomUUID } from 'node:crypto';

import { hashSync } from '@node-rs/argon2';

import { createSession } from '../../server/src/auth/sessions';
import { createTestClient } from '../helpers/testAccounts';

export const PASSWORD = 'tall oak tree';
export const TEAM_FIELDS = { name: 'Oak Crew', currency: 'GBP', taxRatePct: 8.875 };

const PASSWORD_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

/** Stores a user and a session directly, which avoids the Argon2 cost of `signUpUser`. */
export async function insertUser(server) {
  const id = randomUUID();
  await server.database.users.insertUser({
    id,
    email: `${id}@example.com`,
    displayName: 'Sam Birch',
    passwordHash: PASSWORD_HASH,
    isEmailVerified: true,
  });
  const session = await createSession(server.database, id, server.getCurrentTime());
  return { ...session, ...createTestClient(server, session.token) };
}

async function insertMember(server, path, body) {
  const user = await insertUser(server);
  const { team, member } = (await user.sendRequest('POST', path, body)).body;
  return { ...user, teamId: team.id, memberId: member.id, inviteCode: team.inviteCode };
}

export function insertOwner(server) {
  return insertMember(server, '/teams', TEAM_FIELDS);
}

/** Creates a team with an owner, two members and a removed member. */
export async function createTeamActors(server) {
  const owner = await insertOwner(server);
  const joinTeam = () => insertMember(server, '/teams/join', { inviteCode: owner.inviteCode });
  const [member, secondMember, removedMember] = await Promise.all(
    Array.from({ length: 3 }, joinTeam),
  );
  await owner.sendRequest('DELETE', `/members/${removedMember.memberId}`);
  return { owner, member, secondMember, removedMember };
}
