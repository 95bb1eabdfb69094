import { date, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { defineParentKey, defineRecordKeys, INSTANT } from './recordKeys';
import { syncColumns } from './syncTables';

export const gearItems = pgTable(
  'gear_items',
  {
    ...syncColumns,
    id: uuid().notNull(),
    name: text().notNull(),
    category: text().notNull(),
    serial: text(),
    manufacturer: text(),
    purchaseDate: date(),
    firstUseDate: date(),
    retireByDate: date(),
    inspectionIntervalDays: integer().notNull(),
    serviceIntervalDays: integer(),
    workingLoadLimit: text(),
    kitName: text(),
    issuedToId: uuid(),
    notes: text(),
    photoId: uuid(),
    createdAt: timestamp(INSTANT).notNull(),
    retiredAt: timestamp(INSTANT),
  },
  (table) => [...defineRecordKeys(table), index().on(table.photoId)],
);

export const gearInspections = pgTable(
  'gear_inspections',
  {
    ...syncColumns,
    id: uuid().notNull(),
    gearId: uuid().notNull(),
    kind: text().notNull(),
    date: date().notNull(),
    result: text().notNull(),
    notes: text().notNull(),
    inspectorId: uuid(),
    inspectorName: text(),
    resolvedFailureIds: uuid().array().notNull(),
    recordedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('gear_inspections_gear', [table.gearId, table.teamId], gearItems),
  ],
);

export const gearServices = pgTable(
  'gear_services',
  {
    ...syncColumns,
    id: uuid().notNull(),
    gearId: uuid().notNull(),
    date: date().notNull(),
    servicedBy: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('gear_services_gear', [table.gearId, table.teamId], gearItems),
  ],
);
