import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { bankInputSchema, cardInputSchema } from './paymentInput';
import { METHOD_TYPES } from './payments';
import { createListSchema, idParamsSchema, idSchema } from './primitives';

export const MAX_PAYMENT_METHODS = 30;

export const paymentMethodSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(METHOD_TYPES),
  /** The card brand, or "ACH". */
  label: z.string(),
  last4: z.string(),
  providerRef: z.string(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** Exactly one of `card` and `bank`. */
export const newMethodInputSchema = z
  .object({ card: cardInputSchema.optional(), bank: bankInputSchema.optional() })
  .refine(({ card, bank }) => card ?? bank, { path: ['card'], error: 'required' })
  .refine(({ card, bank }) => !(card && bank), { path: ['bank'], error: 'invalid' });
export type NewMethodInput = z.output<typeof newMethodInputSchema>;

/** `details` of `method_in_use`: the requests to withdraw and the waitlist entries to leave first. */
export const methodInUseDetailsSchema = z.object({
  orderNos: z.array(z.string()),
  waitlistEntryIds: z.array(idSchema),
});
export type MethodInUseDetails = z.infer<typeof methodInUseDetailsSchema>;

export const paymentMethodEndpoints = {
  listPaymentMethods: defineEndpoint({
    method: 'get',
    path: '/payment-methods',
    summary: "List the user's saved cards and bank accounts, oldest first",
    access: 'user',
    response: createListSchema(paymentMethodSchema),
  }),
  addPaymentMethod: defineEndpoint({
    method: 'post',
    path: '/payment-methods',
    summary: 'Save a card or bank account without charging it',
    access: 'user',
    body: newMethodInputSchema,
    response: paymentMethodSchema,
    status: 201,
  }),
  setDefaultPaymentMethod: defineEndpoint({
    method: 'post',
    path: '/payment-methods/:id/default',
    summary: 'Make a saved method the default',
    access: 'user',
    params: idParamsSchema,
    response: paymentMethodSchema,
  }),
  removePaymentMethod: defineEndpoint({
    method: 'delete',
    path: '/payment-methods/:id',
    summary: 'Remove a saved method that no open request or waitlist entry depends on',
    access: 'user',
    params: idParamsSchema,
  }),
};
