import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { NoticePayload } from '@/contract/noticePayload';
import type { Transaction } from '@/server/db/connection';
import { queueStatement } from '@/server/db/statementQueue';
import { users } from '../accounts/tables';
import { emailNoticeJob, pushNoticeJob } from './jobs';
import { getPreferenceKey, getReceiptPaymentId } from './routing';

interface NoticeScope {
  tx: Transaction;
  now: Date;
}

export interface NewNotice {
  userId: string;
  payload: NoticePayload;
}

// Lower runs first, and payment jobs have 0. An offer must not wait behind a backlog of receipts.
const PUSH_PRIORITY = 1;
const EMAIL_PRIORITY = 2;
const RECEIPT_PRIORITY = 3;

// One statement, because every checkout runs it.
const CREATE_NOTICES_SQL = `
  with draft as (
    select * from json_to_recordset($1)
      as draft(id uuid, "userId" uuid, payload jsonb, "preferenceKey" text, "hasReceipt" boolean)
  ), inserted as (
    insert into notices (id, user_id, payload, created_at)
    select id, "userId", payload, $2 from draft
  ), delivery as (
    select id, "userId", "hasReceipt", (
      select (notify_prefs ->> "preferenceKey")::boolean from users where users.id = "userId"
    ) as is_enabled
    from draft
  )
  select from delivery,
    unnest(array(
      select session_id from sessions join push_devices on session_id = sessions.id
      where user_id = "userId" and is_enabled
    )) as session_id,
    graphile_worker.add_job('${pushNoticeJob.name}',
      json_build_object('noticeId', delivery.id, 'sessionId', session_id),
      priority => ${PUSH_PRIORITY})
  union all
  select from (select * from delivery where is_enabled or "hasReceipt") as email,
    graphile_worker.add_job('${emailNoticeJob.name}',
      json_build_object('noticeId', email.id),
      priority => case when "hasReceipt" then ${RECEIPT_PRIORITY} else ${EMAIL_PRIORITY} end)`;

/** Adds `newNotices` to their users' inboxes, and queues the push and e-mail that they allow. */
export function createNotices({ tx, now }: NoticeScope, newNotices: NewNotice[]): void {
  if (newNotices.length === 0) return;
  const drafts = newNotices.map((notice) => ({
    ...notice,
    id: randomUUID(),
    preferenceKey: getPreferenceKey(notice.payload),
    hasReceipt: getReceiptPaymentId(notice.payload) !== undefined,
  }));
  queueStatement(tx, () =>
    tx.$client.query({
      name: 'create_notices',
      text: CREATE_NOTICES_SQL,
      values: [JSON.stringify(drafts), now],
    }),
  );
}

export async function notifyStaff(scope: NoticeScope, payload: NoticePayload): Promise<void> {
  const staff = await scope.tx
    .select({ userId: users.id })
    .from(users)
    .where(and(eq(users.role, 'staff'), isNull(users.deletedAt)));
  createNotices(
    scope,
    staff.map(({ userId }) => ({ userId, payload })),
  );
}
