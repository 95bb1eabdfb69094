import * as v from 'valibot';

import {
  createDecimalSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  nameSchema,
  optionalAddressSchema,
  optionalNoteSchema,
  optionalShortTextSchema,
} from '../fieldSchemas';

export const currencySchema = v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/));
export const taxRateSchema = createDecimalSchema(0, 100, 3);
export const roleSchema = v.picklist(['owner', 'member']);

export const teamFields = {
  name: nameSchema,
  currency: currencySchema,
  taxRatePct: taxRateSchema,
  address: optionalAddressSchema,
  phone: optionalShortTextSchema,
  email: optionalShortTextSchema,
  taxNumber: optionalShortTextSchema,
  paymentDetails: optionalNoteSchema,
  emergencyNumber: optionalShortTextSchema,
};

export const teamSchema = v.object({
  id: idSchema,
  ...teamFields,
  inviteCode: defaultToNull(v.string()),
  /** A member id. */
  ownerId: idSchema,
  createdAt: instantSchema,
});

export const memberSchema = v.object({
  id: idSchema,
  teamId: idSchema,
  /** Null once the member is removed. */
  userId: defaultToNull(idSchema),
  displayName: nameSchema,
  role: roleSchema,
  canSignAssessments: v.optional(v.boolean(), false),
  joinedAt: instantSchema,
  removedAt: defaultToNull(instantSchema),
});

export type Role = v.InferOutput<typeof roleSchema>;
export type Team = v.InferOutput<typeof teamSchema>;
export type Member = v.InferOutput<typeof memberSchema>;
