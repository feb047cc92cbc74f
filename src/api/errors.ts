import {
  ERROR_STATUS,
  errorBodySchema,
  isFieldErrorCode,
  type ErrorCode,
  type FieldErrors,
} from '@/contract/errors';

/** No answer came from the server, so a write may or may not have taken effect. */
const CONNECTION_ERROR_CODES = ['unreachable', 'timeout'] as const;

export type ApiErrorCode = ErrorCode | (typeof CONNECTION_ERROR_CODES)[number];

/** A failed request. It is serializable and holds nothing of the request itself. */
export interface ApiError {
  code: ApiErrorCode;
  fields?: FieldErrors;
  details?: Record<string, unknown>;
}

/** What `callEndpoint` throws. It has no `cause`, because an axios error holds the request body. */
export class ApiRequestError extends Error {
  constructor(readonly apiError: ApiError) {
    super(`API request failed with code ${apiError.code}`);
  }
}

export function isConnectionError({ code }: { code: unknown }): boolean {
  return CONNECTION_ERROR_CODES.some((connectionCode) => connectionCode === code);
}

function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERROR_STATUS, code);
}

function isApiError(value: unknown): value is ApiError {
  if (typeof value !== 'object' || value === null || !('code' in value)) return false;
  return isErrorCode(value.code) || isConnectionError(value);
}

/** Reads an error from `callEndpoint`, `unwrap()` or a query result. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiRequestError) return error.apiError;
  if (isApiError(error)) return error;
  // A defect in the app: the user sees the generic message, and the log keeps the cause.
  if (error instanceof Error) console.error(error);
  return { code: 'internal_error' };
}

const PROXY_ERROR_CODES: Record<number, ErrorCode> = {
  413: 'payload_too_large',
  429: 'rate_limited',
  500: 'internal_error',
};

export function parseErrorResponse(status: number, body: unknown): ApiError {
  const parsedBody = errorBodySchema.safeParse(body);
  // A body in any other shape comes from a gateway or a captive portal.
  if (!parsedBody.success) return { code: PROXY_ERROR_CODES[status] ?? 'unreachable' };

  // A newer server may send codes that this build does not know.
  const { code, fields, details } = parsedBody.data.error;
  const fieldEntries = Object.entries(fields ?? {}).map(
    ([path, fieldCode]) => [path, isFieldErrorCode(fieldCode) ? fieldCode : 'invalid'] as const,
  );
  return {
    code: isErrorCode(code) ? code : 'internal_error',
    fields: fields && Object.fromEntries(fieldEntries),
    details,
  };
}
