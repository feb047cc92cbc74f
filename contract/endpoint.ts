import type { z } from 'zod';

/** `guest` needs no token, `user` needs any signed-in account, the others need that role. */
export type Access = 'guest' | 'user' | 'dispatcher' | 'staff';

/** One API route. The server, the app, the tests and the OpenAPI document all read it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Relative to `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Omitted for a 204 response or a file. */
  response?: z.ZodType;
  /** Success status when it is not 200 or 204. */
  status?: 201 | 202;
  /** Media types of a request body that the handler reads itself, in place of `body`. */
  rawRequestTypes?: readonly string[];
  /** Media type of a file response, in place of `response`. */
  fileResponseType?: string;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** The request parts as a client sends them. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** The request parts after normalization and validation. */
export type ParsedRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** Substitutes `params` into the `:name` segments of `path`. */
export function buildPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

/** Response header with the server clock as an ISO 8601 instant. Sent on every API response. */
export const SERVER_TIME_HEADER = 'x-server-time';
