import type { RecordChange } from '../../../src/domain/records/entities';
import type {
  LoadedRows,
  MutationResult,
  RecordFilter,
  RecordRepository,
} from '../sync/recordRepository';
import { runStatement, type Connection } from './preparedStatements';
import { buildLoadQuery, CHANGE_PAGE_QUERY } from './recordReadSql';
import { buildSaveStatement } from './recordWriteSql';

// pg returns a `bigint` as text.
type ChangePageRow = RecordChange & { version: string; hasMore: boolean };

interface MutationResultRow {
  entity: null;
  id: string;
  record: MutationResult['error'];
}

export function createRecordRepository(connection: Connection): RecordRepository {
  async function loadRecordsAndResults(
    teamId: string,
    filters: RecordFilter[],
    mutationIds: string[],
  ): Promise<LoadedRows> {
    const rows = await runStatement<RecordChange | MutationResultRow>(connection, (bind) =>
      buildLoadQuery(bind, teamId, filters, mutationIds),
    );
    const resultRows = rows.filter((row) => row.entity === null);
    return {
      changes: rows.filter((row) => row.entity !== null),
      results: resultRows.map(({ id, record }) => ({ id, error: record })),
    };
  }

  return {
    loadRecordsAndResults,
    async loadRecords(teamId, filters) {
      if (filters.length === 0) return [];
      return (await loadRecordsAndResults(teamId, filters, [])).changes;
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
    async saveRejection(teamId, mutationId, { code, message }) {
      await connection.query(
        'insert into mutation_results (team_id, id, error) values ($1, $2, $3)',
        [teamId, mutationId, { code, message }],
      );
    },
  };
}
