import * as v from 'valibot';

import { idSchema, nameSchema, shortTextSchema } from '../fieldSchemas';
import { currencySchema, memberSchema, taxRateSchema, teamSchema } from '../records/team';

/** Accepts any letter case, spaces and hyphens. */
export const inviteCodeSchema = v.pipe(
  shortTextSchema,
  v.transform((text) => text.replace(/[\s-]/g, '').toUpperCase()),
  v.nonEmpty(),
);

// `displayName` replaces the account's name. An account created by a sign-in link has none yet.
export const createTeamRequestSchema = v.object({
  name: nameSchema,
  currency: currencySchema,
  taxRatePct: taxRateSchema,
  displayName: v.optional(nameSchema),
});
export const joinTeamRequestSchema = v.object({
  inviteCode: inviteCodeSchema,
  displayName: v.optional(nameSchema),
});
export const transferOwnershipRequestSchema = v.object({ memberId: idSchema });

export const membershipResponseSchema = v.object({ team: teamSchema, member: memberSchema });
export const inviteCodeResponseSchema = v.object({ inviteCode: v.string() });

export type CreateTeamRequest = v.InferOutput<typeof createTeamRequestSchema>;
export type JoinTeamRequest = v.InferOutput<typeof joinTeamRequestSchema>;
export type MembershipResponse = v.InferOutput<typeof membershipResponseSchema>;
