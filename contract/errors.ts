import { z } from 'zod';

/** Every error code with its HTTP status. The app translates by code. */
export const ERROR_STATUS = {
  // General
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  invalid_credentials: 401,
  account_not_found: 404,
  email_taken: 409,
  code_not_sent: 503,
  account_in_use: 409,
  last_staff_member: 409,

  // Zones
  bookings_stranded: 409,

  // Bookings
  zone_full: 409,
  price_changed: 409,
  plate_overlap: 409,
  pending_limit_reached: 409,
  cancel_window_closed: 409,
  invalid_booking_state: 409,
  already_decided: 409,
  extension_pending: 409,
  no_space_number: 409,
  check_in_too_early: 409,

  // Waitlist
  waitlist_limit_reached: 409,
  waitlist_duplicate: 409,
  space_available: 409,
  offer_unavailable: 409,

  // Payments
  payment_refused: 402,
  payment_pending: 503,
  payment_in_progress: 409,
  nothing_owed: 409,
  idempotency_key_reused: 422,
  order_too_large: 400,

  // Payment methods
  method_in_use: 409,
  method_limit_reached: 409,
  method_not_saved: 503,

  // Fleet
  roster_limit_reached: 409,

  // Feeds and terminals
  invalid_feed_key: 401,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The values of `error.fields`. Schemas use them as issue messages, and forms translate them. */
export const FIELD_ERROR_CODES = [
  // General
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_large',

  // Accounts
  'invalid_email',
  'invalid_phone',
  'invalid_plate',
  'code_length',
  'incorrect_code',
  'password_length',
  'incorrect_password',
  'read_only',

  // Stays
  'invalid_instant',
  'invalid_date',
  'start_in_past',
  'start_too_far',
  'stay_too_short',
  'stay_too_long',
  'end_not_later',
  'until_before_start',
  'too_many_occurrences',
  'occurrences_overlap',
  'equipment_not_supported',
  'power_not_supported',
  'duplicate_plate',
  'reason_length',

  // Fleet
  'plate_in_roster',
  'driver_in_roster',

  // Zones
  'invalid_polygon',
  'invalid_amount',
  'invalid_integer',

  // Terminals
  'terminal_exists',
  'invalid_coordinates',
  'thresholds_out_of_order',
  'notice_expiry_out_of_range',

  // Payments
  'invalid_card_number',
  'invalid_expiry',
  'card_expired',
  'invalid_cvc',
  'invalid_routing_number',
  'invalid_account_number',
  'consent_required',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Dotted field path to field error code. */
export type FieldErrors = Record<string, FieldErrorCode>;

export function isFieldErrorCode(message: string): message is FieldErrorCode {
  return (FIELD_ERROR_CODES as readonly string[]).includes(message);
}

/** Zod error map: gives a field error code to each issue whose schema names none. */
export const mapIssueToFieldError: z.core.$ZodErrorMap = (issue): FieldErrorCode => {
  if (issue.input === undefined || issue.input === '') return 'required';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'too_short' : 'too_small';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  return 'invalid';
};

/** Keeps the first issue of each field. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    const path = issue.path.join('.') || 'body';
    fields[path] ??= isFieldErrorCode(issue.message) ? issue.message : 'invalid';
  }
  return fields;
}

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    /** Machine-readable context. Each area's contract exports its `…DetailsSchema`. */
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
