import { Router, type Request, type RequestHandler } from 'express';
import type { Access } from '@/contract/endpoint';
import type { ServerContext } from '@/server/context';
import { groupRows } from '@/server/db/rows';
import { findSession, type Session } from '@/server/features/accounts/sessions';
import { ApiError } from './ApiError';
import { sendJsonUnlessUnchanged } from './conditionalRequest';
import { readRequestInput } from './requestInput';
import type { Route } from './route';

export function getBearerToken(request: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

async function authorizeRequest(
  context: ServerContext,
  access: Access,
  request: Request,
): Promise<Session | undefined> {
  if (access === 'guest') return undefined;
  const token = getBearerToken(request);
  const session = token && (await findSession(context, token));
  if (!session) throw new ApiError('unauthenticated', 'A valid bearer token is required');
  if (access !== 'user' && session.user.role !== access) {
    throw new ApiError('forbidden', `Not allowed: the ${access} role is required`);
  }
  return session;
}

function createRouter(context: ServerContext, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, handle } of routes) {
    router[endpoint.method](endpoint.path, async (httpRequest, httpResponse) => {
      const session = await authorizeRequest(context, endpoint.access, httpRequest);
      const input = await readRequestInput(endpoint, httpRequest, httpResponse);
      const isPublicRead = endpoint.access === 'guest' && endpoint.method === 'get';
      httpResponse.setHeader('cache-control', isPublicRead ? 'no-cache' : 'no-store');

      // defineRoute has checked the handler's request type against this same endpoint.
      const request = { ...input, ...session, httpRequest, httpResponse } as never;
      const result = await handle(context, request);

      if (httpResponse.headersSent) return;
      if (result === undefined) httpResponse.status(endpoint.status ?? 204).end();
      else if (isPublicRead) sendJsonUnlessUnchanged(httpRequest, httpResponse, result);
      else httpResponse.status(endpoint.status ?? 200).json(result);
    });
  }
  return router;
}

function getResourceName(path: string): string | undefined {
  return path.split('/')[1]?.toLowerCase();
}

/** Express tries routes one by one, so each resource gets a short router of its own. */
export function createApiRouter(context: ServerContext, routes: Route[]): RequestHandler {
  const groups = groupRows(routes, ({ endpoint }) => getResourceName(endpoint.path));
  const routers = new Map([...groups].map(([name, group]) => [name, createRouter(context, group)]));
  return (request, response, next) => {
    const router = routers.get(getResourceName(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
