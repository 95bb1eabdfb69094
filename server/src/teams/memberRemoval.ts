import { RuleError } from '../../../src/domain/errors';
import { requireRecord } from '../../../src/domain/mutations/preconditions';
import { createUpsert } from '../../../src/domain/records/entities';
import type { Member } from '../../../src/domain/records/team';
import { listActiveMembers, listMemberRemovalChanges } from '../../../src/domain/rules/members';
import type { Repositories } from '../database';
import type { ServerContext } from '../serverContext';
import { generateInviteCode } from './inviteCodes';
import { loadAllRecords, lockTeamAsMember, saveTeamChanges, type LockedTeam } from './lockedTeam';
import { requireOwner } from './ownerActions';
import type { Membership } from './teamRepository';

async function saveMemberRemoval(
  transaction: Repositories,
  lockedTeam: LockedTeam,
  member: Member,
  currentTime: Date,
): Promise<void> {
  const { team } = lockedTeam;
  const records = await loadAllRecords(transaction, team.id, ['task', 'appointment', 'gearItem']);
  const changes = [
    ...listMemberRemovalChanges(records, member, currentTime.toISOString()),
    createUpsert('team', { ...team, inviteCode: generateInviteCode() }),
  ];
  await saveTeamChanges(transaction, lockedTeam, changes, currentTime);
}

/** The owner removes `memberId`, or that member leaves. Removing twice succeeds. */
export function removeMember(
  { database, getCurrentTime }: ServerContext,
  membership: Membership,
  memberId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lockedTeam = await lockTeamAsMember(transaction, membership);
    if (memberId !== membership.id) requireOwner(lockedTeam.actor, 'removing another member');

    const member = requireRecord(lockedTeam.records, 'member', memberId);
    if (member.role === 'owner') {
      throw new RuleError('owner_cannot_leave', 'the owner must transfer ownership before leaving');
    }
    if (member.userId === null) return;

    await saveMemberRemoval(transaction, lockedTeam, member, getCurrentTime());
    // The account keeps the name that it last had in the team.
    await transaction.users.updateUser(member.userId, { displayName: member.displayName });
  });
}

/** Ends the membership of an account that is being deleted. A solo owner's team is deleted. */
export async function leaveOrDeleteTeam(
  transaction: Repositories,
  membership: Membership,
  currentTime: Date,
): Promise<void> {
  const lockedTeam = await lockTeamAsMember(transaction, membership);
  const { actor, team, records } = lockedTeam;
  if (actor.role === 'member')
    return saveMemberRemoval(transaction, lockedTeam, actor, currentTime);

  if (listActiveMembers(records.member).length > 1) {
    throw new RuleError(
      'owner_has_members',
      'the owner of a team with other members must transfer ownership first',
    );
  }
  return transaction.teams.deleteTeam(team.id);
}
