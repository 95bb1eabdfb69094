import * as v from 'valibot';

/** Every error code of the API, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_invite_code: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_verification_code: 401,
  link_expired: 401,
  forbidden: 403,
  not_a_member: 403,
  wrong_password: 403,
  not_found: 404,
  record_missing: 409,
  record_deleted: 409,
  record_immutable: 409,
  parent_changed: 409,
  client_in_use: 409,
  illegal_status_transition: 409,
  assessment_required: 409,
  assessment_signed: 409,
  assessment_not_signed: 409,
  controls_required: 409,
  gear_has_inspections: 409,
  photo_limit_reached: 409,
  email_taken: 409,
  owner_has_members: 409,
  owner_cannot_leave: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** A violated rule. The server sends it as `{ error: { code, message } }`. */
export class RuleError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}

// Valibot quotes the received value, which can be as large as the request.
const MAX_ISSUE_MESSAGE_LENGTH = 300;

/** Returns `input` as parsed by `schema`, or throws `invalid_request` naming the first bad field. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const message = `${v.getDotPath(issue) ?? 'input'}: ${issue.message}`;
  throw new RuleError('invalid_request', message.slice(0, MAX_ISSUE_MESSAGE_LENGTH));
}
