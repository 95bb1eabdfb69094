import { isDeepStrictEqual } from 'node:util';

import { redactChanges } from '../../server/src/sync/redaction';
import { applyChanges, createEmptyRecordSet, TABLE_NAMES } from '../../src/domain/recordSet';

/** Compares `records` with what the server held at version `cursor`, as `role` may read it. */
function listDifferingTables(records, commits, { cursor, role }) {
  const changes = commits.flatMap((commit) => (commit.version <= cursor ? commit.changes : []));
  const expectedRecords = applyChanges(createEmptyRecordSet(), redactChanges(changes, role));
  return TABLE_NAMES.filter((name) => !isDeepStrictEqual(records[name], expectedRecords[name]));
}

export function listUnsentMutations({ devices }) {
  return devices.flatMap(({ teamState }) => teamState.mutationQueue);
}

export function listDivergedTables({ devices, commits, serverRecords }) {
  return devices.flatMap(({ teamState, memberId }) => {
    const { role } = serverRecords.member.get(memberId);
    return listDifferingTables(teamState.records, commits, { cursor: Infinity, role });
  });
}

export function listInconsistentStoredTables({ devices, commits }) {
  return devices
    .flatMap(({ loadedSnapshots }) => loadedSnapshots)
    .flatMap(({ records, checkpoint }) => listDifferingTables(records, commits, checkpoint));
}

export function listLostMutations({ devices, appliedMutations }) {
  return devices.flatMap(({ savedMutations, unsavedEntries }) => {
    const retainedIds = new Set([...appliedMutations, ...unsavedEntries].map(({ id }) => id));
    return savedMutations.filter(({ id }) => !retainedIds.has(id));
  });
}

export function listReappliedMutations({ appliedMutations }) {
  const appliedIds = appliedMutations.map(({ id }) => id);
  return appliedMutations.filter(({ id }, index) => appliedIds.indexOf(id) !== index);
}

export function listAppliedUnsavedEntries({ devices, appliedMutations }) {
  const appliedIds = new Set(appliedMutations.map(({ id }) => id));
  return devices.flatMap(({ unsavedEntries }) =>
    unsavedEntries.filter(({ id }) => appliedIds.has(id)),
  );
}
