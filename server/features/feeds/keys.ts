import { hash, randomBytes } from 'node:crypto';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { StorageContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { requireFound } from '@/server/http/ApiError';
import { feeds, type FeedRow } from './tables';

// The prefix lets secret scanners recognize a leaked key.
const KEY_PREFIX = 'dsf_';

type FeedKeyInput = Pick<typeof feeds.$inferInsert, 'kind' | 'name' | 'terminalId' | 'mapping'>;

/** A key has 256 random bits, so a fast hash suffices. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

/** The returned `key` is not stored and cannot be shown again. */
export async function createFeedKey(
  { db, clock }: StorageContext,
  input: FeedKeyInput,
): Promise<{ feed: FeedRow; key: string }> {
  const key = KEY_PREFIX + randomBytes(32).toString('hex');
  const rows = await db
    .insert(feeds)
    .values({ ...input, keyHash: hashKey(key), createdAt: clock.now() })
    .returning();
  return { feed: getFirstRow(rows), key };
}

export async function findFeedByKey(
  { db }: StorageContext,
  key: string,
): Promise<FeedRow | undefined> {
  const [feed] = await db
    .select()
    .from(feeds)
    .where(and(eq(feeds.keyHash, hashKey(key)), isNull(feeds.revokedAt)));
  return feed;
}

export async function revokeFeedKey(
  { db, clock }: StorageContext,
  feedId: string,
): Promise<FeedRow> {
  const [feed] = await db
    .update(feeds)
    .set({ revokedAt: clock.now() })
    .where(and(eq(feeds.id, feedId), isNotNull(feeds.keyHash), isNull(feeds.revokedAt)))
    .returning();
  return requireFound(feed, 'Active feed key');
}
