import { RuleError } from '../../../src/domain/errors';
import { parseMutation } from '../../../src/domain/mutations/mutation';
import {
  listMutationQueries,
  listParentQueries,
} from '../../../src/domain/mutations/recordQueries';
import { runMutation } from '../../../src/domain/mutations/runMutation';
import { createDeletion, createUpsert } from '../../../src/domain/records/entities';
import {
  applyChanges,
  createEmptyRecordSet,
  getRecordKey,
  isDeleted,
  listWhere,
} from '../../../src/domain/recordSet';
import {
  buildClient,
  buildJob,
  buildMember,
  buildOwner,
  buildRecordSet,
  CREATION_TIME,
} from '../../helpers/recordBuilders';

export const CURRENT_TIME = '2027-01-10T12:00:00.000Z';
export const OWNER = buildOwner();
export const MEMBER = buildMember();
export const CREW_LEADER = buildMember({ displayName: 'Ana Holt', canSignAssessments: true });
export const REMOVED_MEMBER = buildMember({
  displayName: 'Joe Marsh',
  userId: null,
  removedAt: CREATION_TIME,
});

/** The phone and the server both parse a mutation's JSON, which has no undefined field. */
function parseAsJson(mutation) {
  return parseMutation(JSON.parse(JSON.stringify(mutation)));
}

/** Returns `{ changes }`, with `errorCode` when a rule rejects the mutation. */
export function attemptMutation(records, mutation, actor) {
  try {
    return {
      changes: runMutation(records, parseAsJson(mutation), { actor, currentTime: CURRENT_TIME }),
    };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { changes: [], errorCode: error.code };
  }
}

/** Only a query by id returns a tombstone, because a tombstone has no other field. */
function runQuery(records, { entity, field, value }) {
  if (field === 'id' && isDeleted(records, entity, value)) return [createDeletion(entity, value)];
  return listWhere(records[entity], field, value).map((record) => createUpsert(entity, record));
}

export function selectRecords(records, mutations) {
  const matches = mutations
    .flatMap(listMutationQueries)
    .flatMap((query) => runQuery(records, query));
  const baseRecords = { ...createEmptyRecordSet(), team: records.team, member: records.member };
  const matchedRecords = applyChanges(baseRecords, matches);
  const parents = mutations
    .flatMap((mutation) => listParentQueries(mutation, matchedRecords))
    .flatMap((query) => runQuery(records, query));
  return applyChanges(matchedRecords, parents);
}

/** Queries return rows in no defined order, so changes are compared by record. */
export function indexResult({ changes, errorCode }) {
  const entries = changes.map(({ entity, id, record }) => [getRecordKey(entity, id), record]);
  return { errorCode, recordByKey: Object.fromEntries(entries) };
}

/** Asserts that the phone, with every record, and the server, with the queried ones, agree. */
function attemptOnPhoneAndServer(records, mutation, actor) {
  const result = attemptMutation(records, mutation, actor);
  if (result.errorCode === 'invalid_request') return result;
  const queriedRecords = selectRecords(records, [parseAsJson(mutation)]);
  expect(indexResult(attemptMutation(queriedRecords, mutation, actor))).toEqual(
    indexResult(result),
  );
  return result;
}

/** Holds a team with four members, a client and a job, plus `recordsByEntity`. */
export function createTeamState(recordsByEntity = {}) {
  let records = buildRecordSet({
    member: [OWNER, MEMBER, CREW_LEADER, REMOVED_MEMBER],
    client: [buildClient()],
    job: [buildJob()],
    ...recordsByEntity,
  });
  return {
    getRecord: (entity, id) => records[entity].get(id),
    listRecords: (entity) => [...records[entity].values()],
    getErrorCode: (type, payload, actor = OWNER) =>
      attemptOnPhoneAndServer(records, { type, payload }, actor).errorCode,
    applyMutation(type, payload, actor = OWNER) {
      const { changes, errorCode } = attemptOnPhoneAndServer(records, { type, payload }, actor);
      if (errorCode !== undefined) throw new Error(`${type} was rejected with ${errorCode}`);
      records = applyChanges(records, changes);
      return changes;
    },
  };
}
