import type { RecordChange } from '../../../src/domain/records/entities';
import type { RecordRepository } from '../sync/recordRepository';
import { runStatement, type Connection } from './preparedStatements';
import { APPLIED_MUTATION_QUERY, buildFilterQuery, CHANGE_PAGE_QUERY } from './recordReadSql';
import { buildSaveStatement } from './recordWriteSql';

// pg returns a `bigint` as text.
type ChangePageRow = RecordChange & { version: string; hasMore: boolean };

export function createRecordRepository(connection: Connection): RecordRepository {
  return {
    async loadRecords(teamId, filters) {
      if (filters.length === 0) return [];
      return runStatement<RecordChange>(connection, (bind) =>
        buildFilterQuery(bind, teamId, filters),
      );
    },
    async saveChanges(teamId, batch) {
      await runStatement(connection, (bind) => buildSaveStatement(bind, teamId, batch));
    },
    async listChanges(teamId, since, limit) {
      const { rows } = await connection.query<ChangePageRow>({
        name: 'list_changes',
        text: CHANGE_PAGE_QUERY,
        values: [teamId, since, limit],
      });
      const lastRow = rows.at(-1);
      return {
        changes: rows.map(({ version, hasMore, ...change }) => change),
        cursor: Number(lastRow?.version ?? since),
        hasMore: lastRow?.hasMore ?? false,
      };
    },
    async listAppliedMutationIds(teamId, mutationIds) {
      const { rows } = await connection.query<{ id: string }>({
        name: 'list_applied_mutations',
        text: APPLIED_MUTATION_QUERY,
        values: [teamId, mutationIds],
      });
      return rows.map(({ id }) => id);
    },
  };
}
