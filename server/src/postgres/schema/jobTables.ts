import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import type { InvoiceLine } from '../../../../src/domain/records/invoice';
import type { TreeProtection } from '../../../../src/domain/records/job';
import { DECIMAL, defineParentKey, defineRecordKeys, INSTANT } from './recordKeys';
import { syncColumns } from './syncTables';

export const clients = pgTable(
  'clients',
  {
    ...syncColumns,
    id: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: text(),
    notes: text(),
  },
  defineRecordKeys,
);

export const jobs = pgTable(
  'jobs',
  {
    ...syncColumns,
    id: uuid().notNull(),
    clientId: uuid().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    siteAddress: text().notNull(),
    siteLat: doublePrecision(),
    siteLng: doublePrecision(),
    quotedAmount: numeric(DECIMAL),
    status: text().notNull(),
    treeProtection: jsonb().$type<TreeProtection>(),
    createdBy: uuid().notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('jobs_client', [table.clientId, table.teamId], clients),
  ],
);

export const appointments = pgTable(
  'appointments',
  {
    ...syncColumns,
    id: uuid().notNull(),
    jobId: uuid().notNull(),
    type: text().notNull(),
    start: timestamp(INSTANT).notNull(),
    end: timestamp(INSTANT).notNull(),
    reminderMinutes: integer(),
    crewMemberIds: uuid().array().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('appointments_job', [table.jobId, table.teamId], jobs),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    ...syncColumns,
    id: uuid().notNull(),
    jobId: uuid().notNull(),
    title: text().notNull(),
    assigneeId: uuid(),
    dueAt: timestamp(INSTANT),
    reminderMinutes: integer(),
    done: boolean().notNull(),
    doneAt: timestamp(INSTANT),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('tasks_job', [table.jobId, table.teamId], jobs),
  ],
);

export const sitePhotos = pgTable(
  'site_photos',
  {
    ...syncColumns,
    id: uuid().notNull(),
    jobId: uuid().notNull(),
    photoId: uuid().notNull(),
    caption: text().notNull(),
    takenAt: timestamp(INSTANT).notNull(),
    addedBy: uuid().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('site_photos_job', [table.jobId, table.teamId], jobs),
    index().on(table.photoId),
  ],
);

export const invoices = pgTable(
  'invoices',
  {
    ...syncColumns,
    id: uuid().notNull(),
    jobId: uuid(),
    clientId: uuid().notNull(),
    issueDate: date().notNull(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    taxRatePct: numeric(DECIMAL).notNull(),
    notes: text(),
    number: text().notNull(),
    currency: text().notNull(),
    clientName: text().notNull(),
    clientAddress: text(),
    subtotal: numeric(DECIMAL).notNull(),
    tax: numeric(DECIMAL).notNull(),
    total: numeric(DECIMAL).notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('invoices_job', [table.jobId, table.teamId], jobs),
    ...defineParentKey('invoices_client', [table.clientId, table.teamId], clients),
  ],
);
