import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgTimestampString, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

import { ENTITY_NAMES, type EntityName } from '../../../src/domain/records/entities';
import { RECORD_TABLES } from './recordTables';

/** The SQL for one entity's table, derived from its Drizzle definition. */
export interface RecordSqlFragments {
  entity: EntityName;
  tableName: string;
  /** The SQL type of the `id` column. */
  idType: string;
  /** Builds the record's JSON from a row. */
  recordJson: string;
  /** Every column except `team_id` and `version`. */
  columnNames: string;
  /** The record field and SQL type for each of `columnNames`. */
  fieldDefinitions: string;
  /** The `on conflict` assignment for each of `columnNames`. */
  assignments: string;
}

export function formatColumnName(field: string): string {
  return `"${toSnakeCase(field)}"`;
}

function formatOutputColumn(field: string, column: PgColumn): string {
  const columnName = formatColumnName(field);
  return is(column, PgTimestampString)
    ? `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
    : `${columnName} as "${field}"`;
}

function buildFragments(entity: EntityName): RecordSqlFragments {
  const { table, hasTeamIdField } = RECORD_TABLES[entity];
  const columns = Object.entries(getTableColumns<PgTable>(table)).filter(
    ([field]) => field !== 'teamId' && field !== 'version',
  );

  function formatColumns(formatColumn: (field: string, column: PgColumn) => string): string {
    return columns.map(([field, column]) => formatColumn(field, column)).join(', ');
  }

  const teamIdColumn = hasTeamIdField ? 'team_id as "teamId", ' : '';
  return {
    entity,
    tableName: getTableName(table),
    idType: table.id.getSQLType(),
    recordJson: `(select row_to_json(fields) from (select ${teamIdColumn}${formatColumns(formatOutputColumn)}) as fields)`,
    columnNames: formatColumns(formatColumnName),
    fieldDefinitions: formatColumns((field, column) => `"${field}" ${column.getSQLType()}`),
    assignments: formatColumns(
      (field) => `${formatColumnName(field)} = excluded.${formatColumnName(field)}`,
    ),
  };
}

/** Built once, because Drizzle's query builder would cost a small push more than its rules do. */
export const RECORD_SQL_FRAGMENTS = ENTITY_NAMES.map(buildFragments);
