import type { DeliveryReport, FeedKind } from '@/contract/feeds';
import type { ServerContext, StorageContext } from '@/server/context';
import { recordDelivery } from './health';
import { importRows, type ImportOptions } from './importRows';
import { ROW_KINDS } from './kinds/registry';
import { createBufferSource, type FeedSource } from './parsing/source';
import { importSnapshot, type SnapshotOptions } from './snapshots';
import type { FeedRow } from './tables';

export type FeedOptions = ImportOptions & SnapshotOptions;

/** The code that the route and the import command share. */
export function importFeed(
  context: StorageContext,
  kind: FeedKind,
  source: FeedSource,
  options: FeedOptions,
): Promise<DeliveryReport> {
  return kind === 'snapshots'
    ? importSnapshot(context, source, options)
    : importRows(context, ROW_KINDS[kind], source, options);
}

/** Imports a body under the mapping and the terminal limit of `feed`, and records the outcome. */
export function receiveDelivery(
  context: ServerContext,
  feed: FeedRow,
  readBody: () => Promise<Buffer> | Buffer,
  snapshot: Pick<SnapshotOptions, 'camera' | 'capturedAt'> = {},
): Promise<DeliveryReport> {
  const mapping = { timeZone: context.settings.PORT_TIME_ZONE, ...feed.mapping };
  const options = { ...snapshot, mapping, terminalId: feed.terminalId };
  return recordDelivery(context, feed.id, async () =>
    importFeed(context, feed.kind, createBufferSource(await readBody()), options),
  );
}
