import type { CheckoutResult, ExtensionInput, ExtensionQuote } from '@/contract/checkout';
import { calculateExtensionPrice } from '@/contract/rules/price';
import { validateStayLength } from '@/contract/rules/stay';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import { lockOpenExtensions } from '../bookings/extensionHolds';
import { assertPlatesFree } from '../bookings/plates';
import { getOwnBooking, lockOwnBooking } from '../bookings/queries';
import { isBooked } from '../bookings/statusRules';
import type { BookingRow } from '../bookings/tables';
import { roundUpToQuarterHour } from '../capacity/quarters';
import { countFreeSpaces, loadZoneUsages } from '../capacity/usage';
import { getZone, lockOpenZone } from '../zones/queries';
import { hashRequest, runAttempt, type Payer } from './attempts';
import { holdBookings, type BookingDraft } from './holds';

function assertExtendable(booking: BookingRow, newEnd: Date, now: Date): void {
  if (!isBooked(booking) || booking.end <= now || booking.owedCents > 0) {
    throw new ApiError(
      'invalid_booking_state',
      'Only a paid stay that has not ended can be extended',
    );
  }
  if (newEnd <= booking.end) throw createValidationError({ end: 'end_not_later' });
  const fieldErrors = validateStayLength({ start: booking.start, end: newEnd });
  if (fieldErrors) throw createValidationError(fieldErrors);
}

function buildExtensionDraft(parent: BookingRow, newEnd: Date): BookingDraft {
  return {
    ...calculateExtensionPrice(parent, newEnd),
    extendsBookingId: parent.id,
    zoneId: parent.zoneId,
    plate: parent.plate,
    equipment: parent.equipment,
    power: parent.power,
    start: parent.end,
    end: newEnd,
    hourlyRateCents: parent.hourlyRateCents,
    dailyCapCents: parent.dailyCapCents,
    taxRatePercent: parent.taxRatePercent,
    cancelDeadline: parent.end,
    driverName: parent.driverName,
    reference: parent.reference,
    searchText: parent.searchText,
  };
}

export async function getExtensionQuote(
  { db, clock }: ServerContext,
  userId: string,
  bookingId: string,
  newEnd: Date,
): Promise<ExtensionQuote> {
  const now = clock.now();
  const booking = await getOwnBooking(db, userId, bookingId);
  assertExtendable(booking, newEnd, now);
  const zone = await getZone(db, booking.zoneId);
  const window = { start: roundUpToQuarterHour(booking.end), end: newEnd };
  const usage = getFirstRow(await loadZoneUsages(db, [zone], [window], now));
  return {
    ...calculateExtensionPrice(booking, newEnd),
    hasSpace: countFreeSpaces(usage, window) > 0,
    mode: zone.mode,
  };
}

export function extendBooking(
  context: ServerContext,
  payer: Payer,
  bookingId: string,
  { end, payment, quotedTotalCents }: ExtensionInput,
): Promise<CheckoutResult> {
  const attempt = {
    ...payer,
    paymentInput: payment,
    quotedTotalCents,
    requestHash: hashRequest({ bookingId, end }),
  };
  return runAttempt(context, attempt, async (scope) => {
    const { tx, now } = scope;
    const parent = await lockOwnBooking(tx, payer.userId, bookingId);
    assertExtendable(parent, end, now);
    if ((await lockOpenExtensions(tx, [parent])).length > 0) {
      throw new ApiError('extension_pending', 'The booking already has an open extension');
    }
    const zone = await lockOpenZone(tx, parent.zoneId);
    const draft = buildExtensionDraft(parent, end);
    await assertPlatesFree(tx, payer.userId, [parent.plate], [draft]);
    return holdBookings(context, scope, attempt, {
      purpose: 'extension',
      isRequest: zone.mode === 'approval',
      orderNo: parent.orderNo,
      drafts: [draft],
    });
  });
}
