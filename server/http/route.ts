import type { Request, Response } from 'express';
import type { Endpoint, EndpointResponse, ParsedRequest } from '@/contract/endpoint';
import type { ServerContext } from '@/server/context';
import type { Session } from '@/server/features/accounts/sessions';

export type RouteRequest<E extends Endpoint> = ParsedRequest<E> &
  (E['access'] extends 'guest' ? unknown : Session) & {
    httpRequest: Request;
    /** For headers and files. A handler that sends the response itself returns nothing. */
    httpResponse: Response;
  };

export interface Route {
  endpoint: Endpoint;
  handle: (context: ServerContext, request: never) => unknown;
}

/** Binds a handler to `endpoint`. Access and input are checked before the handler runs. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (
    context: ServerContext,
    request: RouteRequest<E>,
  ) => Promise<EndpointResponse<E>> | EndpointResponse<E>,
): Route {
  return { endpoint, handle };
}
