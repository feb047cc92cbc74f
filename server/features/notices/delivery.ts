import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { PushData } from '@/contract/notices';
import { DAY_MS } from '@/contract/rules/portTime';
import type { ServerContext } from '@/server/context';
import { sessions, users, type UserRow } from '../accounts/tables';
import { buildReceiptAttachment } from '../receipts/receiptAttachment';
import { createBulkhead } from './bulkhead';
import { getNoticeTarget, getReceiptPaymentId } from './routing';
import { getNoticeDeadline, isNoticeStale } from './staleness';
import { notices, pushDevices, type NoticeRow } from './tables';
import { renderNotice, renderNoticeEmail } from './text/render';

const DEFAULT_PUSH_LIFETIME_MS = DAY_MS;
const STALL_TIMEOUT_MS = 4000;

// The limits add up to fewer than the job workers, which leaves one for payment jobs.
const BULKHEADS = {
  email: createBulkhead({ name: 'SMTP', maxConcurrency: 3, stallTimeoutMs: STALL_TIMEOUT_MS }),
  ios: createBulkhead({ name: 'APNs', maxConcurrency: 2, stallTimeoutMs: STALL_TIMEOUT_MS }),
  android: createBulkhead({ name: 'FCM', maxConcurrency: 2, stallTimeoutMs: STALL_TIMEOUT_MS }),
};

/** Resolves with undefined when the notice or its user is deleted, or the notice is stale. */
async function findDeliverableNotice(
  context: ServerContext,
  noticeId: string,
): Promise<{ notice: NoticeRow; user: UserRow } | undefined> {
  const [row] = await context.db
    .select({ notice: notices, user: users })
    .from(notices)
    .innerJoin(users, eq(users.id, notices.userId))
    .where(and(eq(notices.id, noticeId), isNull(users.deletedAt)));
  return row && !(await isNoticeStale(context, row.notice.payload)) ? row : undefined;
}

export async function emailNotice(
  context: ServerContext,
  { noticeId }: { noticeId: string },
): Promise<void> {
  const { db, clock, mail, settings } = context;
  const { notice, user } = (await findDeliverableNotice(context, noticeId)) ?? {};
  if (!notice || notice.emailedAt || !user?.email) return;

  const paymentId = getReceiptPaymentId(notice.payload);
  const message = {
    to: user.email,
    ...renderNoticeEmail(notice.payload, user.language, settings),
    attachments: paymentId ? [await buildReceiptAttachment(context, paymentId)] : undefined,
  };
  await BULKHEADS.email(() => mail.sendMail(message));
  await db.update(notices).set({ emailedAt: clock.now() }).where(eq(notices.id, noticeId));
}

export async function pushNotice(
  context: ServerContext,
  { noticeId, sessionId }: { noticeId: string; sessionId: string },
): Promise<void> {
  const { db, clock, push, settings } = context;
  const { notice, user } = (await findDeliverableNotice(context, noticeId)) ?? {};
  if (!notice || !user || notice.pushedSessionIds.includes(sessionId)) return;

  const { payload, createdAt } = notice;
  const deadline = getNoticeDeadline(payload) ?? createdAt.getTime() + DEFAULT_PUSH_LIFETIME_MS;
  const ttlSeconds = differenceInSeconds(deadline, clock.now());
  if (ttlSeconds <= 0) return;

  // Read at send time: the token may have rotated, or moved to another user, since the job was queued.
  const [device] = await db
    .select({ token: pushDevices.token, platform: pushDevices.platform })
    .from(pushDevices)
    .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
    .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, clock.now())));
  if (!device) return;

  const { title, pushBody } = renderNotice(payload, user.language, settings);
  const data: PushData = { noticeId, userId: user.id, target: getNoticeTarget(payload) };
  const result = await BULKHEADS[device.platform](() =>
    push.sendPush({ ...device, title, body: pushBody, data, collapseId: noticeId, ttlSeconds }),
  );
  if (result === 'token_invalid') {
    await db.delete(pushDevices).where(eq(pushDevices.token, device.token));
  }
  await db
    .update(notices)
    .set({ pushedSessionIds: sql`array_append(${notices.pushedSessionIds}, ${sessionId})` })
    .where(eq(notices.id, noticeId));
}
