export const STAFF_ACTIONS = [
  'request_approved',
  'request_rejected',
  'booking_cancelled',
  'checked_in',
  'checked_out',
  'zone_created',
  'zone_updated',
  'zone_retired',
  'closure_created',
  'closure_lifted',
  'terminal_created',
  'terminal_updated',
  'terminal_notice_posted',
  'terminal_notice_cleared',
  'staff_appointed',
  'staff_removed',
] as const;
export type StaffActionKind = (typeof STAFF_ACTIONS)[number];
