import type { PullResponse } from '../../../src/domain/api/syncSchemas';
import type { RuleError } from '../../../src/domain/errors';
import type { RecordQuery } from '../../../src/domain/mutations/recordQueries';
import type { RecordChange } from '../../../src/domain/records/entities';
import type { TeamCounters } from '../teams/teamRepository';

/** The field `teamId` selects every record of the entity. */
export interface RecordFilter extends Omit<RecordQuery, 'field'> {
  field: RecordQuery['field'] | 'teamId';
}

export interface VersionedChange {
  version: number;
  change: RecordChange;
}

export interface ChangeBatch {
  /** At most one change per record. */
  changes: VersionedChange[];
  counters: TeamCounters;
  appliedMutationIds: string[];
}

export interface MutationResult {
  id: string;
  /** Null for an applied mutation. */
  error: Pick<RuleError, 'code' | 'message'> | null;
}

export interface LoadedRows {
  changes: RecordChange[];
  results: MutationResult[];
}

type ChangePage = Pick<PullResponse, 'changes' | 'cursor' | 'hasMore'>;

export interface RecordRepository {
  /** A filter on `id` also matches a deleted record, which is returned with a null `record`. */
  loadRecords: (teamId: string, filters: RecordFilter[]) => Promise<RecordChange[]>;
  /**
   * Also returns the result of each of `mutationIds` that an earlier push applied or rejected, which
   * saves every push a query.
   */
  loadRecordsAndResults: (
    teamId: string,
    filters: RecordFilter[],
    mutationIds: string[],
  ) => Promise<LoadedRows>;
  /** The caller must hold the team's lock. */
  saveChanges: (teamId: string, batch: ChangeBatch) => Promise<void>;
  /** Returns at most `limit` changes that follow version `since`, in order, from one snapshot. */
  listChanges: (teamId: string, since: number, limit: number) => Promise<ChangePage>;
  /** The caller must hold the team's lock. */
  saveRejection: (teamId: string, mutationId: string, error: RuleError) => Promise<void>;
}
