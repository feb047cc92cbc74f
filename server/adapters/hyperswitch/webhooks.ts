import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import type { WebhookSubject } from '../paymentProcessor';

const eventSchema = z.object({
  content: z.object({
    object: z.object({ payment_id: z.string().optional(), refund_id: z.string().optional() }),
  }),
});

function hasValidSignature(key: string, rawBody: Buffer, headers: IncomingHttpHeaders): boolean {
  const expected = createHmac('sha512', key).update(rawBody).digest();
  const actual = Buffer.from(String(headers['x-webhook-signature-512']), 'hex');
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

export function parseWebhook(
  key: string,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): WebhookSubject | null {
  if (!hasValidSignature(key, rawBody, headers)) return null;
  // An event about anything else has an empty subject. Refusing it would only cause retries.
  const object = eventSchema.safeParse(JSON.parse(rawBody.toString())).data?.content.object;
  return object?.refund_id ? { refundId: object.refund_id } : { paymentId: object?.payment_id };
}
