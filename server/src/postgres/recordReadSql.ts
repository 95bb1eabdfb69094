import type { RecordFilter } from '../sync/recordRepository';
import type { BindParameter } from './preparedStatements';
import {
  formatColumnName,
  RECORD_SQL_FRAGMENTS,
  type RecordSqlFragments,
} from './recordSqlFragments';
import { VERSION_INDEX_PREDICATE } from './schema/recordKeys';

// Every table is read as the columns of a `RecordChange`, so that one `union all` reads any number
// of tables in one round trip and from one snapshot.
const TOMBSTONE_COLUMNS = 'entity, id, null::json as record';

// Bounds the server's memory, and keeps a page of long records within a phone's request timeout.
const TARGET_PAGE_BYTES = 1024 * 1024;

function formatChangeColumns({ entity, recordJson }: RecordSqlFragments): string {
  return `'${entity}'::text as entity, id::text, ${recordJson} as record`;
}

function joinWithUnionAll(queries: string[]): string {
  return queries.map((query) => `(${query})`).join(' union all ');
}

function groupValuesByField(filters: RecordFilter[]): Map<string, Set<string>> {
  const valuesByField = new Map<string, Set<string>>();
  for (const { field, value } of filters) {
    valuesByField.set(field, (valuesByField.get(field) ?? new Set<string>()).add(value));
  }
  return valuesByField;
}

/**
 * Runs `query` once for each element of the array `keys`, which it reads as `lookup_key`. Given
 * `= any(keys)` instead, a plan made for the average team can read every row of a large one.
 * `offset 0` keeps the planner from turning the subquery into such a plan.
 */
function formatLookup(keys: string, query: string): string {
  return `select matches.* from unnest(${keys}) as lookup_key, lateral (${query} offset 0) as matches`;
}

/** The row of a mutation's result has a null `entity`, and its error as `record`. */
export function buildLoadQuery(
  bind: BindParameter,
  teamId: string,
  filters: RecordFilter[],
  mutationIds: string[],
): string {
  const teamCondition = `team_id = ${bind(teamId)}`;
  const resultQuery = `
    select null as entity, id::text, error as record from mutation_results
    where ${teamCondition} and id = lookup_key`;
  const lookups = [formatLookup(`${bind(mutationIds)}::uuid[]`, resultQuery)];
  for (const fragments of RECORD_SQL_FRAGMENTS) {
    const { entity, tableName, idType } = fragments;
    const entityFilters = filters.filter((filter) => filter.entity === entity);
    for (const [field, values] of groupValuesByField(entityFilters)) {
      const keys = `${bind([...values])}::${field === 'id' ? idType : 'uuid'}[]`;
      const recordQuery = `
        select ${formatChangeColumns(fragments)} from ${tableName}
        where ${teamCondition} and ${formatColumnName(field)} = lookup_key`;
      const tombstoneQuery = `
        select ${TOMBSTONE_COLUMNS} from tombstones
        where ${teamCondition} and entity = '${entity}' and id = lookup_key::text`;
      const query = field === 'id' ? joinWithUnionAll([recordQuery, tombstoneQuery]) : recordQuery;
      lookups.push(formatLookup(keys, query));
    }
  }
  return joinWithUnionAll(lookups);
}

const CHANGE_SOURCES = [
  ...RECORD_SQL_FRAGMENTS.map((fragments) => ({
    tableName: fragments.tableName,
    columns: formatChangeColumns(fragments),
  })),
  { tableName: 'tombstones', columns: TOMBSTONE_COLUMNS },
];

// The limit is in a subquery so that a plan that sorts a table does not build JSON for all of it.
const CHANGES_BY_TABLE_QUERY = joinWithUnionAll(
  CHANGE_SOURCES.map(
    ({ tableName, columns }) => `
      select ${columns}, version
      from (
        select * from ${tableName}
        where team_id = $1 and version > $2 and ${VERSION_INDEX_PREDICATE}
        order by version
        limit $3
      ) as table_page
      order by version`,
  ),
);

/** Its parameters are those of `listChanges`. */
export const CHANGE_PAGE_QUERY = `
  select entity, id, record, version, version < (select version from teams where id = $1) as "hasMore"
  from (
    select *, sum(octet_length(record::text)) over preceding_rows as preceding_bytes
    from (${CHANGES_BY_TABLE_QUERY} order by version limit $3) as changes
    window preceding_rows as (order by version rows between unbounded preceding and 1 preceding)
  ) as page
  where coalesce(preceding_bytes, 0) < ${TARGET_PAGE_BYTES}
  order by version`;
