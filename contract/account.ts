import { z } from 'zod';
import {
  codeSchema,
  contactSchema,
  newPasswordSchema,
  passwordSchema,
  profileSchema,
} from './auth';
import { defineEndpoint } from './endpoint';
import { centsSchema, emailSchema, equipmentSchema } from './primitives';
import { languageSchema, notifyPrefsSchema, roleSchema } from './users';

export const profileChangesSchema = contactSchema
  .extend({
    defaultEquipment: equipmentSchema.nullable(),
    language: languageSchema,
    notifyPrefs: notifyPrefsSchema.partial(),
    /** `email` and `role` are accepted only unchanged, so that a change is refused, not ignored. */
    email: emailSchema,
    role: roleSchema,
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;

/** `currentPassword` is required when the account has a password. */
const reauthenticationSchema = z.object({ currentPassword: passwordSchema.optional() });

export const emailChangeSchema = reauthenticationSchema.extend({
  email: emailSchema,
  /** From `POST /auth/code` for the new address. */
  code: codeSchema,
});
export type EmailChange = z.output<typeof emailChangeSchema>;

export const passwordChangeSchema = reauthenticationSchema.extend({ password: newPasswordSchema });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

/** An account can be deleted when all of these are 0. Also the details of `account_in_use`. */
export const deletionBlockersSchema = z.object({
  /** Upcoming and active stays, and trucks that have not checked out. */
  liveBookingCount: z.int(),
  pendingRequestCount: z.int(),
  owedCents: centsSchema,
  unsettledPaymentCount: z.int(),
  unsettledRefundCount: z.int(),
  isLastStaffMember: z.boolean(),
});
export type DeletionBlockers = z.infer<typeof deletionBlockersSchema>;

export function listDeletionBlockers(blockers: DeletionBlockers): (keyof DeletionBlockers)[] {
  return deletionBlockersSchema.keyof().options.filter((name) => blockers[name]);
}

export const accountEndpoints = {
  getProfile: defineEndpoint({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: profileSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'patch',
    path: '/me',
    summary: 'Change contact details, defaults, language or notice toggles',
    access: 'user',
    body: profileChangesSchema,
    response: profileSchema,
  }),
  changeEmail: defineEndpoint({
    method: 'put',
    path: '/me/email',
    summary: 'Change the e-mail address, with a code sent to the new one',
    access: 'user',
    body: emailChangeSchema,
    response: profileSchema,
  }),
  changePassword: defineEndpoint({
    method: 'put',
    path: '/me/password',
    summary: 'Set or change the password, and end all other sessions',
    access: 'user',
    body: passwordChangeSchema,
    response: profileSchema,
  }),
  getDeletionBlockers: defineEndpoint({
    method: 'get',
    path: '/me/deletion-blockers',
    summary: 'Get what must be settled before the account can be deleted',
    access: 'user',
    response: deletionBlockersSchema,
  }),
  deleteAccount: defineEndpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account; payment records stay, without personal details',
    access: 'user',
  }),
};
