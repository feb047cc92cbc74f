import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ERROR_STATUS, type ErrorBody } from '@/contract/errors';
import { isTransientError } from '@/server/db/errors';
import { ApiError } from './ApiError';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express and body-parser mark client errors with a status. Their messages quote the request.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  if (status === 413) return new ApiError('payload_too_large', 'The request body is too large');
  if (status >= 400 && status < 500) {
    return new ApiError('malformed_request', 'The request URL or body cannot be parsed');
  }
  if (isTransientError(error)) {
    return new ApiError('service_unavailable', 'The service is temporarily unavailable');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, extras } = toApiError(error);
    const status = ERROR_STATUS[code];
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error({ error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const retryAfterSeconds = extras.details?.retryAfterSeconds;
    if (typeof retryAfterSeconds === 'number') response.setHeader('retry-after', retryAfterSeconds);
    response.status(status).json({ error: { code, message, ...extras } } satisfies ErrorBody);
  };
}
