import { hash } from 'node:crypto';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import type { Endpoint, EndpointResponse } from '@/contract/endpoint';
import type { ServerContext } from '@/server/context';
import { sendUnlessUnchanged } from '@/server/http/conditionalRequest';
import type { Route, RouteRequest } from '@/server/http/route';

interface CacheableResource<Body> {
  /** Identifies the resource. The cache holds one entry for each key. */
  key: string;
  /** The version must differ whenever `load` could give a different result. */
  readVersion: () => Promise<string>;
  load: () => Promise<Body>;
}

interface EncodedBody {
  identity: Buffer;
  gzip: Buffer;
  digest: string;
}

function encodeBody(body: unknown): EncodedBody {
  const identity = Buffer.from(JSON.stringify(body));
  return { identity, gzip: gzipSync(identity), digest: hash('sha1', identity, 'base64url') };
}

/** Like `defineRoute`, but loads, serializes and compresses each version of a response once. */
export function defineCachedRoute<E extends Endpoint>(
  endpoint: E,
  getResource: (
    context: ServerContext,
    request: RouteRequest<E>,
  ) => CacheableResource<EndpointResponse<E>>,
): Route {
  const entries = new Map<string, { version: string; body: Promise<EncodedBody> }>();
  const scheduledReads = new Map<string, Promise<EncodedBody>>();

  async function readEncodedBody({ key, readVersion, load }: CacheableResource<unknown>) {
    const version = await readVersion();
    const entry = entries.get(key);
    if (entry?.version === version) return entry.body;
    // Caching the promise makes concurrent requests share one load.
    const body = load().then(encodeBody);
    entries.set(key, { version, body });
    body.catch(() => entries.delete(key));
    return body;
  }

  /** Requests of one event loop turn share a read. It starts after all of them, so none is stale. */
  function scheduleRead(resource: CacheableResource<unknown>): Promise<EncodedBody> {
    const read =
      scheduledReads.get(resource.key) ??
      waitForNextTurn().then(() => {
        scheduledReads.delete(resource.key);
        return readEncodedBody(resource);
      });
    scheduledReads.set(resource.key, read);
    return read;
  }

  async function handleRequest(context: ServerContext, request: RouteRequest<E>) {
    const { httpRequest, httpResponse } = request;
    const { identity, gzip, digest } = await scheduleRead(getResource(context, request));
    const acceptsGzip = httpRequest.acceptsEncodings('gzip') !== false;
    httpResponse.setHeader('content-type', 'application/json; charset=utf-8');
    httpResponse.vary('accept-encoding');
    if (acceptsGzip) httpResponse.setHeader('content-encoding', 'gzip');
    sendUnlessUnchanged(httpRequest, httpResponse, digest, acceptsGzip ? gzip : identity);
  }

  return { endpoint, handle: handleRequest };
}
