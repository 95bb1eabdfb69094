import { useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EntityName } from '../domain/records/entities';
import type { Member, Team } from '../domain/records/team';
import { listWhere, type RecordSet, type RowByTable } from '../domain/recordSet';
import { listActiveMembers } from '../domain/rules/members';
import { findMemberOfUser } from '../stores/replayMutations';
import type { TeamState } from '../stores/teamStore';
import type { Workspace } from './openSession';
import { mapPhotoOwners } from './photoReferences';
import { useActiveSession } from './sessionHooks';
import type { SyncStatus } from './syncEngine';

// These hooks work in the routes under app/(team), which open after the first download.

export function useWorkspace(): Workspace {
  const { workspace } = useActiveSession();
  if (workspace === null) throw new Error('useWorkspace was called for a user without a team');
  return workspace;
}

export function useTeamState<Value>(selector: (state: TeamState) => Value): Value {
  return useStore(useWorkspace().teamStore, selector);
}

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useWorkspace().syncEngine.statusStore, selector);
}

/**
 * Renders the component again when any record of `entity` changes. That render is deferred, so a
 * covered screen that scans the table does not delay the response to a tap.
 */
export function useTable<E extends EntityName>(entity: E): RecordSet[E] {
  return useDeferredValue(useTeamState((state) => state.records[entity]));
}

export function useRecord<E extends EntityName>(
  entity: E,
  id: string | null | undefined,
): RowByTable[E] | undefined {
  return useTeamState((state) => (id ? state.records[entity].get(id) : undefined));
}

/** A selector runs on every render and store change. This one scans only a changed table. */
function createRowsSelector<E extends EntityName, Field extends keyof RowByTable[E]>(
  entity: E,
  field: Field,
  value: RowByTable[E][Field],
): (state: TeamState) => RowByTable[E][] {
  let scannedTable: RecordSet[E] | undefined;
  let rows: RowByTable[E][] = [];
  return ({ records }) => {
    if (records[entity] !== scannedTable) {
      scannedTable = records[entity];
      rows = listWhere(records[entity], field, value);
    }
    return rows;
  };
}

/** Returns the records whose `field` equals `value`, unordered. Only their changes render again. */
export function useRecordsWhere<E extends EntityName, Field extends keyof RowByTable[E]>(
  entity: E,
  field: Field,
  value: RowByTable[E][Field],
): RowByTable[E][] {
  return useTeamState(useShallow(createRowsSelector(entity, field, value)));
}

export function useTeam(): Team {
  const { teamId } = useWorkspace().scope;
  const team = useRecord('team', teamId);
  if (team === undefined) throw new Error(`team ${teamId} is not in the store`);
  return team;
}

export function useCurrentMember(): Member {
  const { userId } = useWorkspace().scope;
  const member = useTeamState((state) => findMemberOfUser(state.records, userId));
  if (member === undefined) throw new Error(`user ${userId} has no member in the store`);
  return member;
}

export function useIsOwner(): boolean {
  return useCurrentMember().role === 'owner';
}

export function useActiveMembers(): Member[] {
  return listActiveMembers(useTable('member'));
}

/** Returns whether a queued mutation creates or edits the record. */
export function useIsUnsent(recordId: string): boolean {
  return useTeamState((state) =>
    state.mutationQueue.some(
      ({ mutation: { payload } }) => 'id' in payload && payload.id === recordId,
    ),
  );
}

/** Counts the queued mutations, and the photos of sent records that are still to be uploaded. */
export function useUnsentChangeCount(): number {
  const mutationCount = useTeamState((state) => state.mutationQueue.length);
  const confirmedRecords = useTeamState((state) => state.snapshot?.records);
  const pendingUploadIds = useStore(useWorkspace().photoStore, (state) => state.pendingUploadIds);
  if (confirmedRecords === undefined) return mutationCount;

  const ownerByPhotoId = mapPhotoOwners(confirmedRecords);
  return mutationCount + [...pendingUploadIds].filter((id) => ownerByPhotoId.has(id)).length;
}
