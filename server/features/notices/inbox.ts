import { and, desc, eq, inArray, isNull, lt, lte } from 'drizzle-orm';
import {
  MAX_UNREAD_COUNT,
  NOTICE_RETENTION_DAYS,
  type InboxSummary,
  type Notice,
  type ReadScope,
} from '@/contract/notices';
import type { Page, PageQuery } from '@/contract/primitives';
import { DAY_MS } from '@/contract/rules/portTime';
import type { Language } from '@/contract/users';
import type { ServerContext, StorageContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { paginateBySequence } from '@/server/db/pagination';
import { requireFound } from '@/server/http/ApiError';
import { runInBatches, SWEEP_BATCH_SIZE } from '@/server/jobs/job';
import { getNoticeTarget } from './routing';
import { notices } from './tables';
import { renderNotice } from './text/render';

export async function listNotices(
  { db, settings }: ServerContext,
  userId: string,
  language: Language,
  query: PageQuery,
): Promise<Page<Notice>> {
  const pagination = paginateBySequence(query, notices.sequence);
  const rows = await db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), pagination.where))
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  return pagination.toPage(rows, ({ id, payload, createdAt, readAt }) => {
    const { title, body } = renderNotice(payload, language, settings);
    return {
      id,
      kind: payload.kind,
      title,
      body,
      target: getNoticeTarget(payload),
      createdAt: createdAt.toISOString(),
      readAt: readAt?.toISOString() ?? null,
    };
  });
}

export async function getInboxSummary(db: Queryable, userId: string): Promise<InboxSummary> {
  const isOwn = eq(notices.userId, userId);
  const unread = db
    .select({ sequence: notices.sequence })
    .from(notices)
    .where(and(isOwn, isNull(notices.readAt)))
    .limit(MAX_UNREAD_COUNT)
    .as('unread');
  const [summary] = await db
    .select({ unreadCount: db.$count(unread), latestNoticeId: notices.id })
    .from(notices)
    .where(isOwn)
    .orderBy(desc(notices.sequence))
    .limit(1);
  return summary ?? { unreadCount: 0, latestNoticeId: null };
}

export async function markNoticesRead(
  { db, clock }: StorageContext,
  userId: string,
  noticeId: string,
  scope: ReadScope,
): Promise<void> {
  const isOwn = eq(notices.userId, userId);
  const [notice] = await db
    .select({ sequence: notices.sequence })
    .from(notices)
    .where(and(isOwn, eq(notices.id, noticeId)));
  const { sequence } = requireFound(notice, 'Notice');
  const isInScope = scope === 'one' ? eq(notices.id, noticeId) : lte(notices.sequence, sequence);
  await db
    .update(notices)
    .set({ readAt: clock.now() })
    .where(and(isOwn, isInScope, isNull(notices.readAt)));
}

export function pruneNotices({ db, clock }: StorageContext): Promise<number> {
  const cutoff = new Date(clock.now().getTime() - NOTICE_RETENTION_DAYS * DAY_MS);
  const batch = db
    .select({ id: notices.id })
    .from(notices)
    .where(lt(notices.createdAt, cutoff))
    .limit(SWEEP_BATCH_SIZE);
  return runInBatches(
    async () => (await db.delete(notices).where(inArray(notices.id, batch))).rowCount ?? 0,
  );
}
