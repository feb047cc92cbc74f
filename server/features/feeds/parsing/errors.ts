import { ApiError } from '@/server/http/ApiError';

const MAX_QUOTED_LENGTH = 60;

/** Rejects one row. The rest of the file is still imported. */
export class RowError extends Error {}

/** Refuses the whole file. */
export function createFileError(message: string): ApiError {
  return new ApiError('malformed_request', message);
}

export function createLimitError(subject: string, limit: number, unit: string): ApiError {
  const limitText = `${limit.toLocaleString('en-US')} ${unit}`;
  return new ApiError('payload_too_large', `${subject} exceeds the limit of ${limitText}.`);
}

/** Quotes input for a message, shortened and with control characters escaped. */
export function quoteValue(value: unknown): string {
  const text = typeof value === 'string' ? value.trim() : (JSON.stringify(value) ?? '');
  const isLong = text.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isLong ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}
