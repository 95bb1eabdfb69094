import { randomUUID } from 'node:crypto';

import type { SignInLink, StoredSession, User } from '../../server/src/auth/authRepositories';
import type { MutationResult, VersionedChange } from '../../server/src/sync/recordRepository';
import type { TeamCounters } from '../../server/src/teams/teamRepository';
import type { RecordChange } from '../../src/domain/records/entities';

export interface InMemoryTeam {
  counters: TeamCounters;
  /** The last change of each record, by `getRecordKey`. */
  changes: Map<string, VersionedChange>;
  mutationResultById: Map<string, MutationResult>;
  photos: Map<string, { content: Buffer; uploadedAt: Date }>;
}

export interface InMemoryTables {
  databaseEpoch: string;
  userById: Map<string, User>;
  sessionByTokenHash: Map<string, StoredSession>;
  linkByEmail: Map<string, SignInLink>;
  counterByKey: Map<string, { attemptCount: number; expiresAt: Date }>;
  teamById: Map<string, InMemoryTeam>;
}

export function createInMemoryTables(): InMemoryTables {
  return {
    databaseEpoch: randomUUID(),
    userById: new Map(),
    sessionByTokenHash: new Map(),
    linkByEmail: new Map(),
    counterByKey: new Map(),
    teamById: new Map(),
  };
}

export function listTeamChanges(team: InMemoryTeam): RecordChange[] {
  return Array.from(team.changes.values(), ({ change }) => change);
}

export function deleteWhere<Row>(
  table: Map<string, Row>,
  isMatch: (row: Row, key: string) => boolean,
): void {
  for (const [key, row] of table) {
    if (isMatch(row, key)) table.delete(key);
  }
}
