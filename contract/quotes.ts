import { z } from 'zod';
import { centsSchema, dateSchema } from './primitives';

export const frequencySchema = z.enum(['daily', 'weekly']);
export const recurrenceSchema = z.object({ freq: frequencySchema, until: dateSchema });

export const priceSchema = z.object({
  subtotalCents: centsSchema,
  taxCents: centsSchema,
  totalCents: centsSchema,
});
export type Price = z.infer<typeof priceSchema>;

export const ratesSchema = z.object({
  hourlyRateCents: centsSchema,
  dailyCapCents: centsSchema,
  taxRatePercent: z.number(),
});

const stayPriceSchema = priceSchema.extend({
  hours: z.int(),
  days: z.int(),
  capApplied: z.boolean(),
});
export type StayPrice = z.infer<typeof stayPriceSchema>;

/** The price of one stay, and how many stays in the quote have that price. */
const quoteLineSchema = stayPriceSchema.extend({ stayCount: z.int() });
export type QuoteLine = z.infer<typeof quoteLineSchema>;

export const quoteSchema = z.object({
  ...ratesSchema.shape,
  ...priceSchema.shape,
  lines: z.array(quoteLineSchema),
});
export type Quote = z.infer<typeof quoteSchema>;
