import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export interface SerializedError {
  type: string;
  message: string;
  stack?: string;
  cause?: SerializedError;
}

const EMAIL_PATTERN = /[^\s<>"'(),;:@]{1,64}@[^\s<>"'(),;:]+/g;
const ACCOUNT_NUMBER_PATTERN = /\d{9,}/g;

function describeError(error: Error): string {
  // Drizzle appends the query parameters to its message, and PostgreSQL quotes rejected values.
  if (error instanceof DrizzleQueryError) return `Query failed: ${error.query.slice(0, 500)}`;
  if (error instanceof DatabaseError && error.code?.startsWith('22')) {
    return `Data exception ${error.code} in ${error.routine}`;
  }
  return error.message
    .replace(EMAIL_PATTERN, '[email]')
    .replace(ACCOUNT_NUMBER_PATTERN, '[number]');
}

/** Copies an allowlist of properties, since errors from libraries carry request data. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Non-error value thrown' };
  const frames = error.stack?.replace(error.message, '').match(/^\s+at .+$/gm);
  return {
    type: error.constructor.name,
    message: describeError(error),
    stack: frames?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ error }, 'message')`, so that it passes `serializeError`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
