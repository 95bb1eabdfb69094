import type { ErrorCode } from '../domain/errors';
import { MAX_SITE_PHOTO_COUNT } from '../domain/limits';

const GENERAL_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  invalid_request: 'Some of these details aren’t valid. Check them and try again.',
  invalid_invite_code: 'That code doesn’t match a team. Check it with your team’s owner.',
  unauthenticated: 'You’ve been signed out. Sign in again to carry on.',
  invalid_credentials: 'That email and password don’t match. Try again, or use a sign-in link.',
  invalid_verification_code: 'That code isn’t right. Check the latest email and try again.',
  link_expired: 'That link or code has expired or been used. Ask for a new one.',
  forbidden: 'You don’t have permission to do this. Ask your team’s owner.',
  not_a_member: 'You’re no longer in this team.',
  wrong_password: 'That isn’t your current password.',
  not_found: GENERAL_MESSAGE,
  record_missing: 'This belongs to something that your team doesn’t have any more.',
  record_deleted: 'This, or what it belongs to, was deleted on another phone.',
  record_immutable: 'This has already been recorded and can’t be changed.',
  parent_changed: 'This belongs to another job and can’t be moved.',
  client_in_use: 'This client still has jobs or invoices. Delete those first.',
  illegal_status_transition: 'The job’s status was changed on another phone first.',
  assessment_required: 'Complete the site risk assessment first.',
  assessment_signed: 'The risk assessment had already been signed off, so it couldn’t be changed.',
  assessment_not_signed: 'The risk assessment hasn’t been signed off yet.',
  controls_required: 'A hazard scoring 10 or more has no control measures.',
  gear_has_inspections: 'This item has inspections, so it can be retired but not deleted.',
  photo_limit_reached: `A job can have up to ${MAX_SITE_PHOTO_COUNT} photos. Delete one to make room.`,
  email_taken: 'There’s already an account with that email. Sign in instead.',
  owner_has_members: 'Hand the team over to one of its members first.',
  owner_cannot_leave: 'The owner can’t leave. Hand the team over first.',
  payload_too_large: 'This is too large to save. Shorten the longest notes and try again.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  internal_error: GENERAL_MESSAGE,
  database_unavailable: GENERAL_MESSAGE,
} satisfies Record<ErrorCode, string>;

/** Returns what to tell the user about an API error code, including one from a newer server. */
export function describeErrorCode(code: string): string {
  return MESSAGE_BY_ERROR_CODE[code] ?? GENERAL_MESSAGE;
}
