import { z } from 'zod';

/** For a text field that may be left empty, which then parses to undefined. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text || undefined)
    .pipe(schema.optional());
}
