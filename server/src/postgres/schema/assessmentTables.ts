import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { jobs } from './jobTables';
import { defineParentKey, defineRecordKeys, INSTANT } from './recordKeys';
import { syncColumns } from './syncTables';

export const assessments = pgTable(
  'assessments',
  {
    ...syncColumns,
    id: text().notNull(),
    jobId: uuid().notNull(),
    revision: integer().notNull(),
    status: text().notNull(),
    emergencyPlan: text().notNull(),
    hospital: text().notNull(),
    rescueClimberId: uuid(),
    weather: text().notNull(),
    hazardFreeCategories: text().array().notNull(),
    rescueClimberName: text(),
    signedBy: uuid(),
    signedByName: text(),
    signedAt: timestamp(INSTANT),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('assessments_job', [table.jobId, table.teamId], jobs),
  ],
);

const hazardColumns = {
  ...syncColumns,
  id: text().notNull(),
  jobId: uuid().notNull(),
  category: text().notNull(),
  description: text().notNull(),
  likelihood: integer().notNull(),
  severity: integer().notNull(),
  controls: text().notNull(),
};

export const hazards = pgTable(
  'hazards',
  {
    ...hazardColumns,
    assessmentId: text().notNull(),
    residualLikelihood: integer(),
    residualSeverity: integer(),
    savedBy: uuid().notNull(),
    savedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('hazards_job', [table.jobId, table.teamId], jobs),
  ],
);

export const hazardReports = pgTable(
  'hazard_reports',
  { ...hazardColumns, reportedBy: uuid().notNull(), reportedAt: timestamp(INSTANT).notNull() },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('hazard_reports_job', [table.jobId, table.teamId], jobs),
  ],
);

export const briefingAcknowledgements = pgTable(
  'briefing_acknowledgements',
  {
    ...syncColumns,
    id: uuid().notNull(),
    jobId: uuid().notNull(),
    assessmentId: text().notNull(),
    memberId: uuid(),
    name: text().notNull(),
    signaturePath: text(),
    acknowledgedAt: timestamp(INSTANT).notNull(),
    recordedBy: uuid().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineParentKey('briefing_acknowledgements_job', [table.jobId, table.teamId], jobs),
  ],
);
