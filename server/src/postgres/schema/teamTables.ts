import { boolean, numeric, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { Role } from '../../../../src/domain/records/team';
import { users } from './accountTables';
import { DECIMAL, defineRecordKeys, INSTANT } from './recordKeys';
import { syncColumns } from './syncTables';

export const teamDetails = pgTable(
  'team_details',
  {
    ...syncColumns,
    id: uuid().notNull(),
    name: text().notNull(),
    currency: text().notNull(),
    taxRatePct: numeric(DECIMAL).notNull(),
    address: text(),
    phone: text(),
    email: text(),
    taxNumber: text(),
    paymentDetails: text(),
    emergencyNumber: text(),
    inviteCode: text().notNull().unique('team_details_invite_code_unique'),
    ownerId: uuid().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  defineRecordKeys,
);

export const members = pgTable(
  'members',
  {
    ...syncColumns,
    id: uuid().notNull(),
    userId: uuid()
      .unique('members_user_id_unique')
      .references(() => users.id),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    canSignAssessments: boolean().notNull(),
    joinedAt: timestamp(INSTANT).notNull(),
    removedAt: timestamp(INSTANT),
  },
  defineRecordKeys,
);
