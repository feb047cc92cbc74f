import { and, eq, isNull } from 'drizzle-orm';
import type { NoticePayload } from '@/contract/noticePayload';
import type { Transaction } from '@/server/db/connection';
import { users } from '../accounts/tables';
import { notices } from './tables';

interface NoticeScope {
  tx: Transaction;
  now: Date;
}

export interface NewNotice {
  userId: string;
  payload: NoticePayload;
}

/** Adds `newNotices` to their users' inboxes. */
export async function createNotices(
  { tx, now }: NoticeScope,
  newNotices: NewNotice[],
): Promise<void> {
  if (newNotices.length === 0) return;
  await tx.insert(notices).values(newNotices.map((notice) => ({ ...notice, createdAt: now })));
}

export async function notifyStaff(scope: NoticeScope, payload: NoticePayload): Promise<void> {
  const staff = await scope.tx
    .select({ userId: users.id })
    .from(users)
    .where(and(eq(users.role, 'staff'), isNull(users.deletedAt)));
  await createNotices(
    scope,
    staff.map(({ userId }) => ({ userId, payload })),
  );
}
