import { and, eq, gt, lte } from 'drizzle-orm';
import { MINUTE_MS } from '@/contract/rules/portTime';
import type { StorageContext } from '@/server/context';
import { queueUpdate } from '@/server/db/preparedWrites';
import { runTransaction } from '@/server/db/transaction';
import { runInBatches, SWEEP_BATCH_SIZE } from '@/server/jobs/job';
import { notifyEachOwner } from './bookingNotices';
import { lockBookings } from './queries';
import { bookings } from './tables';

export const START_REMINDER_LEAD_MS = 60 * MINUTE_MS;
const END_REMINDER_LEAD_MS = 30 * MINUTE_MS;

const REMINDERS = [
  {
    kind: 'stay_starts_soon',
    status: 'confirmed',
    time: bookings.start,
    flag: 'needsStartReminder',
    leadMs: START_REMINDER_LEAD_MS,
  },
  {
    kind: 'stay_ends_soon',
    status: 'active',
    time: bookings.end,
    flag: 'needsEndReminder',
    leadMs: END_REMINDER_LEAD_MS,
  },
] as const;

function sendReminderBatch(
  { db, clock }: StorageContext,
  reminder: (typeof REMINDERS)[number],
): Promise<number> {
  return runTransaction(db, async (tx) => {
    const now = clock.now();
    // A reminder whose event passed during downtime is not sent.
    const isDue = and(
      eq(bookings.status, reminder.status),
      eq(bookings[reminder.flag], true),
      gt(reminder.time, now),
      lte(reminder.time, new Date(now.getTime() + reminder.leadMs)),
    );
    const stays = await lockBookings(tx, isDue).limit(SWEEP_BATCH_SIZE);
    for (const { id } of stays) queueUpdate(tx, bookings, id, { [reminder.flag]: false });
    notifyEachOwner({ tx, now }, reminder.kind, stays);
    return stays.length;
  });
}

export async function sendDueReminders(context: StorageContext): Promise<void> {
  for (const reminder of REMINDERS) await runInBatches(() => sendReminderBatch(context, reminder));
}
