import { getTableColumns, is, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgTimestampString, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

import { ENTITY_NAMES, type EntityName } from '../../../src/domain/records/entities';
import type { RecordFilter } from '../sync/recordRepository';
import { RECORD_TABLES } from './recordTables';
import { VERSION_INDEX_PREDICATE } from './schema/recordKeys';
import { tombstones } from './schema/syncTables';

// Every query here returns the columns `entity`, `id`, `version` and `record`, so that one
// `union all` reads any number of tables in one round trip and from one snapshot.

interface ChangeSource {
  table: PgTable;
  columns: SQL;
}

const TOMBSTONE_SOURCE: ChangeSource = {
  table: tombstones,
  columns: sql`entity, id, version, null::json as record`,
};

function formatJsonEntry([field, column]: [string, PgColumn]): string {
  const columnName = `"${toSnakeCase(field)}"`;
  return is(column, PgTimestampString)
    ? `'${field}', to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `'${field}', ${columnName}`;
}

function buildRecordSource(entity: EntityName): ChangeSource {
  const { table, hasTeamIdField } = RECORD_TABLES[entity];
  const jsonEntries = Object.entries(getTableColumns<PgTable>(table))
    .filter(([field]) => field !== 'version' && (field !== 'teamId' || hasTeamIdField))
    .map(formatJsonEntry)
    .join(', ');
  const columns = `'${entity}'::text as entity, id::text, version, json_build_object(${jsonEntries}) as record`;
  return { table, columns: sql.raw(columns) };
}

function selectChanges({ table, columns }: ChangeSource, condition: SQL): SQL {
  return sql`select ${columns} from ${table} where ${condition}`;
}

function joinWithUnionAll(queries: SQL[]): SQL {
  return sql.join(
    queries.map((query) => sql`(${query})`),
    sql` union all `,
  );
}

type FilterGroup = Omit<RecordFilter, 'value'> & { values: Set<string> };

function groupFilters(filters: RecordFilter[]): FilterGroup[] {
  const groupByKey = new Map<string, FilterGroup>();
  for (const { entity, field, value } of filters) {
    const key = `${entity}.${field}`;
    const group = groupByKey.get(key) ?? { entity, field, values: new Set() };
    group.values.add(value);
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()];
}

export function buildFilterQuery(teamId: string, filters: RecordFilter[]): SQL {
  const queries = groupFilters(filters).flatMap(({ entity, field, values }) => {
    const column = sql.identifier(toSnakeCase(field));
    const condition = sql`team_id = ${teamId} and ${column} = any(${sql.param([...values])})`;
    const recordQuery = selectChanges(buildRecordSource(entity), condition);
    if (field !== 'id') return [recordQuery];
    return [recordQuery, selectChanges(TOMBSTONE_SOURCE, sql`entity = ${entity} and ${condition}`)];
  });
  return joinWithUnionAll(queries);
}

/**
 * Reads the first `limit` rows above version `since` from each table of the team `teamId`. The limit
 * is in a subquery so that a plan that sorts a table does not build JSON for all of its rows.
 */
export const CHANGES_BY_TABLE_QUERY = joinWithUnionAll(
  [...ENTITY_NAMES.map(buildRecordSource), TOMBSTONE_SOURCE].map(
    ({ table, columns }) => sql`
      select ${columns}
      from (
        select * from ${table}
        where team_id = ${sql.placeholder('teamId')}
          and version > ${sql.placeholder('since')}
          and ${VERSION_INDEX_PREDICATE}
        order by version
        limit ${sql.placeholder('limit')}
      ) as page
      order by version`,
  ),
);
