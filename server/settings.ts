import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '@/contract/geometry';
import { OperatorError } from './OperatorError';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const positiveIntegerSchema = z.coerce.number().int().min(1);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
});

export const timeZoneSchema = z.string().refine(isTimeZone, 'expected an IANA time zone');

/** The settings that `createServer` needs. Each adapter declares its own next to its code. */
export const serverSettingsSchema = z.object({
  /** The origin at which phones reach this server. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  JWT_SECRET: z.string().min(32),
  PORT_NAME: z.string(),
  PORT_TIME_ZONE: timeZoneSchema,
  PORT_LATITUDE: z.coerce.number().pipe(latitudeSchema),
  PORT_LONGITUDE: z.coerce.number().pipe(longitudeSchema),
  SUPPORT_EMAIL: z.email(),
  TAX_RATE_PERCENT: z.coerce.number().min(0).max(100).multipleOf(0.0001),
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(12_000),
  PAYMENTS_PER_TEN_MINUTES: positiveIntegerSchema.default(1000),
});
export type ServerSettings = z.output<typeof serverSettingsSchema>;

/** Parses `environment`, or throws an OperatorError that names each missing or invalid setting. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined> = process.env,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new OperatorError(`Fix these environment variables: ${problems.join('; ')}.`);
}
