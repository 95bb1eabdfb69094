import {
  bigint,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Holds one row, which the initial migration inserts. */
export const databaseEpoch = pgTable('database_epoch', { epoch: uuid().primaryKey() });

/** The row that every write to a team locks. The synced team record is in `team_details`. */
export const teams = pgTable('teams', {
  id: uuid().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
  invoiceCount: integer().notNull(),
});

const teamId = uuid()
  .notNull()
  .references(() => teams.id, { onDelete: 'cascade' });

export const syncColumns = { teamId, version: bigint({ mode: 'number' }).notNull() };

export const tombstones = pgTable(
  'tombstones',
  { ...syncColumns, entity: text().notNull(), id: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.teamId, table.entity, table.id] }),
    index().on(table.teamId, table.version),
  ],
);

export const mutationResults = pgTable(
  'mutation_results',
  {
    // No foreign key, which a push would check once per mutation. `deleteTeam` deletes these rows.
    teamId: uuid().notNull(),
    id: uuid().notNull(),
    error: json(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.id] })],
);

export const photos = pgTable(
  'photos',
  {
    teamId,
    id: uuid().notNull(),
    content: bytea().notNull(),
    uploadedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.id] })],
);
