import type { PushRequest } from '../../../src/domain/api/syncSchemas';
import {
  listMutationQueries,
  listParentQueries,
} from '../../../src/domain/mutations/recordQueries';
import { applyChanges, createEmptyRecordSet, type RecordSet } from '../../../src/domain/recordSet';
import type { Repositories } from '../database';
import { listPhotoIds, listStoredPhotoIds } from '../photos/photoReferences';
import type { ServerContext } from '../serverContext';
import {
  listMembershipFilters,
  requireLockedMembership,
  saveTeamChanges,
} from '../teams/lockedTeam';
import type { Membership } from '../teams/teamRepository';
import {
  parseNewMutations,
  runMutations,
  type ParsedMutation,
  type Rejection,
} from './runMutations';

interface PushResult {
  /** Includes mutations that an earlier push applied. */
  appliedMutationIds: string[];
  rejection: Rejection | null;
}

async function loadMutationRecords(
  { records }: Repositories,
  teamId: string,
  mutations: ParsedMutation[],
): Promise<RecordSet> {
  const queries = mutations.flatMap(({ mutation }) => listMutationQueries(mutation));
  const matches = await records.loadRecords(teamId, [...listMembershipFilters(teamId), ...queries]);

  const matchedRecords = applyChanges(createEmptyRecordSet(), matches);
  const parentQueries = mutations
    .flatMap(({ mutation }) => listParentQueries(mutation, matchedRecords))
    .filter(({ entity, value }) => !matchedRecords[entity].has(value));
  return applyChanges(matchedRecords, await records.loadRecords(teamId, parentQueries));
}

/** Applies `mutations` in order, in one transaction, and keeps those before the first rejection. */
export function pushMutations(
  { database, getCurrentTime }: ServerContext,
  membership: Membership,
  mutations: PushRequest['mutations'],
): Promise<PushResult> {
  const { teamId } = membership;
  const mutationIds = mutations.map(({ id }) => id);

  return database.runTransaction(async (transaction) => {
    const counters = await transaction.teams.lockTeam(teamId);
    const previousResults = await transaction.records.listMutationResults(teamId, mutationIds);
    const parseResult = parseNewMutations(mutations, previousResults);
    const records = await loadMutationRecords(transaction, teamId, parseResult.mutations);
    const lockedTeam = requireLockedMembership(membership, counters, records);

    const currentTime = getCurrentTime();
    const { appliedIds, changes, rejection } = runMutations(
      records,
      parseResult.mutations,
      membership.id,
      currentTime.toISOString(),
    );
    await saveTeamChanges(transaction, lockedTeam, changes, currentTime, appliedIds);
    // Otherwise a late copy of this push could apply what the phone lists as not saved.
    if (rejection !== null) {
      await transaction.records.saveRejection(teamId, rejection.mutationId, rejection.error);
    }

    const photoIds = [...listStoredPhotoIds(records), ...listPhotoIds(changes)];
    if (photoIds.length > 0) await transaction.photos.deleteUnreferencedPhotos(teamId, photoIds);

    const retriedIds = previousResults.filter(({ error }) => error === null).map(({ id }) => id);
    const acknowledgedIds = new Set([...retriedIds, ...appliedIds]);
    return {
      appliedMutationIds: mutationIds.filter((id) => acknowledgedIds.has(id)),
      rejection: rejection ?? parseResult.rejection,
    };
  });
}
