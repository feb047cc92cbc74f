import { and, countDistinct, eq, gt, inArray, isNotNull, or, sum } from 'drizzle-orm';
import { listDeletionBlockers, type DeletionBlockers } from '@/contract/account';
import type { StorageContext } from '@/server/context';
import type { Queryable, Transaction } from '@/server/db/connection';
import { getFirstRow } from '@/server/db/rows';
import { ApiError } from '@/server/http/ApiError';
import { enqueueJobs } from '@/server/jobs/job';
import { bookings, isOnSiteAfterEnd } from '../bookings/tables';
import { runCapacityTransaction } from '../capacity/capacityTransaction';
import type { CapacityScope } from '../capacity/scope';
import { paymentMethods } from '../payment-methods/tables';
import { removeMethodJob } from '../payments/jobs';
import { payments, refunds } from '../payments/tables';
import { setEntryStatus } from '../waitlist/entryStatus';
import { isOpenEntry, waitlistEntries } from '../waitlist/tables';
import { erasePersonalDetails } from './erasure';
import { lockActiveUser } from './queries';
import { lockStaffMembers } from './staffMembers';
import { isStaffUser, users } from './tables';

const BLOCKER_REMEDIES: Record<keyof DeletionBlockers, string> = {
  liveBookingCount: 'cancel or finish its bookings',
  pendingRequestCount: 'withdraw its pending requests',
  owedCents: 'pay what it owes',
  unsettledPaymentCount: 'wait for its payments to settle',
  unsettledRefundCount: 'wait for its refunds to settle',
  isLastStaffMember: 'appoint another staff member',
};

export async function findDeletionBlockers(
  db: Queryable,
  userId: string,
): Promise<DeletionBlockers> {
  const isOwnBooking = eq(bookings.userId, userId);
  const requests = await db
    .select({ orderCount: countDistinct(bookings.orderNo) })
    .from(bookings)
    .where(and(isOwnBooking, eq(bookings.status, 'pending_approval')));
  const debts = await db
    .select({ totalCents: sum(bookings.owedCents) })
    .from(bookings)
    .where(and(isOwnBooking, gt(bookings.owedCents, 0)));
  const staff = await db.select({ id: users.id }).from(users).where(isStaffUser).limit(2);
  // Two counts, because each can use an index and their union cannot.
  const bookedCount = await db.$count(
    bookings,
    and(isOwnBooking, inArray(bookings.status, ['confirmed', 'active'])),
  );
  const overstayCount = await db.$count(bookings, and(isOwnBooking, isOnSiteAfterEnd));
  return {
    liveBookingCount: bookedCount + overstayCount,
    pendingRequestCount: getFirstRow(requests).orderCount,
    owedCents: Number(getFirstRow(debts).totalCents),
    unsettledPaymentCount: await db.$count(
      payments,
      and(
        eq(payments.userId, userId),
        isNotNull(payments.nextCheckAt),
        or(isNotNull(payments.operation), inArray(payments.status, ['pending', 'processing'])),
      ),
    ),
    unsettledRefundCount: await db.$count(
      refunds,
      and(eq(refunds.userId, userId), inArray(refunds.status, ['deferred', 'pending'])),
    ),
    isLastStaffMember: staff.length === 1 && staff[0]?.id === userId,
  };
}

async function leaveAllWaitlists(scope: CapacityScope, userId: string): Promise<void> {
  const openEntries = await scope.tx
    .select()
    .from(waitlistEntries)
    .where(and(eq(waitlistEntries.userId, userId), isOpenEntry))
    .for('update');
  await setEntryStatus(scope, openEntries, 'left');
}

async function removeSavedMethods(tx: Transaction, userId: string): Promise<void> {
  const removedMethods = await tx
    .delete(paymentMethods)
    .where(eq(paymentMethods.userId, userId))
    .returning({ userId: paymentMethods.userId, methodRef: paymentMethods.providerRef });
  await enqueueJobs(tx, removeMethodJob, removedMethods);
}

export function deleteAccount(context: StorageContext, userId: string): Promise<void> {
  return runCapacityTransaction(context, async (scope) => {
    const { tx, now } = scope;
    await lockActiveUser(tx, userId);
    await lockStaffMembers(tx);
    const blockers = await findDeletionBlockers(tx, userId);
    const remedies = listDeletionBlockers(blockers).map((name) => BLOCKER_REMEDIES[name]);
    if (remedies.length > 0) {
      throw new ApiError('account_in_use', `To delete the account, first ${remedies.join('; ')}`, {
        details: blockers,
      });
    }
    await leaveAllWaitlists(scope, userId);
    await removeSavedMethods(tx, userId);
    await erasePersonalDetails(tx, userId, now);
  });
}
