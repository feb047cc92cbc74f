import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, emailSchema, idParamsSchema, pageQuerySchema } from './primitives';
import { userSchema } from './users';

const staffMemberSchema = userSchema.pick({ id: true, name: true, email: true });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffAppointmentSchema = z.object({ email: emailSchema });

export const staffMemberEndpoints = {
  listStaffMembers: defineEndpoint({
    method: 'get',
    path: '/staff/members',
    summary: 'List staff members, oldest account first',
    access: 'staff',
    query: pageQuerySchema,
    response: createListSchema(staffMemberSchema),
  }),
  appointStaffMember: defineEndpoint({
    method: 'post',
    path: '/staff/members',
    summary: 'Give an existing account the staff role, and end its sessions',
    access: 'staff',
    body: staffAppointmentSchema,
    response: staffMemberSchema,
  }),
  removeStaffMember: defineEndpoint({
    method: 'delete',
    path: '/staff/members/:id',
    summary: 'Return a staff member to their earlier role, and end their sessions',
    access: 'staff',
    params: idParamsSchema,
  }),
};
