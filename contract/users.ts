import { z } from 'zod';
import { equipmentSchema, idSchema, instantSchema } from './primitives';

const ROLES = ['driver', 'dispatcher', 'staff'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const notifyPrefsSchema = z.object({
  waitlist: z.boolean(),
  bookingStatus: z.boolean(),
  reminders: z.boolean(),
});
export type NotifyPrefs = z.infer<typeof notifyPrefsSchema>;

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  company: z.string(),
  role: roleSchema,
  defaultPlate: z.string().nullable(),
  defaultEquipment: equipmentSchema.nullable(),
  language: languageSchema,
  notifyPrefs: notifyPrefsSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** JWT payload. `sub` is the user's `authId` and `sid` names the server-side session. */
export interface TokenClaims {
  sub: string;
  sid: string;
  role: Role;
  iat: number;
  exp: number;
}
