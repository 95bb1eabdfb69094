import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  primaryKey,
  type ExtraConfigColumn,
  type PgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

export const INSTANT = { withTimezone: true, precision: 3, mode: 'string' } as const;
export const DECIMAL = { mode: 'number' } as const;

/**
 * True of every row. As the predicate of the version index, it restricts that index to queries that
 * repeat it. Otherwise a foreign-key check planned on a nearly empty table can pick that index over
 * the primary key, and then scans the whole team for each row.
 */
export const VERSION_INDEX_PREDICATE = 'version > 0';

export function defineRecordKeys(
  table: Record<'teamId' | 'id' | 'version', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.teamId, table.id] }),
    index().on(table.teamId, table.version).where(sql.raw(VERSION_INDEX_PREDICATE)),
  ];
}

/** Defines an indexed foreign key that can only refer to a `parent` of the same team. */
export function defineParentKey(
  name: string,
  columns: [parentId: ExtraConfigColumn, teamId: ExtraConfigColumn],
  parent: Record<'teamId' | 'id', PgColumn>,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({ name: `${name}_fk`, columns, foreignColumns: [parent.id, parent.teamId] }),
    index(`${name}_index`).on(...columns),
  ];
}
