import { z } from 'zod';

/** A comma before three digits groups thousands. Before fewer, it is a decimal separator. */
const DOLLARS_PATTERN = /^(?=.*\d)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;
const INTEGER_PATTERN = /^([1-9]\d{0,2}(,\d{3})+|\d+)$/;

const requiredTextSchema = z.string().trim().min(1, 'required');

function parseDigits(text: string): number {
  return Number(text.replaceAll(',', ''));
}

/** Parses "40" and "1,200". */
export const integerTextSchema = requiredTextSchema
  .regex(INTEGER_PATTERN, 'invalid_integer')
  .transform(parseDigits);

/** Parses "5", "$5.5", "5,50" and "1,200.00 USD" to cents. */
export const dollarsTextSchema = requiredTextSchema
  .overwrite((text) => text.replace(/^\$|(\$|usd)$/gi, '').trim())
  .regex(DOLLARS_PATTERN, 'invalid_amount')
  .transform((text) => {
    const [, dollars = '', cents = ''] = DOLLARS_PATTERN.exec(text) ?? [];
    return parseDigits(dollars + cents.padEnd(2, '0'));
  });

/** Parses "-118.26", "−118,26" and "33.74°". */
export const degreesTextSchema = requiredTextSchema.transform((text) =>
  Number(
    text
      .replace('−', '-')
      .replace(',', '.')
      .replace(/(\d)°$/, '$1'),
  ),
);

export function formatDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}
