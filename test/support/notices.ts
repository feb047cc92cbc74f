import { runTransaction } from '@/server/db/transaction';
import { createNotices } from '@/server/features/notices/createNotices';
import { bookStay, parsePortTime, postWaitlistEntry, STAY } from './parking';

export const BOOKING_PAYLOAD = {
  kind: 'booking_cancelled',
  bookingId: '00000000-0000-4000-8000-000000000001',
  bookingCount: 1,
  orderNo: 'DS-TEST01',
  zoneName: 'Pier Lot',
  plate: '8ABC123',
  ...STAY,
};

export const WAITLIST_PAYLOAD = {
  kind: 'waitlist_offer',
  waitlistEntryId: '00000000-0000-4000-8000-000000000002',
  ...STAY,
  offer: {
    zoneId: '00000000-0000-4000-8000-000000000003',
    zoneName: 'Pier Lot',
    expiresAt: parsePortTime('2027-05-31 12:15'),
  },
};

/** Creates `count` notices for the plates `TRUCK0`, `TRUCK1` and so on. */
export function addNotices({ context }, client, count = 1) {
  const newNotices = Array.from({ length: count }, (_, index) => ({
    userId: client.user.id,
    payload: { ...BOOKING_PAYLOAD, plate: `TRUCK${index}` },
  }));
  return runTransaction(context.db, async (tx) =>
    createNotices({ tx, now: context.clock.now() }, newNotices),
  );
}

export function registerPushToken(client, token) {
  return client.put('/me/push-device', { platform: 'ios', token });
}

/** Gives `client` an offer for STAY in a new zone, and resolves with `{ zone, entry }`. */
export async function createOffer(server, client) {
  const zone = await server.createZone();
  const holder = await server.createUser();
  const { booking } = await bookStay(holder, zone);
  const { body: entry } = await postWaitlistEntry(client, zone);
  await holder.post(`/bookings/${booking.id}/cancel`, { scope: 'one' });
  return { zone, entry };
}

/** The outbox messages for an e-mail address or a device token, newest first. */
export async function listMessagesTo(server, recipient) {
  return (await server.outbox.listMessages()).filter(({ to }) => to === recipient);
}
