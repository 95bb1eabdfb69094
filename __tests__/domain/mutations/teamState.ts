import { RuleError } from '../../../src/domain/errors';
import { parseMutation } from '../../../src/domain/mutations/mutation';
import { runMutation } from '../../../src/domain/mutations/runMutation';
import { applyChanges } from '../../../src/domain/recordSet';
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

/** Returns `{ changes }`, with `errorCode` when a rule rejects the mutation. */
export function attemptMutation(records, mutation, actor) {
  try {
    return {
      changes: runMutation(records, parseMutation(mutation), { actor, currentTime: CURRENT_TIME }),
    };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { changes: [], errorCode: error.code };
  }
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
      attemptMutation(records, { type, payload }, actor).errorCode,
    applyMutation(type, payload, actor = OWNER) {
      const { changes, errorCode } = attemptMutation(records, { type, payload }, actor);
      if (errorCode !== undefined) throw new Error(`${type} was rejected with ${errorCode}`);
      records = applyChanges(records, changes);
      return changes;
    },
  };
}
