import { randomUUID } from 'node:crypto';

/** Returns a 30-character id for a processor payment or refund. */
export function createProcessorId(prefix: 'pay' | 'ref'): string {
  return `${prefix}_${randomUUID().replaceAll('-', '').slice(0, 26)}`;
}
