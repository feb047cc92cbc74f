import type { BookingNoticePayload } from '@/contract/noticePayload';
import { getFirstRow, groupRows } from '@/server/db/rows';
import type { CapacityScope } from '../capacity/scope';
import { createNotices, notifyStaff, type NewNotice } from '../notices/createNotices';
import type { BookingRecord } from './queries';

type NoticeKind = BookingNoticePayload['kind'];
type NoticeExtras = Pick<
  BookingNoticePayload,
  'amountCents' | 'reason' | 'refusalKind' | 'receiptPaymentId'
>;

/** One notice for `group`, which is non-empty and belongs to one order. */
function buildBookingNotice(
  kind: NoticeKind,
  group: BookingRecord[],
  extras: NoticeExtras = {},
): NewNotice {
  const first = getFirstRow(group);
  return {
    userId: first.userId,
    payload: {
      kind,
      bookingId: first.id,
      bookingCount: group.length,
      orderNo: first.orderNo,
      zoneName: first.zoneName,
      plate: first.plate,
      start: first.start.toISOString(),
      end: first.end.toISOString(),
      spaceNo: first.spaceNo?.toString(),
      ...extras,
    },
  };
}

/** Does nothing when `group` is empty. */
export function notifyOwner(
  scope: CapacityScope,
  kind: NoticeKind,
  group: BookingRecord[],
  extras?: NoticeExtras,
): void {
  if (group.length > 0) createNotices(scope, [buildBookingNotice(kind, group, extras)]);
}

/** Does nothing when `group` is empty. */
export async function notifyStaffOf(
  scope: CapacityScope,
  kind: NoticeKind,
  group: BookingRecord[],
  extras?: NoticeExtras,
): Promise<void> {
  if (group.length > 0) await notifyStaff(scope, buildBookingNotice(kind, group, extras).payload);
}

/** Sends one notice for each set of `stays` that share an order and a period, such as a fleet. */
export function notifyEachOwner(
  scope: Pick<CapacityScope, 'tx' | 'now'>,
  kind: NoticeKind,
  stays: BookingRecord[],
): void {
  const groups = groupRows(stays, ({ orderNo, start, end }) =>
    JSON.stringify([orderNo, start, end]),
  );
  createNotices(
    scope,
    [...groups.values()].map((group) => buildBookingNotice(kind, group)),
  );
}
