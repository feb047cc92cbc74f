import { and, eq, getTableColumns } from 'drizzle-orm';
import { cameraEndpoints, type Camera, type CameraQuery } from '@/contract/cameras';
import { buildPath, type Endpoint } from '@/contract/endpoint';
import type { Queryable } from '@/server/db/connection';
import { requireFound } from '@/server/http/ApiError';
import { cameras, cameraSnapshots } from './tables';

const MAX_LISTED_CAMERAS = 2000;

export type SnapshotSize = 'image' | 'thumbnail';

function buildSnapshotUrl({ path }: Endpoint, id: string, digest: string | null): string | null {
  return digest && `/api${buildPath(path, { id })}?version=${digest}`;
}

export async function listCameras(
  db: Queryable,
  { kind, terminalId }: CameraQuery,
): Promise<Camera[]> {
  const rows = await db
    .select({
      ...getTableColumns(cameras),
      capturedAt: cameraSnapshots.capturedAt,
      digest: cameraSnapshots.digest,
    })
    .from(cameras)
    .leftJoin(cameraSnapshots, eq(cameraSnapshots.cameraId, cameras.id))
    .where(
      and(
        kind ? eq(cameras.kind, kind) : undefined,
        terminalId ? eq(cameras.terminalId, terminalId) : undefined,
      ),
    )
    .orderBy(cameras.name, cameras.code)
    .limit(MAX_LISTED_CAMERAS);
  return rows.map(({ digest, capturedAt, ...camera }) => ({
    ...camera,
    imageUrl: buildSnapshotUrl(cameraEndpoints.getCameraImage, camera.id, digest),
    thumbnailUrl: buildSnapshotUrl(cameraEndpoints.getCameraThumbnail, camera.id, digest),
    capturedAt: capturedAt?.toISOString() ?? null,
  }));
}

export async function getSnapshot(db: Queryable, cameraId: string, size: SnapshotSize) {
  const [snapshot] = await db
    .select({ jpeg: cameraSnapshots[size], digest: cameraSnapshots.digest })
    .from(cameraSnapshots)
    .where(eq(cameraSnapshots.cameraId, cameraId));
  return requireFound(snapshot, 'Snapshot');
}
