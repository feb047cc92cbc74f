import { z } from 'zod';
import { PROCESSOR_TIMEOUT_MS } from '../paymentProcessor';

export const hyperswitchSettingsSchema = z.object({
  // Requests carry card numbers, so they never cross a network unencrypted.
  HYPERSWITCH_URL: z.union(
    [
      z.url({ protocol: /^https$/ }),
      z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1|\[::1\])$/ }),
    ],
    'expected an https:// address, or an http:// address on this machine',
  ),
  HYPERSWITCH_API_KEY: z
    .string()
    .trim()
    .regex(/^[\x21-\x7e]+$/, 'expected a key without spaces'),
  /** The business profile's `payment_response_hash_key`. */
  HYPERSWITCH_WEBHOOK_KEY: z.string().trim().min(16),
  /** Needed when the merchant account has more than one business profile. */
  HYPERSWITCH_PROFILE_ID: z.string().optional(),
  HYPERSWITCH_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .min(1)
    .max(PROCESSOR_TIMEOUT_MS)
    .default(PROCESSOR_TIMEOUT_MS),
});
export type HyperswitchSettings = z.output<typeof hyperswitchSettingsSchema>;
