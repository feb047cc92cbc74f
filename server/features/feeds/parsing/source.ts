import { createReadStream } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_FILE_BYTES, MAX_FILE_ROWS, MAX_REQUEST_ROWS, MEGABYTE } from '../limits';
import { createFileError, createLimitError } from './errors';

const CHUNK_BYTES = 64 * 1024;

/** The bytes of one delivery. They can be read more than once. */
export interface FeedSource {
  byteCount: number;
  maxRows: number;
  readChunks(): AsyncIterable<Buffer>;
}

export function createBufferSource(buffer: Buffer): FeedSource {
  return {
    byteCount: buffer.length,
    maxRows: MAX_REQUEST_ROWS,
    async *readChunks() {
      for (let offset = 0; offset < buffer.length; offset += CHUNK_BYTES) {
        yield buffer.subarray(offset, offset + CHUNK_BYTES);
        // Lets the server answer other requests during a large delivery.
        await yieldToEventLoop();
      }
    },
  };
}

export async function openFileSource(path: string): Promise<FeedSource> {
  await access(path, constants.R_OK).catch(({ code }: NodeJS.ErrnoException) => {
    throw createFileError(`Cannot read ${path}: ${code === 'ENOENT' ? 'no such file' : code}.`);
  });
  const stats = await stat(path);
  if (!stats.isFile()) throw createFileError(`${path} is not a regular file.`);
  if (stats.size > MAX_FILE_BYTES) {
    throw createLimitError('The file', MAX_FILE_BYTES / MEGABYTE, 'MB');
  }
  return {
    byteCount: stats.size,
    maxRows: MAX_FILE_ROWS,
    readChunks: () => createReadStream(path, { highWaterMark: CHUNK_BYTES }),
  };
}
