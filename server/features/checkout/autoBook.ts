import { and, eq } from 'drizzle-orm';
import { calculateStayPrice } from '@/contract/rules/price';
import type { AutoBook } from '@/contract/waitlist';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { ApiError } from '@/server/http/ApiError';
import { createNotices } from '../notices/createNotices';
import { buildEntryNotice } from '../waitlist/entryNotices';
import { waitlistEntries, type WaitlistRow } from '../waitlist/tables';
import { getZone } from '../zones/queries';
import { getZoneRates } from '../zones/quoting';
import type { ZoneRow } from '../zones/tables';
import { createBookings } from './createBookings';

async function claimOffer(
  context: ServerContext,
  entry: WaitlistRow,
  zone: ZoneRow,
  { plate, methodId, maxTotalCents }: AutoBook,
): Promise<void> {
  const { totalCents } = calculateStayPrice(entry, getZoneRates(context.settings, zone));
  if (totalCents > maxTotalCents) return;
  const { id, userId, start, end, equipment, power } = entry;
  try {
    await createBookings(
      context,
      { userId, idempotencyKey: `waitlist-${id}`, consent: null },
      {
        zoneId: zone.id,
        start,
        end,
        plate,
        equipment,
        power,
        waitlistEntryId: id,
        quotedTotalCents: totalCents,
        payment: { methodId },
      },
    );
  } catch (error) {
    // A refusal leaves the entry offered, and the caller reports that.
    if (!(error instanceof ApiError)) throw error;
  }
}

/** "Book it for me". When the claim fails or costs too much, the ordinary offer stands. */
export async function autoBookOffer(
  context: ServerContext,
  { entryId }: { entryId: string },
): Promise<void> {
  const { db, clock } = context;
  const isOffered = and(eq(waitlistEntries.id, entryId), eq(waitlistEntries.status, 'offered'));
  const [entry] = await db.select().from(waitlistEntries).where(isOffered);
  if (!entry?.autoBook || !entry.offeredZoneId) return;
  const zone = await getZone(db, entry.offeredZoneId);
  await claimOffer(context, entry, zone, entry.autoBook);

  await runTransaction(db, async (tx) => {
    const unclaimed = await tx
      .update(waitlistEntries)
      .set({ autoBook: null })
      .where(isOffered)
      .returning();
    createNotices(
      { tx, now: clock.now() },
      unclaimed.map((row) => buildEntryNotice('auto_book_failed', row, zone)),
    );
  });
}
