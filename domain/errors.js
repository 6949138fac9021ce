import { CLUB_ERRORS } from './club/errors.js';
import { CONTENT_ERRORS } from './content/errors.js';
import { MODERATION_ERRORS } from './moderation/errors.js';
import { ROOM_ADMIN_ERRORS } from './roomImport/errors.js';
import { ROOM_ERRORS } from './rooms/errors.js';

/** Every code that the API refuses with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  code_wrong: 400,
  code_expired: 400,
  sms_unavailable: 400,
  signed_out: 401,
  forbidden: 403,
  banned: 403,
  not_found: 404,
  display_name_required: 409,
  too_many_records: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  code_not_sent: 503,
  unavailable: 503,
  ...CONTENT_ERRORS,
  ...ROOM_ERRORS,
  ...ROOM_ADMIN_ERRORS,
  ...CLUB_ERRORS,
  ...MODERATION_ERRORS,
};

/** An expected "no", as a code that clients translate. `details` may hold `fields` and `retryAfter` (seconds). */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}
