import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An instant in a response. */
export const instantSchema = z.iso.datetime();

// Years outside this range are typing errors, and some overflow PostgreSQL's date types.
const SUPPORTED_YEAR_PATTERN = /^(19[7-9]|2\d\d)\d-/;

/** An instant in a request: ISO 8601 with an offset, parsed to a Date. */
export const instantInputSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: (issue) => (issue.input === undefined ? 'required' : 'invalid_instant'),
  })
  .refine((text) => SUPPORTED_YEAR_PATTERN.test(text), 'invalid_instant')
  .transform((text) => new Date(text));

/** A calendar date in port time, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date('invalid_date').regex(SUPPORTED_YEAR_PATTERN, 'invalid_date');

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/u;

/** Trimmed text that may span lines. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTERS.test(text), 'invalid');
}

/** Trimmed single-line text; runs of white space collapse to one space. */
export function createLineSchema(maxLength: number) {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

export function normalizePlate(text: string): string {
  return text.replace(/[\s.·–-]/g, '').toUpperCase();
}

export const plateSchema = z
  .string()
  .overwrite(normalizePlate)
  .min(1, 'required')
  .regex(/^[A-Z0-9]{2,8}$/, 'invalid_plate');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254)
  .pipe(z.email('invalid_email'));

/** Normalizes to E.164. A number without a country code is read as North American. */
export const phoneSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .max(40)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
    if (phoneNumber?.isPossible()) return String(phoneNumber.number);
    context.addIssue({ code: 'custom', message: 'invalid_phone' });
    return z.NEVER;
  });

export const REASON_LENGTH = { min: 5, max: 200 } as const;

/** The reason that staff give for a rejection, a cancellation or a closure. */
export const reasonSchema = z
  .string()
  .trim()
  .min(REASON_LENGTH.min, 'reason_length')
  .max(REASON_LENGTH.max, 'reason_length')
  .pipe(createTextSchema(REASON_LENGTH.max));

export const EQUIPMENT_SIZES = [
  'bobtail',
  'chassis20',
  'chassis40',
  'chassis45',
  'reefer53',
] as const;
export const equipmentSchema = z.enum(EQUIPMENT_SIZES);
export type EquipmentSize = z.infer<typeof equipmentSchema>;

export const POWER_TYPES = ['none', '120V', '240V', 'reefer480V'] as const;
export const powerSchema = z.enum(POWER_TYPES);
export type PowerType = z.infer<typeof powerSchema>;

export const centsSchema = z.int().min(0);

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(60),
});
export type PageQuery = z.output<typeof pageQuerySchema>;
