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
import type { MutationResult } from './recordRepository';
import {
  parseMutations,
  runMutations,
  selectNewMutations,
  type ParseResult,
  type Rejection,
} from './runMutations';

interface PushResult {
  /** Includes mutations that an earlier push applied. */
  appliedMutationIds: string[];
  rejection: Rejection | null;
}

async function loadPushInputs(
  { records }: Repositories,
  teamId: string,
  parseResults: ParseResult[],
): Promise<{ records: RecordSet; previousResults: MutationResult[] }> {
  const mutations = parseResults
    .filter((result) => 'mutation' in result)
    .map(({ mutation }) => mutation);
  const { changes, results } = await records.loadRecordsAndResults(
    teamId,
    [...listMembershipFilters(teamId), ...mutations.flatMap(listMutationQueries)],
    parseResults.map(({ id }) => id),
  );

  const matchedRecords = applyChanges(createEmptyRecordSet(), changes);
  const parentQueries = mutations
    .flatMap((mutation) => listParentQueries(mutation, matchedRecords))
    .filter(({ entity, value }) => !matchedRecords[entity].has(value));
  const parents = await records.loadRecords(teamId, parentQueries);
  return { records: applyChanges(matchedRecords, parents), previousResults: results };
}

/** Applies `mutations` in order, in one transaction, and keeps those before the first rejection. */
export function pushMutations(
  { database, getCurrentTime }: ServerContext,
  membership: Membership,
  mutations: PushRequest['mutations'],
): Promise<PushResult> {
  const { teamId } = membership;
  const parseResults = parseMutations(mutations);

  return database.runTransaction(async (transaction) => {
    const counters = await transaction.teams.lockTeam(teamId);
    const { records, previousResults } = await loadPushInputs(transaction, teamId, parseResults);
    const lockedTeam = requireLockedMembership(membership, counters, records);

    const selection = selectNewMutations(parseResults, previousResults);
    const currentTime = getCurrentTime();
    const { appliedIds, changes, rejection } = runMutations(
      records,
      selection.mutations,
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
      appliedMutationIds: mutations.map(({ id }) => id).filter((id) => acknowledgedIds.has(id)),
      rejection: rejection ?? selection.rejection,
    };
  });
}
