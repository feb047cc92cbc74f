import { customType, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CameraKind } from '@/contract/cameras';
import { idColumn, instantColumn } from '@/server/db/columns';
import { terminals } from '../terminals/tables';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const cameras = pgTable(
  'cameras',
  {
    id: idColumn(),
    /** The feed's own identifier. */
    code: text().notNull().unique('cameras_code_unique'),
    kind: text().$type<CameraKind>().notNull(),
    terminalId: uuid().references(() => terminals.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [index('cameras_terminal').on(table.terminalId)],
);
export type CameraRow = typeof cameras.$inferSelect;

/** The latest snapshot of each camera. Both images are JPEG. */
export const cameraSnapshots = pgTable('camera_snapshots', {
  cameraId: uuid()
    .primaryKey()
    .references(() => cameras.id, { onDelete: 'cascade' }),
  capturedAt: instantColumn().notNull(),
  image: bytea().notNull(),
  /** `THUMBNAIL_WIDTH` pixels wide. */
  thumbnail: bytea().notNull(),
  /** The cache validator, and the version in image URLs. */
  digest: text().notNull().generatedAlwaysAs("left(encode(sha256(image), 'hex'), 16)"),
});
