import { buffer } from 'node:stream/consumers';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { THUMBNAIL_WIDTH } from '@/contract/cameras';
import type { DeliveryReport } from '@/contract/feeds';
import type { StorageContext } from '@/server/context';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import { cameras, cameraSnapshots } from '../cameras/tables';
import { MAX_CLOCK_SKEW_MS, MAX_REQUEST_BYTES, MAX_SNAPSHOT_PIXELS, MEGABYTE } from './limits';
import { createFileError, createLimitError, quoteValue } from './parsing/errors';
import type { FeedSource } from './parsing/source';
import { createEmptyReport } from './report';
import { upsertRows } from './upsertRows';

const MAX_IMAGE_SIDE = 1600;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export interface SnapshotOptions {
  /** The camera's id in the camera list. */
  camera?: string;
  capturedAt?: Date;
  terminalId?: string | null;
  isDryRun?: boolean;
}

function rejectDamagedImage(): never {
  throw createFileError('The JPEG is damaged or incomplete.');
}

/** Re-encoding bounds the download size and drops metadata, such as the camera's serial number. */
async function encodeImages(source: FeedSource): Promise<{ image: Buffer; thumbnail: Buffer }> {
  if (source.byteCount > MAX_REQUEST_BYTES) {
    throw createLimitError('The image', MAX_REQUEST_BYTES / MEGABYTE, 'MB');
  }
  const upload = await buffer(source.readChunks());
  // Checked first, so that no upload reaches sharp's other decoders.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createFileError('The file is not a JPEG.');
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectDamagedImage);
  if (width * height > MAX_SNAPSHOT_PIXELS) {
    throw createLimitError('The image', MAX_SNAPSHOT_PIXELS, 'pixels');
  }
  const resizeImage = (input: Buffer, maxWidth: number) =>
    // Cameras often write stray bytes that cause harmless warnings.
    sharp(input, { autoOrient: true, failOn: 'error' })
      .resize(maxWidth, MAX_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toBuffer()
      .catch(rejectDamagedImage);
  const image = await resizeImage(upload, MAX_IMAGE_SIDE);
  return { image, thumbnail: await resizeImage(image, THUMBNAIL_WIDTH) };
}

export async function importSnapshot(
  { db, clock }: StorageContext,
  source: FeedSource,
  { camera: code, capturedAt, terminalId, isDryRun }: SnapshotOptions,
): Promise<DeliveryReport> {
  if (!code) throw createValidationError({ camera: 'required' });
  const now = clock.now();
  if (capturedAt && capturedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw createFileError(`The capture time ${capturedAt.toISOString()} is in the future.`);
  }
  const [camera] = await db
    .select({ id: cameras.id })
    .from(cameras)
    .where(
      and(eq(cameras.code, code), terminalId ? eq(cameras.terminalId, terminalId) : undefined),
    );
  if (!camera) {
    const list = terminalId ? "this terminal's camera list" : 'the camera list';
    throw new ApiError('not_found', `Camera ${quoteValue(code)} is not in ${list}.`);
  }

  const snapshot = {
    cameraId: camera.id,
    capturedAt: capturedAt ?? now,
    ...(await encodeImages(source)),
  };
  const changedCount = await upsertRows(db, cameraSnapshots, isDryRun ? [] : [snapshot], {
    key: ['cameraId'],
    getRecency: (alias) => `${alias}.captured_at`,
    // A frozen camera that repeats one image must become stale.
    uncomparedColumns: capturedAt ? [] : ['capturedAt'],
  });
  return { ...createEmptyReport(), acceptedCount: 1, changedCount };
}
