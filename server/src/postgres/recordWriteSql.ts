import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import { ENTITY_NAMES, type EntityName } from '../../../src/domain/records/entities';
import type { ChangeBatch, VersionedChange } from '../sync/recordRepository';
import { RECORD_TABLES } from './recordTables';
import { appliedMutations, teams, tombstones } from './schema/syncTables';

/** Passes the rows as one JSON parameter, which is far cheaper to build and plan than `values`. */
function buildUpserts(teamId: string, entity: EntityName, upserts: VersionedChange[]): SQL[] {
  if (upserts.length === 0) return [];
  const { table } = RECORD_TABLES[entity];
  const columns = Object.keys(getTableColumns<PgTable>(table)).map((field) => ({
    field,
    name: toSnakeCase(field),
  }));
  const rows = upserts.map(({ version, change }) => {
    const valueByField: Record<string, unknown> = { ...change.record, teamId, version };
    return Object.fromEntries(columns.map(({ field, name }) => [name, valueByField[field]]));
  });
  const assignments = columns.map(({ name }) => `"${name}" = excluded."${name}"`).join(', ');
  const ids = sql.param(upserts.map(({ change }) => change.id));
  return [
    sql`
      insert into ${table}
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
      on conflict (team_id, id) do update set ${sql.raw(assignments)}`,
    // A signature can restore a deleted hazard.
    sql`delete from ${tombstones} where team_id = ${teamId} and entity = ${entity} and id = any(${ids})`,
  ];
}

function buildDeletions(teamId: string, entity: EntityName, deletions: VersionedChange[]): SQL[] {
  if (deletions.length === 0) return [];
  const ids = sql.param(deletions.map(({ change }) => change.id));
  const versions = sql.param(deletions.map(({ version }) => version));
  return [
    sql`delete from ${RECORD_TABLES[entity].table} where team_id = ${teamId} and id = any(${ids})`,
    sql`
      insert into ${tombstones} (team_id, entity, id, version)
      select ${teamId}, ${entity}, * from unnest(${ids}::text[], ${versions}::bigint[])
      on conflict (team_id, entity, id) do update set version = excluded.version`,
  ];
}

/**
 * Returns one statement that writes all of `batch`. PostgreSQL checks foreign keys at the end of a
 * statement, so the order of its parts does not matter.
 */
export function buildSaveStatement(
  teamId: string,
  { changes, counters, appliedMutationIds }: ChangeBatch,
): SQL {
  const recordWrites = ENTITY_NAMES.flatMap((entity) => {
    const entityChanges = changes.filter(({ change }) => change.entity === entity);
    const upserts = entityChanges.filter(({ change }) => change.record !== null);
    const deletions = entityChanges.filter(({ change }) => change.record === null);
    return [...buildUpserts(teamId, entity, upserts), ...buildDeletions(teamId, entity, deletions)];
  });
  const mutationIdWrite = sql`
    insert into ${appliedMutations} (team_id, id)
    select ${teamId}, unnest(${sql.param(appliedMutationIds)}::uuid[])`;
  const namedWrites = [...recordWrites, mutationIdWrite].map(
    (write, index) => sql`${sql.identifier(`write_${index}`)} as (${write})`,
  );
  return sql`
    with ${sql.join(namedWrites, sql`, `)}
    update ${teams}
    set version = ${counters.version}, invoice_count = ${counters.invoiceCount}
    where id = ${teamId}`;
}
