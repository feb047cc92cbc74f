import { expect } from 'vitest';
import { queryRows } from '@/test/support/lot';
import {
  floorQuarter,
  getPeak,
  getZoneOf,
  hasFreeNumber,
  HOUR,
  isBookable,
  isLive,
  listHolds,
  listUsedNumbers,
} from './lotState';

/** These hold after every operation. */
export function assertCapacityInvariants(state) {
  for (const zone of state.zones) {
    const peak = getPeak(listHolds(state, zone), { from: floorQuarter(state.now), to: Infinity });
    expect(peak, 'peak of promised spaces').toBeLessThanOrEqual(zone.total_spaces);
    const numbers = listUsedNumbers(state, zone);
    expect(numbers, 'space numbers in use').toEqual(
      [...new Set(numbers)].filter((spaceNo) => spaceNo <= zone.total_spaces),
    );
  }
  const overlookedEntries = state.entries.filter(
    (entry) => entry.status === 'waiting' && isBookable(state, entry),
  );
  expect(overlookedEntries, 'entries that wait for a free space').toEqual([]);
}

/** These hold once the sweeps have run. */
export function assertNothingOverdue(state) {
  const { now } = state;
  const overdueBookings = state.bookings
    .filter(isLive)
    .filter((booking) =>
      booking.status === 'active'
        ? booking.end <= now ||
          (!booking.space_no && hasFreeNumber(state, getZoneOf(state, booking)))
        : booking.start <= now,
    );
  expect(overdueBookings, 'overdue bookings').toEqual([]);
  expect(
    state.entries.filter((entry) => entry.expires_at <= now),
    'overdue entries',
  ).toEqual([]);
}

/** $5 an hour, a $30 daily cap and 10.25% tax. */
function calculatePriceCents({ start, end }) {
  const hours = Math.ceil((end - start) / HOUR);
  const subtotalCents = Math.min(hours * 500, Math.ceil(hours / 24) * 3000);
  return subtotalCents + Math.floor((subtotalCents * 1025 + 5000) / 10_000);
}

/** The processor's books equal ours, and each order has paid or owes the price of its stays. */
export async function assertMoneyInvariants(server) {
  const entries = await server.processor.listBookEntries();
  const payments = await queryRows(
    server,
    `select processor_payment_id as id, order_no as "orderNo", status, amount_cents as "amountCents",
       refunded_cents as "refundedCents", deferred_refund_cents as "deferredCents"
     from payments where processor_payment_id is not null`,
  );
  const formatBooks = (rows) =>
    rows
      .map((row) => [row.orderNo, row.id, row.status, row.amountCents, row.refundedCents].join(' '))
      .sort();
  expect(formatBooks(payments)).toEqual(formatBooks(entries));

  const balances = new Map();
  const addToBalance = (orderNo, cents) =>
    balances.set(orderNo, (balances.get(orderNo) ?? 0) + cents);
  for (const { orderNo, status, amountCents, refundedCents } of entries) {
    const isCollected = status === 'succeeded' || status === 'processing';
    addToBalance(orderNo, (isCollected ? amountCents : 0) - refundedCents);
  }
  for (const { orderNo, deferredCents } of payments) addToBalance(orderNo, -deferredCents);
  for (const booking of await queryRows(
    server,
    'select order_no, status, start, "end", owed_cents from bookings',
  )) {
    const isBillable = ['confirmed', 'active', 'completed'].includes(booking.status);
    addToBalance(
      booking.order_no,
      booking.owed_cents - (isBillable ? calculatePriceCents(booking) : 0),
    );
  }
  expect(
    [...balances].filter(([, cents]) => cents !== 0),
    'unbalanced orders',
  ).toEqual([]);
  expect(await server.findAuditProblems()).toEqual([]);
}
