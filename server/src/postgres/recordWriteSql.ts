import type { ChangeBatch, VersionedChange } from '../sync/recordRepository';
import type { BindParameter } from './preparedStatements';
import { RECORD_SQL_FRAGMENTS, type RecordSqlFragments } from './recordSqlFragments';

interface WriteContext extends RecordSqlFragments {
  bind: BindParameter;
  teamIdPlaceholder: string;
}

/** Passes the records as one JSON parameter, which is far cheaper to build and plan than `values`. */
function buildUpserts(context: WriteContext, upserts: VersionedChange[]): string[] {
  if (upserts.length === 0) return [];
  const { bind, teamIdPlaceholder, entity, tableName } = context;
  const versions = upserts.map(({ version }) => version);
  const recordsJson = JSON.stringify(upserts.map(({ change }) => change.record));
  const upsert = `insert into ${tableName} (team_id, version, ${context.columnNames})
     select ${teamIdPlaceholder}, * from rows from (
       unnest(${bind(versions)}::bigint[]),
       json_to_recordset(${bind(recordsJson)}) as (${context.fieldDefinitions})
     )
     on conflict (team_id, id) do update set version = excluded.version, ${context.assignments}`;
  if (entity !== 'hazard') return [upsert];

  // Only a hazard can lose its tombstone, when a signature restores it.
  const ids = upserts.map(({ change }) => change.id);
  return [
    upsert,
    `delete from tombstones
     where team_id = ${teamIdPlaceholder} and entity = '${entity}' and id = any(${bind(ids)})`,
  ];
}

function buildDeletions(context: WriteContext, deletions: VersionedChange[]): string[] {
  if (deletions.length === 0) return [];
  const { bind, teamIdPlaceholder, entity, tableName } = context;
  const ids = deletions.map(({ change }) => change.id);
  const versions = deletions.map(({ version }) => version);
  return [
    `delete from ${tableName} where team_id = ${teamIdPlaceholder} and id = any(${bind(ids)})`,
    `insert into tombstones (team_id, entity, id, version)
     select ${teamIdPlaceholder}, '${entity}', *
     from unnest(${bind(ids)}::text[], ${bind(versions)}::bigint[])
     on conflict (team_id, entity, id) do update set version = excluded.version`,
  ];
}

/**
 * Returns one statement that writes a whole batch. PostgreSQL checks foreign keys at the end of a
 * statement, so the order of its parts does not matter.
 */
export function buildSaveStatement(
  bind: BindParameter,
  teamId: string,
  { changes, counters, appliedMutationIds }: ChangeBatch,
): string {
  const teamIdPlaceholder = `${bind(teamId)}::uuid`;
  const recordWrites = RECORD_SQL_FRAGMENTS.flatMap((fragments) => {
    const entityChanges = changes.filter(({ change }) => change.entity === fragments.entity);
    if (entityChanges.length === 0) return [];
    const upserts = entityChanges.filter(({ change }) => change.record !== null);
    const deletions = entityChanges.filter(({ change }) => change.record === null);
    const context = { bind, teamIdPlaceholder, ...fragments };
    return [...buildUpserts(context, upserts), ...buildDeletions(context, deletions)];
  });
  const mutationIdWrite = `
    insert into mutation_results (team_id, id)
    select ${teamIdPlaceholder}, unnest(${bind(appliedMutationIds)}::uuid[])`;
  const namedWrites = [...recordWrites, mutationIdWrite].map(
    (write, index) => `write_${index} as (${write})`,
  );
  return `
    with ${namedWrites.join(', ')}
    update teams
    set version = ${bind(counters.version)}, invoice_count = ${bind(counters.invoiceCount)}
    where id = ${teamIdPlaceholder}`;
}
