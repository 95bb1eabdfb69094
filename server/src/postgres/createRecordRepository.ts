import { and, eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { RecordChange } from '../../../src/domain/records/entities';
import type { RecordRepository } from '../sync/recordRepository';
import { createLazyValue } from './createLazyValue';
import { buildFilterQuery, CHANGES_BY_TABLE_QUERY } from './recordReadSql';
import { buildSaveStatement } from './recordWriteSql';
import { appliedMutations } from './schema/syncTables';

export function createRecordRepository(connection: NodePgDatabase): RecordRepository {
  const getChangesQuery = createLazyValue(() =>
    connection
      .select({
        version: sql`version`.mapWith(Number),
        change: sql<RecordChange>`json_build_object('entity', entity, 'id', id, 'record', record)`,
      })
      .from(sql`(${CHANGES_BY_TABLE_QUERY}) as changes`)
      .orderBy(sql`version`)
      .limit(sql.placeholder('limit'))
      .prepare('list_changes'),
  );

  return {
    async loadRecords(teamId, filters) {
      if (filters.length === 0) return [];
      const { rows } = await connection.execute<RecordChange>(buildFilterQuery(teamId, filters));
      return rows;
    },
    async saveChanges(teamId, batch) {
      await connection.execute(buildSaveStatement(teamId, batch));
    },
    listChanges(teamId, since, limit) {
      return getChangesQuery().execute({ teamId, since, limit });
    },
    async listAppliedMutationIds(teamId, mutationIds) {
      const rows = await connection
        .select({ id: appliedMutations.id })
        .from(appliedMutations)
        .where(and(eq(appliedMutations.teamId, teamId), sql`id = any(${sql.param(mutationIds)})`));
      return rows.map(({ id }) => id);
    },
  };
}
