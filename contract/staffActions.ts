import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, idSchema, instantSchema, pageQuerySchema } from './primitives';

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

const staffActionSchema = z.object({
  id: z.string(),
  action: z.enum(STAFF_ACTIONS),
  /** Null for an operator command. */
  staffId: idSchema.nullable(),
  /** Empty when that person has deleted their account, as is `subjectLabel`. */
  staffName: z.string().nullable(),
  /** A booking, zone, terminal or user, according to `action`. */
  subjectId: idSchema,
  subjectLabel: z.string(),
  /** The truck that a check-in, check-out or cancellation concerned. */
  plate: z.string().nullable(),
  note: z.string().nullable(),
  at: instantSchema,
});
export type StaffAction = z.infer<typeof staffActionSchema>;

export const staffActionEndpoints = {
  listStaffActions: defineEndpoint({
    method: 'get',
    path: '/staff/actions',
    summary: 'List what staff did, newest first',
    access: 'staff',
    query: pageQuerySchema,
    response: createListSchema(staffActionSchema),
  }),
};
