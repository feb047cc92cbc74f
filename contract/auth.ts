import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createLineSchema, emailSchema, phoneSchema, plateSchema } from './primitives';
import { languageSchema, roleSchema, userSchema } from './users';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

/** A string, since leading zeros count. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .min(1, 'required')
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'code_length');

/** A password to verify. It has no minimum, so a stricter policy never locks anyone out. */
export const passwordSchema = z.string().min(1, 'required').max(PASSWORD_LENGTH.max);
export const newPasswordSchema = passwordSchema.min(PASSWORD_LENGTH.min, 'password_length');

/** The roles that a person can choose. */
export const customerRoleSchema = roleSchema.exclude(['staff']);
export type CustomerRole = z.infer<typeof customerRoleSchema>;

export const contactSchema = z.object({
  name: createLineSchema(100).min(1, 'required'),
  phone: phoneSchema,
  company: createLineSchema(100).min(1, 'required'),
  /** Blank text and null both mean no default plate. */
  defaultPlate: z
    .string()
    .trim()
    .nullable()
    .transform((text) => text || null)
    .pipe(plateSchema.nullable())
    .optional(),
});

export const signUpSchema = contactSchema.extend({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema.optional(),
  role: customerRoleSchema,
  language: languageSchema.optional(),
});
export type SignUpInput = z.output<typeof signUpSchema>;

const signInSchema = z
  .object({ email: emailSchema, password: passwordSchema.optional(), code: codeSchema.optional() })
  .transform(({ email, password, code }, context) => {
    if (password !== undefined) return { email, password };
    if (code !== undefined) return { email, code };
    context.addIssue({ code: 'custom', path: ['password'], message: 'required' });
    return z.NEVER;
  });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export type PasswordResetInput = z.output<typeof passwordResetSchema>;

/** A user as that same user sees it. */
export const profileSchema = userSchema.extend({ hasPassword: z.boolean() });
export type Profile = z.infer<typeof profileSchema>;

const authResultSchema = z.object({ token: z.string(), user: profileSchema });
export type AuthResult = z.infer<typeof authResultSchema>;

export const authEndpoints = {
  requestCode: defineEndpoint({
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a one-time code, whether or not the address has an account',
    access: 'guest',
    /** `language` applies to an address that has no account. */
    body: z.object({ email: emailSchema, language: languageSchema.optional() }),
    response: z.object({ expiresInSeconds: z.int() }),
  }),
  signUp: defineEndpoint({
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account with a one-time code, and sign in',
    access: 'guest',
    body: signUpSchema,
    response: authResultSchema,
    status: 201,
  }),
  signIn: defineEndpoint({
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in with a password or a one-time code',
    access: 'guest',
    body: signInSchema,
    response: authResultSchema,
  }),
  resetPassword: defineEndpoint({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password with a one-time code, end all sessions, and sign in',
    access: 'guest',
    body: passwordResetSchema,
    response: authResultSchema,
  }),
  renewSession: defineEndpoint({
    method: 'post',
    path: '/auth/renew',
    summary: 'Extend the session by 30 days; earlier tokens last until their own expiry',
    access: 'user',
    response: authResultSchema,
  }),
  signOut: defineEndpoint({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the session',
    access: 'user',
  }),
};
