import { hash } from 'node:crypto';
import type { Request, Response } from 'express';

export function getBodyDigest(body: Buffer): string {
  return hash('sha1', body, 'base64url');
}

/**
 * Sends `body`, or a 304 when the request's If-None-Match names `digest`. Express's own check
 * skips requests with `Cache-Control: no-cache`, which fetch() adds to every conditional request.
 */
export function sendUnlessUnchanged(
  request: Request,
  response: Response,
  digest: string,
  body: Buffer,
): void {
  const entityTag = `"${digest}"`;
  const isUnchanged = request.get('if-none-match')?.includes(entityTag);
  response.setHeader('etag', `W/${entityTag}`);
  // Express omits the body and its headers from a 304.
  response.status(isUnchanged ? 304 : 200).send(body);
}

export function sendJsonUnlessUnchanged(
  request: Request,
  response: Response,
  value: unknown,
): void {
  const body = Buffer.from(JSON.stringify(value));
  sendUnlessUnchanged(request, response.type('json'), getBodyDigest(body), body);
}
