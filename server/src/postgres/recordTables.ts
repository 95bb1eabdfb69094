import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { EntityName, RecordByEntity } from '../../../src/domain/records/entities';
import {
  assessments,
  briefingAcknowledgements,
  hazardReports,
  hazards,
} from './schema/assessmentTables';
import { gearInspections, gearItems, gearServices } from './schema/gearTables';
import { appointments, clients, invoices, jobs, sitePhotos, tasks } from './schema/jobTables';
import { members, teamDetails } from './schema/teamTables';

/** Does not compile when a record has a field for which its table has no column. */
interface RecordTable<Row> {
  table: PgTable & Record<keyof Row, PgColumn>;
  /** Every table has the column, but not every record has the field. */
  hasTeamIdField: 'teamId' extends keyof Row ? true : false;
}

export const RECORD_TABLES: { [E in EntityName]: RecordTable<RecordByEntity[E]> } = {
  team: { table: teamDetails, hasTeamIdField: false },
  member: { table: members, hasTeamIdField: true },
  client: { table: clients, hasTeamIdField: true },
  job: { table: jobs, hasTeamIdField: true },
  appointment: { table: appointments, hasTeamIdField: false },
  task: { table: tasks, hasTeamIdField: false },
  sitePhoto: { table: sitePhotos, hasTeamIdField: false },
  assessment: { table: assessments, hasTeamIdField: false },
  hazard: { table: hazards, hasTeamIdField: false },
  hazardReport: { table: hazardReports, hasTeamIdField: false },
  briefingAcknowledgement: { table: briefingAcknowledgements, hasTeamIdField: false },
  gearItem: { table: gearItems, hasTeamIdField: true },
  gearInspection: { table: gearInspections, hasTeamIdField: false },
  gearService: { table: gearServices, hasTeamIdField: false },
  invoice: { table: invoices, hasTeamIdField: true },
};
