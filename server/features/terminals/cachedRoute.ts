import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import type { Endpoint, EndpointResponse } from '@/contract/endpoint';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { requireFound } from '@/server/http/ApiError';
import { getBodyDigest, sendUnlessUnchanged } from '@/server/http/conditionalRequest';
import type { Route, RouteRequest } from '@/server/http/route';

interface CachedResource<E extends Endpoint> {
  /** The cache holds one response for each key. */
  getKey: (request: RouteRequest<E>) => string;
  /** Maps every existing key to a version, which differs whenever its response could. */
  readVersions: (db: Queryable, now: Date) => Promise<Map<string, string>>;
  loadBody: (context: ServerContext, key: string, now: Date) => Promise<EndpointResponse<E>>;
}

interface EncodedBody {
  identity: Buffer;
  gzip: Buffer;
  digest: string;
}

function encodeBody(body: unknown): EncodedBody {
  const identity = Buffer.from(JSON.stringify(body));
  return { identity, gzip: gzipSync(identity), digest: getBodyDigest(identity) };
}

/** Like `defineRoute`, but loads, serializes and compresses each version of a response once. */
export function defineCachedRoute<E extends Endpoint>(
  endpoint: E,
  { getKey, readVersions, loadBody }: CachedResource<E>,
): Route {
  const entries = new Map<string, { version: string; body: Promise<EncodedBody> }>();
  let scheduledRead: Promise<{ now: Date; versions: Map<string, string> }> | undefined;

  /** Requests of one event loop turn share a read. It starts after all of them, so none is stale. */
  function scheduleVersionRead({ db, clock }: ServerContext) {
    scheduledRead ??= waitForNextTurn().then(async () => {
      scheduledRead = undefined;
      const now = clock.now();
      return { now, versions: await readVersions(db, now) };
    });
    return scheduledRead;
  }

  async function readEncodedBody(context: ServerContext, key: string): Promise<EncodedBody> {
    const { now, versions } = await scheduleVersionRead(context);
    const version = requireFound(versions.get(key), 'Terminal');
    const entry = entries.get(key);
    if (entry?.version === version) return entry.body;
    // Caching the promise makes concurrent requests share one load.
    const body = loadBody(context, key, now).then(encodeBody);
    entries.set(key, { version, body });
    body.catch(() => entries.delete(key));
    return body;
  }

  async function handleRequest(context: ServerContext, request: RouteRequest<E>) {
    const { httpRequest, httpResponse } = request;
    const { identity, gzip, digest } = await readEncodedBody(context, getKey(request));
    const acceptsGzip = httpRequest.acceptsEncodings('gzip') !== false;
    httpResponse.setHeader('content-type', 'application/json; charset=utf-8');
    httpResponse.vary('accept-encoding');
    if (acceptsGzip) httpResponse.setHeader('content-encoding', 'gzip');
    sendUnlessUnchanged(httpRequest, httpResponse, digest, acceptsGzip ? gzip : identity);
  }

  return { endpoint, handle: handleRequest };
}
