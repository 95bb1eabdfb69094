import { randomUUID } from 'node:crypto';

import type {
  CreateTeamRequest,
  JoinTeamRequest,
  MembershipResponse,
} from '../../../src/domain/api/teamSchemas';
import { RuleError } from '../../../src/domain/errors';
import { requireRecord } from '../../../src/domain/mutations/preconditions';
import { parseRecord } from '../../../src/domain/mutations/recordEdits';
import { createUpsert } from '../../../src/domain/records/entities';
import type { Member } from '../../../src/domain/records/team';
import { countAttempt, resetAttempts } from '../auth/attemptLimits';
import type { Account, User } from '../auth/authRepositories';
import { lockAccount } from '../auth/sessions';
import type { Repositories } from '../database';
import type { ServerContext } from '../serverContext';
import { redactTeam } from '../sync/redaction';
import { generateInviteCode } from './inviteCodes';
import { loadAllRecords, lockAndLoadTeam, saveTeamChanges } from './lockedTeam';
import type { Membership } from './teamRepository';

type NewMemberFields = Pick<Member, 'teamId' | 'role'> & { displayName?: string };

function buildMember(user: User, fields: NewMemberFields, currentTime: Date): Member {
  const [emailLocalPart] = user.email.split('@');
  return parseRecord('member', {
    ...fields,
    id: randomUUID(),
    userId: user.id,
    displayName: fields.displayName ?? user.displayName ?? emailLocalPart,
    joinedAt: currentTime.toISOString(),
  });
}

async function loadMembershipResponse(
  transaction: Repositories,
  { id, teamId }: Membership,
): Promise<MembershipResponse> {
  const records = await loadAllRecords(transaction, teamId, ['team', 'member']);
  const member = requireRecord(records, 'member', id);
  return { team: redactTeam(requireRecord(records, 'team', teamId), member.role), member };
}

/** Returns the existing membership when `account` has one, so that a retry succeeds. */
export function createTeam(
  { database, getCurrentTime }: ServerContext,
  account: Account,
  { displayName, ...teamFields }: CreateTeamRequest,
): Promise<MembershipResponse> {
  return database.runTransaction(async (transaction) => {
    const { user, membership } = await lockAccount(transaction, account);
    if (membership !== null) return loadMembershipResponse(transaction, membership);

    const currentTime = getCurrentTime();
    const teamId = randomUUID();
    const member = buildMember(user, { teamId, role: 'owner', displayName }, currentTime);
    const team = parseRecord('team', {
      ...teamFields,
      id: teamId,
      inviteCode: generateInviteCode(),
      ownerId: member.id,
      createdAt: member.joinedAt,
    });
    const counters = { version: 0, invoiceCount: 0 };
    await transaction.teams.insertTeam(teamId, counters);
    const changes = [createUpsert('team', team), createUpsert('member', member)];
    await saveTeamChanges(transaction, { team, counters }, changes, currentTime);
    return { team, member };
  });
}

/** Returns the existing membership when `account` has one, so that a retry succeeds. */
export async function joinTeam(
  context: ServerContext,
  account: Account,
  { inviteCode, displayName }: JoinTeamRequest,
): Promise<MembershipResponse> {
  await countAttempt(context, 'inviteCode', account.user.email);

  const response = await context.database.runTransaction(async (transaction) => {
    const teamId = await transaction.teams.findTeamIdByInviteCode(inviteCode);
    const lockedTeam =
      teamId === undefined ? undefined : await lockAndLoadTeam(transaction, teamId);
    const { user, membership } = await lockAccount(transaction, account);
    if (membership !== null) return loadMembershipResponse(transaction, membership);
    // Compared under the lock, because the code may have been replaced since the look-up.
    if (lockedTeam?.team.inviteCode !== inviteCode) {
      throw new RuleError('invalid_invite_code', 'inviteCode does not match a team');
    }

    const { team } = lockedTeam;
    const currentTime = context.getCurrentTime();
    const member = buildMember(user, { teamId: team.id, role: 'member', displayName }, currentTime);
    await saveTeamChanges(transaction, lockedTeam, [createUpsert('member', member)], currentTime);
    return { team: redactTeam(team, member.role), member };
  });

  await resetAttempts(context, 'inviteCode', account.user.email);
  return response;
}
