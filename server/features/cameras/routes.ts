import { cameraEndpoints } from '@/contract/cameras';
import type { Queryable } from '@/server/db/connection';
import { sendUnlessUnchanged } from '@/server/http/conditionalRequest';
import { defineRoute, type RouteRequest } from '@/server/http/route';
import { getSnapshot, listCameras, type SnapshotSize } from './queries';

type SnapshotRequest = RouteRequest<typeof cameraEndpoints.getCameraImage>;

async function sendSnapshot(db: Queryable, request: SnapshotRequest, size: SnapshotSize) {
  const { params, query, httpRequest, httpResponse } = request;
  const { jpeg, digest } = await getSnapshot(db, params.id, size);
  if (query.version === digest) {
    httpResponse.setHeader('cache-control', 'public, max-age=86400, immutable');
  }
  // Snapshots are public, so pages on other origins may embed them.
  httpResponse.setHeader('cross-origin-resource-policy', 'cross-origin');
  sendUnlessUnchanged(httpRequest, httpResponse.type('jpeg'), digest, jpeg);
}

export const cameraRoutes = [
  defineRoute(cameraEndpoints.listCameras, async ({ db }, { query }) => ({
    items: await listCameras(db, query),
  })),
  defineRoute(cameraEndpoints.getCameraImage, ({ db }, request) =>
    sendSnapshot(db, request, 'image'),
  ),
  defineRoute(cameraEndpoints.getCameraThumbnail, ({ db }, request) =>
    sendSnapshot(db, request, 'thumbnail'),
  ),
];
