import { z } from 'zod';

// The part of Hyperswitch's v1 API that Drayside may use. Every object refuses unknown fields.

const objectIdSchema = z.string().regex(/^[\w-]{30}$/);

const cardSchema = z.strictObject({
  card_number: z.string().regex(/^\d{12,19}$/),
  card_exp_month: z.string().regex(/^(0[1-9]|1[0-2])$/),
  card_exp_year: z.string().regex(/^(\d\d){1,2}$/),
  card_holder_name: z.string(),
  card_cvc: z.string().regex(/^\d{3,4}$/),
});

const bankAccountSchema = z.strictObject({
  account_number: z.string(),
  routing_number: z.string(),
  bank_account_holder_name: z.string().optional(),
  bank_type: z.enum(['checking', 'savings']).optional(),
  bank_holder_type: z.enum(['personal', 'business']).optional(),
});

const acceptanceSchema = z.strictObject({
  acceptance_type: z.literal('online'),
  accepted_at: z.iso.datetime(),
  online: z.strictObject({ ip_address: z.string(), user_agent: z.string() }),
});

const commonFields = {
  payment_id: objectIdSchema,
  customer_id: z.string().regex(/^[\w-]{1,64}$/),
  amount: z.int().min(0),
  currency: z.literal('USD'),
  confirm: z.literal(true),
  capture_method: z.enum(['automatic', 'manual']).default('automatic'),
  authentication_type: z.enum(['three_ds', 'no_three_ds']).optional(),
  profile_id: z.string().optional(),
  description: z.string().optional(),
  merchant_order_reference_id: z.string().max(255).optional(),
  setup_future_usage: z.literal('off_session').optional(),
  payment_type: z.literal('setup_mandate').optional(),
};

export const paymentRequestSchema = z
  .union([
    z.strictObject({
      ...commonFields,
      payment_method: z.literal('card'),
      payment_method_data: z.strictObject({ card: cardSchema }),
      customer_acceptance: acceptanceSchema.optional(),
    }),
    z.strictObject({
      ...commonFields,
      payment_method: z.literal('bank_debit'),
      payment_method_type: z.literal('ach'),
      payment_method_data: z.strictObject({
        bank_debit: z.strictObject({ ach_bank_debit: bankAccountSchema }),
      }),
      billing: z.strictObject({
        address: z.strictObject({
          country: z.literal('US'),
          first_name: z.string(),
          last_name: z.string().optional(),
        }),
      }),
      customer_acceptance: acceptanceSchema,
    }),
    z.strictObject({
      ...commonFields,
      off_session: z.literal(true),
      recurring_details: z.strictObject({ type: z.literal('payment_method_id'), data: z.string() }),
    }),
  ])
  .refine((request) => !request.setup_future_usage || 'customer_acceptance' in request)
  .refine((request) => (request.amount === 0) === (request.payment_type === 'setup_mandate'));
export type PaymentRequest = z.output<typeof paymentRequestSchema>;

export const captureRequestSchema = z.strictObject({ amount_to_capture: z.int().min(1) });

export const cancelRequestSchema = z.strictObject({ cancellation_reason: z.string().optional() });

export const refundRequestSchema = z.strictObject({
  payment_id: objectIdSchema,
  refund_id: objectIdSchema,
  amount: z.int().min(1),
});
export type RefundRequest = z.output<typeof refundRequestSchema>;
