import { AxiosError, create, isAxiosError, type AxiosResponse } from 'axios';
import {
  buildPath,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '@/contract/endpoint';
import { ApiRequestError, isConnectionError, parseErrorResponse, type ApiError } from './errors';

const DEFAULT_TIMEOUT_MS = 10_000;

/** For requests that wait for the payment processor, whose own timeout is 30 seconds. */
export const PAYMENT_TIMEOUT_MS = 45_000;

export type ApiEvent =
  | { type: 'reachable'; serverTimeMs: number | undefined }
  | { type: 'unreachable' }
  | { type: 'unauthenticated' }
  | { type: 'forbidden' };

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export interface RequestOptions {
  timeoutMs?: number;
}

type OptionalKeys<Parts> = {
  [Key in keyof Parts]: Record<never, never> extends Parts[Key] ? Key : never;
}[keyof Parts];

type WithOptionalParts<Parts> = Omit<Parts, OptionalKeys<Parts>> & Partial<Parts>;

type VoidIfOptional<Parts> = Record<never, never> extends Parts ? Parts | void : Parts;

/** `{ params, query, headers, body }`. A part without a required field may be omitted. */
export type ApiRequest<E extends Endpoint> = VoidIfOptional<WithOptionalParts<EndpointRequest<E>>>;

const httpClient = create({ validateStatus: null, transitional: { clarifyTimeoutError: true } });
const listeners = new Set<(event: ApiEvent) => void>();
let apiOrigin = '';
let accessToken: string | null = null;

export function setApiOrigin(origin: string): void {
  apiOrigin = origin.replace(/\/+$/, '');
}

export function setAccessToken(token: string | null): void {
  accessToken = token;
}

/** Makes a server path such as `/api/…` absolute. An absolute URL is returned unchanged. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? apiOrigin + url : url;
}

export function addApiListener(listener: (event: ApiEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function emitEvent(event: ApiEvent): void {
  listeners.forEach((listener) => listener(event));
}

function getResponseError(endpoint: Endpoint, response: AxiosResponse): ApiError | undefined {
  if (response.status >= 300) return parseErrorResponse(response.status, response.data);
  // A captive portal answers 200 with an HTML page.
  if (endpoint.response && typeof response.data !== 'object') return { code: 'unreachable' };
  return undefined;
}

/** The untyped form of `callEndpoint`. */
export async function sendRequest(
  endpoint: Endpoint,
  { params, query, headers, body }: RequestParts = {},
  { timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<unknown> {
  const sentToken = accessToken;
  if (endpoint.access !== 'guest' && !sentToken) {
    throw new ApiRequestError({ code: 'unauthenticated' });
  }

  const response = await httpClient
    .request<unknown>({
      method: endpoint.method,
      url: resolveApiUrl(`/api${buildPath(endpoint.path, params)}`),
      params: query,
      data: body,
      headers: { ...headers, authorization: sentToken && `Bearer ${sentToken}` },
      timeout: timeoutMs,
    })
    .catch((cause: unknown) => {
      emitEvent({ type: 'unreachable' });
      const isTimeout = isAxiosError(cause) && cause.code === AxiosError.ETIMEDOUT;
      throw new ApiRequestError({ code: isTimeout ? 'timeout' : 'unreachable' });
    });

  const error = getResponseError(endpoint, response);
  if (error && isConnectionError(error)) {
    emitEvent({ type: 'unreachable' });
  } else {
    const serverTimeMs = Date.parse(String(response.headers[SERVER_TIME_HEADER])) || undefined;
    emitEvent({ type: 'reachable', serverTimeMs });
  }
  if (!error) return response.data;

  // A late 401 for a token that has since been replaced must not end the new session.
  const isCurrentSession = sentToken !== null && sentToken === accessToken;
  if (isCurrentSession && (error.code === 'unauthenticated' || error.code === 'forbidden')) {
    emitEvent({ type: error.code });
  }
  throw new ApiRequestError(error);
}

/**
 * Calls `endpoint` without Redux. Requests that carry a password, a code, or a card or bank
 * number must use this, so that the secret never enters an action. Read failures with `toApiError`.
 */
export function callEndpoint<E extends Endpoint>(
  endpoint: E,
  request: ApiRequest<E>,
  options?: RequestOptions,
): Promise<EndpointResponse<E>> {
  const parts = request as RequestParts | undefined;
  return sendRequest(endpoint, parts, options) as Promise<EndpointResponse<E>>;
}
