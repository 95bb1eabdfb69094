import * as v from 'valibot';

import { idSchema, nameSchema, shortTextSchema } from '../fieldSchemas';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';

export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;

export const emailSchema = v.pipe(shortTextSchema, v.toLowerCase(), v.rfcEmail());
export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH),
  v.maxLength(MAX_PASSWORD_LENGTH),
);
const enteredPasswordSchema = v.pipe(v.string(), v.maxLength(MAX_PASSWORD_LENGTH));
export const verificationCodeSchema = v.pipe(
  shortTextSchema,
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(/^\d{6}$/),
);

export const signUpRequestSchema = v.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: nameSchema,
});
export const loginRequestSchema = v.object({ email: emailSchema, password: enteredPasswordSchema });
export const linkRequestSchema = v.object({ email: emailSchema });
export const redeemLinkRequestSchema = v.union([
  v.object({ linkToken: nameSchema }),
  v.object({ email: emailSchema, verificationCode: verificationCodeSchema }),
]);
export const setPasswordRequestSchema = v.object({
  password: newPasswordSchema,
  currentPassword: v.nullish(enteredPasswordSchema),
});

export const sessionResponseSchema = v.object({
  token: v.string(),
  userId: idSchema,
  teamId: v.nullable(idSchema),
  email: v.string(),
});
export const redeemLinkResponseSchema = v.object({
  ...sessionResponseSchema.entries,
  /** True at the first link sign-in to an account that was registered with a password. */
  isPasswordCleared: v.boolean(),
});
export const accountResponseSchema = v.object({
  userId: idSchema,
  teamId: v.nullable(idSchema),
  email: v.string(),
  /** True once a sign-in link or code for `email` has been redeemed. */
  isEmailVerified: v.boolean(),
  /** Null for an account that was created by a sign-in link and has not given a name. */
  displayName: v.nullable(v.string()),
  /** False without a password, and in a session that was just opened by a sign-in link. */
  isCurrentPasswordRequired: v.boolean(),
  /** As in a pull, which a user without a team cannot make. */
  databaseEpoch: v.string(),
});

export const errorResponseSchema = v.object({
  // Not a picklist: a newer server may send a code that this build does not know.
  error: v.object({ code: v.string(), message: v.string() }),
});

export type SignUpRequest = v.InferOutput<typeof signUpRequestSchema>;
export type LoginRequest = v.InferOutput<typeof loginRequestSchema>;
export type RedeemLinkRequest = v.InferOutput<typeof redeemLinkRequestSchema>;
export type SetPasswordRequest = v.InferOutput<typeof setPasswordRequestSchema>;
export type Session = v.InferOutput<typeof sessionResponseSchema>;
export type RedeemLinkResponse = v.InferOutput<typeof redeemLinkResponseSchema>;
export type AccountResponse = v.InferOutput<typeof accountResponseSchema>;
