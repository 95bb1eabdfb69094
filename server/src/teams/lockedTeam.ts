import { RuleError } from '../../../src/domain/errors';
import { requireRecord } from '../../../src/domain/mutations/preconditions';
import type { EntityName, RecordChange } from '../../../src/domain/records/entities';
import type { Member, Team } from '../../../src/domain/records/team';
import { applyChanges, createEmptyRecordSet, type RecordSet } from '../../../src/domain/recordSet';
import type { Repositories } from '../database';
import { buildChangeBatch } from '../sync/changeBatch';
import type { RecordFilter } from '../sync/recordRepository';
import type { Membership, TeamCounters } from './teamRepository';

/** The state of a team, which stays current until the transaction that locked it ends. */
export interface LockedTeam {
  team: Team;
  counters: TeamCounters;
  /** Includes the team record and every member. */
  records: RecordSet;
}

function listTeamFilters(teamId: string, entities: EntityName[]): RecordFilter[] {
  return entities.map((entity) => ({ entity, field: 'teamId', value: teamId }));
}

/** Selects the team record and every member. */
export function listMembershipFilters(teamId: string): RecordFilter[] {
  return listTeamFilters(teamId, ['team', 'member']);
}

export async function loadAllRecords(
  repositories: Repositories,
  teamId: string,
  entities: EntityName[],
): Promise<RecordSet> {
  const changes = await repositories.records.loadRecords(teamId, listTeamFilters(teamId, entities));
  return applyChanges(createEmptyRecordSet(), changes);
}

export async function lockAndLoadTeam(
  transaction: Repositories,
  teamId: string,
): Promise<LockedTeam | undefined> {
  const counters = await transaction.teams.lockTeam(teamId);
  if (counters === undefined) return undefined;
  const records = await loadAllRecords(transaction, teamId, ['team', 'member']);
  return { team: requireRecord(records, 'team', teamId), counters, records };
}

/** Checks `membership`, which predates the lock, against what was read under the lock. */
export function requireLockedMembership(
  membership: Membership,
  counters: TeamCounters | undefined,
  records: RecordSet,
): LockedTeam & { actor: Member } {
  const actor = records.member.get(membership.id);
  if (counters === undefined || actor?.removedAt !== null) {
    throw new RuleError('not_a_member', `member ${membership.id} is no longer in the team`);
  }
  return { team: requireRecord(records, 'team', membership.teamId), counters, records, actor };
}

export async function lockTeamAsMember(
  transaction: Repositories,
  membership: Membership,
): Promise<LockedTeam & { actor: Member }> {
  const counters = await transaction.teams.lockTeam(membership.teamId);
  const records = await loadAllRecords(transaction, membership.teamId, ['team', 'member']);
  return requireLockedMembership(membership, counters, records);
}

export function saveTeamChanges(
  transaction: Repositories,
  { team, counters }: Pick<LockedTeam, 'team' | 'counters'>,
  changes: RecordChange[],
  currentTime: Date,
  appliedMutationIds: string[] = [],
): Promise<void> {
  const batch = buildChangeBatch(changes, counters, currentTime);
  return transaction.records.saveChanges(team.id, { ...batch, appliedMutationIds });
}
