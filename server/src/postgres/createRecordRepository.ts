import type { RecordChange } from '../../../src/domain/records/entities';
import type { MutationResult, RecordRepository } from '../sync/recordRepository';
import { runStatement, type Connection } from './preparedStatements';
import { buildFilterQuery, CHANGE_PAGE_QUERY, MUTATION_RESULT_QUERY } from './recordReadSql';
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
    async listMutationResults(teamId, mutationIds) {
      const { rows } = await connection.query<MutationResult>({
        name: 'list_mutation_results',
        text: MUTATION_RESULT_QUERY,
        values: [teamId, mutationIds],
      });
      return rows;
    },
    async saveRejection(teamId, mutationId, { code, message }) {
      await connection.query(
        'insert into mutation_results (team_id, id, error) values ($1, $2, $3)',
        [teamId, mutationId, { code, message }],
      );
    },
  };
}
