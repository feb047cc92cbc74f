import type { ErrorCode, FieldErrors } from '@/contract/errors';

/** An expected refusal. Its message goes to the client, so it must hold no internal data. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extras: { fields?: FieldErrors; details?: Record<string, unknown> } = {},
  ) {
    super(message);
  }
}

export function createValidationError(fields: FieldErrors): ApiError {
  const problems = Object.entries(fields).map(([path, code]) => `${path} (${code})`);
  return new ApiError('validation_failed', `Invalid input: ${problems.join(', ')}`, { fields });
}

/** Returns `value`, or throws a 404 that names `resourceName`. */
export function requireFound<Value>(value: Value | undefined | null, resourceName: string): Value {
  if (value === undefined || value === null)
    throw new ApiError('not_found', `${resourceName} not found`);
  return value;
}
