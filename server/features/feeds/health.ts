import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { DeliveryReport, FeedHealth, FeedKind, FeedStatus } from '@/contract/feeds';
import { DAY_MS, HOUR_MS, QUARTER_HOUR_MS } from '@/contract/rules/portTime';
import type { StorageContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { ApiError } from '@/server/http/ApiError';
import { terminals } from '../terminals/tables';
import { describeRefusal, formatRejection } from './report';
import { feeds, type FeedRow } from './tables';

/** The time without a delivery after which a feed is stale. A camera list rarely changes. */
const STALE_AFTER_MS: Record<FeedKind, number> = {
  vessels: DAY_MS,
  weather: 2 * HOUR_MS,
  traffic: QUARTER_HOUR_MS,
  cameras: Infinity,
  'gate-visits': QUARTER_HOUR_MS,
  'terminal-times': QUARTER_HOUR_MS,
  snapshots: QUARTER_HOUR_MS,
};

const COMMAND_LISTING_MS = 7 * DAY_MS;

function getFeedStatus(feed: FeedRow, now: Date): FeedStatus {
  if (feed.isFailing) return 'failing';
  if (!feed.lastDeliveryAt) return 'waiting';
  if (now.getTime() - feed.lastDeliveryAt.getTime() > STALE_AFTER_MS[feed.kind]) return 'stale';
  return feed.lastRejectedCount > 0 ? 'partial' : 'ok';
}

/** Lists active keys, and the kinds that were imported through the command in the last week. */
export async function listFeedHealth({ db, clock }: StorageContext): Promise<FeedHealth[]> {
  const cutoff = new Date(clock.now().getTime() - COMMAND_LISTING_MS);
  const isInUse = or(
    isNotNull(feeds.keyHash),
    gt(feeds.lastDeliveryAt, cutoff),
    gt(feeds.lastErrorAt, cutoff),
  );
  const rows = await db
    .select({ feed: feeds, terminalName: terminals.name })
    .from(feeds)
    .leftJoin(terminals, eq(terminals.id, feeds.terminalId))
    .where(and(isNull(feeds.revokedAt), isInUse))
    .orderBy(feeds.kind, feeds.name, feeds.createdAt);
  return rows.map(({ feed, terminalName }) => ({
    id: feed.id,
    name: feed.name,
    kind: feed.kind,
    source: feed.keyHash === null ? 'command' : 'key',
    terminalName,
    status: getFeedStatus(feed, clock.now()),
    lastDelivery: feed.lastDeliveryAt && {
      at: feed.lastDeliveryAt.toISOString(),
      acceptedCount: feed.lastAcceptedCount,
      rejectedCount: feed.lastRejectedCount,
    },
    lastError: feed.lastErrorAt && {
      at: feed.lastErrorAt.toISOString(),
      message: feed.lastErrorMessage,
    },
  }));
}

/** Returns the id of the row that records imports of `kind` through the command. */
export async function getCommandFeedId(
  { db, clock }: StorageContext,
  kind: FeedKind,
): Promise<string> {
  const rows = await db
    .insert(feeds)
    .values({ kind, createdAt: clock.now() })
    .onConflictDoUpdate({ target: feeds.kind, targetWhere: isNull(feeds.keyHash), set: { kind } })
    .returning({ id: feeds.id });
  return getFirstRow(rows).id;
}

/** Runs `deliver` and records its report or its error on the feed. */
export async function recordDelivery(
  { db, clock }: StorageContext,
  feedId: string,
  deliver: () => Promise<DeliveryReport>,
): Promise<DeliveryReport> {
  const updateFeed = (columns: Partial<FeedRow>) =>
    db.update(feeds).set(columns).where(eq(feeds.id, feedId));
  const getErrorColumns = (message: string) => ({
    lastErrorAt: clock.now(),
    lastErrorMessage: message,
  });

  const report = await deliver().catch(async (error: unknown) => {
    const message = error instanceof ApiError ? error.message : 'Unexpected server error';
    await updateFeed({ isFailing: true, ...getErrorColumns(message) });
    throw error;
  });
  const refusal = describeRefusal(report);
  if (refusal) {
    await updateFeed({ isFailing: true, ...getErrorColumns(refusal) });
    return report;
  }
  const [rejection] = report.rejections;
  await updateFeed({
    isFailing: false,
    lastDeliveryAt: clock.now(),
    lastAcceptedCount: report.acceptedCount,
    lastRejectedCount: report.rejectedCount,
    ...(rejection && getErrorColumns(formatRejection(rejection))),
  });
  return report;
}
