import { promisify } from 'node:util';
import { raw, type Request, type Response } from 'express';
import { feedEndpoints, type FeedKind } from '@/contract/feeds';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { getBearerToken } from '@/server/http/apiRouter';
import { defineRoute } from '@/server/http/route';
import { receiveDelivery } from './delivery';
import { listFeedHealth } from './health';
import { findFeedByKey } from './keys';
import { MAX_REJECTIONS_IN_RESPONSE, MAX_REQUEST_BYTES, MEGABYTE } from './limits';
import { createFileError, createLimitError } from './parsing/errors';
import { runWithinRateLimits } from './rateLimits';
import { describeRefusal } from './report';
import type { FeedRow } from './tables';

// The limit applies after decompression.
const readRawBody = promisify(raw({ type: () => true, limit: MAX_REQUEST_BYTES }));

async function readBody(request: Request, response: Response): Promise<Buffer> {
  await readRawBody(request, response).catch(({ status }: { status?: number }) => {
    throw status === 413
      ? createLimitError('The request body', MAX_REQUEST_BYTES / MEGABYTE, 'MB')
      : createFileError('The request body is incomplete or has an invalid Content-Encoding.');
  });
  const body: unknown = request.body;
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

async function authorizeFeed(
  context: ServerContext,
  request: Request,
  kind: FeedKind,
): Promise<FeedRow> {
  const key = getBearerToken(request);
  const feed = key && (await findFeedByKey(context, key));
  if (!feed) throw new ApiError('invalid_feed_key', 'The bearer token must be an active feed key');
  if (feed.kind !== kind) throw new ApiError('forbidden', `This key is for ${feed.kind} only`);
  return feed;
}

export const feedRoutes = [
  defineRoute(
    feedEndpoints.deliverFeed,
    async (context, { params, query, httpRequest, httpResponse }) => {
      const feed = await authorizeFeed(context, httpRequest, params.kind);
      const fullReport = await runWithinRateLimits(context, feed.id, () =>
        receiveDelivery(context, feed, () => readBody(httpRequest, httpResponse), query),
      );
      const rejections = fullReport.rejections.slice(0, MAX_REJECTIONS_IN_RESPONSE);
      const report = { ...fullReport, rejections };
      const refusal = describeRefusal(report);
      if (refusal) throw new ApiError('validation_failed', refusal, { details: report });
      return report;
    },
  ),
  defineRoute(feedEndpoints.listFeedHealth, async (context) => ({
    items: await listFeedHealth(context),
  })),
];
