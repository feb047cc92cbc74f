import { randomBytes } from 'node:crypto';

/** Returns a 30-character id for a processor payment or refund. */
export function createProcessorId(prefix: 'pay' | 'ref'): string {
  return `${prefix}_${randomBytes(13).toString('hex')}`;
}
