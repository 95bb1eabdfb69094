import { RuleError } from '../../../src/domain/errors';
import { requireRecord } from '../../../src/domain/mutations/preconditions';
import { createUpsert } from '../../../src/domain/records/entities';
import type { Member } from '../../../src/domain/records/team';
import type { ServerContext } from '../serverContext';
import { generateInviteCode } from './inviteCodes';
import { lockTeamAsMember, saveTeamChanges } from './lockedTeam';
import type { Membership } from './teamRepository';

export function requireOwner(actor: Member, action: string): void {
  if (actor.role !== 'owner') throw new RuleError('forbidden', `${action} requires role owner`);
}

export function replaceInviteCode(
  { database, getCurrentTime }: ServerContext,
  membership: Membership,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const lockedTeam = await lockTeamAsMember(transaction, membership);
    requireOwner(lockedTeam.actor, 'replacing the invite code');

    const inviteCode = generateInviteCode();
    const changes = [createUpsert('team', { ...lockedTeam.team, inviteCode })];
    await saveTeamChanges(transaction, lockedTeam, changes, getCurrentTime());
    return inviteCode;
  });
}

export function transferOwnership(
  { database, getCurrentTime }: ServerContext,
  membership: Membership,
  newOwnerId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lockedTeam = await lockTeamAsMember(transaction, membership);
    const { actor, team, records } = lockedTeam;
    requireOwner(actor, 'transferring ownership');
    if (newOwnerId === actor.id) return;

    const newOwner = requireRecord(records, 'member', newOwnerId);
    if (newOwner.removedAt !== null) {
      throw new RuleError('record_deleted', `member ${newOwnerId} is removed`);
    }
    const changes = [
      createUpsert('team', { ...team, ownerId: newOwnerId }),
      createUpsert('member', { ...actor, role: 'member' }),
      createUpsert('member', { ...newOwner, role: 'owner' }),
    ];
    await saveTeamChanges(transaction, lockedTeam, changes, getCurrentTime());
  });
}
