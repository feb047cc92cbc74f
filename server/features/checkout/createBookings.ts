import { randomUUID } from 'node:crypto';
import { isEqual } from 'date-fns/isEqual';
import type { CheckoutInput, CheckoutResult } from '@/contract/checkout';
import type { EquipmentSize } from '@/contract/primitives';
import type { TimeWindow } from '@/contract/rules/portTime';
import { calculateStayPrice } from '@/contract/rules/price';
import { toSearchText } from '@/contract/rules/searchText';
import { getCancelDeadline } from '@/contract/rules/stay';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import { assertPlatesFree } from '../bookings/plates';
import { START_REMINDER_LEAD_MS } from '../bookings/reminders';
import { createZoneFullError } from '../capacity/ledger';
import type { CapacityScope } from '../capacity/scope';
import { lockOwnEntry, setEntryStatus } from '../waitlist/entryStatus';
import type { WaitlistRow } from '../waitlist/tables';
import { findZoneMismatch } from '../zones/eligibility';
import { getZone, lockOpenZone } from '../zones/queries';
import { getZoneRates, listOccurrences } from '../zones/quoting';
import { buildZoneResults } from '../zones/search';
import type { ZoneRow } from '../zones/tables';
import {
  hashRequest,
  runAttempt,
  type Attempt,
  type Payer,
  type PreparedPayment,
} from './attempts';
import { isZoneFullError } from './fullZone';
import { holdBookings, type BookingDraft } from './holds';

interface Truck {
  plate: string;
  equipment: EquipmentSize;
  driverName: string | null;
  reference: string | null;
  seriesId: string | null;
}

function listTrucks({
  plate = '',
  trucks,
  equipment,
  reference,
  recurrence,
}: CheckoutInput): Truck[] {
  return (trucks ?? [{ plate, driverName: '' }]).map((truck) => ({
    plate: truck.plate,
    equipment: truck.equipment ?? equipment,
    driverName: truck.driverName || null,
    reference: truck.reference || reference || null,
    seriesId: recurrence ? randomUUID() : null,
  }));
}

async function lockClaimableOffer(
  { tx, now }: CapacityScope,
  userId: string,
  input: CheckoutInput,
): Promise<WaitlistRow | undefined> {
  if (!input.waitlistEntryId) return undefined;
  const entry = await lockOwnEntry(tx, userId, input.waitlistEntryId);
  if (entry.status !== 'offered' || entry.expiresAt <= now) {
    throw new ApiError('offer_unavailable', 'The waitlist entry has no open offer');
  }
  const isOfferedStay =
    entry.offeredZoneId === input.zoneId &&
    isEqual(entry.start, input.start) &&
    isEqual(entry.end, input.end);
  if (!isOfferedStay || input.recurrence || (input.trucks?.length ?? 1) > 1) {
    throw createValidationError({ waitlistEntryId: 'invalid' });
  }
  return entry;
}

// Normalization can expand a character many times over, and an index entry holds about 2,700 bytes.
const MAX_SEARCH_PART_LENGTH = 300;

function buildSearchText({ driverName, reference }: Truck): string {
  return [driverName, reference]
    .map((text) => toSearchText(text ?? '').slice(0, MAX_SEARCH_PART_LENGTH))
    .join(' ');
}

function buildDraft(
  { settings, clock }: ServerContext,
  zone: ZoneRow,
  input: CheckoutInput,
  truck: Truck,
  stay: TimeWindow,
): BookingDraft {
  const rates = getZoneRates(settings, zone);
  const { subtotalCents, taxCents, totalCents } = calculateStayPrice(stay, rates);
  return {
    ...truck,
    ...stay,
    ...rates,
    subtotalCents,
    taxCents,
    totalCents,
    zoneId: zone.id,
    power: input.power,
    recurrence: input.recurrence,
    waitlistEntryId: input.waitlistEntryId,
    cancelDeadline: getCancelDeadline(stay.start, zone.cancelWindowHours),
    searchText: buildSearchText(truck),
    needsStartReminder: stay.start.getTime() - clock.now().getTime() > START_REMINDER_LEAD_MS,
  };
}

/** Validates `input`, stores its bookings as held and records their payment. */
export async function holdCheckout(
  context: ServerContext,
  scope: CapacityScope,
  attempt: Attempt,
  input: CheckoutInput,
): Promise<PreparedPayment> {
  const { tx, now } = scope;
  const zone = await lockOpenZone(tx, input.zoneId);
  const offer = await lockClaimableOffer(scope, attempt.userId, input);
  // An offer stays claimable for its whole 15 minutes, even past the hour in which the stay starts.
  const validationTime = offer && input.start < now ? input.start : now;
  const occurrences = listOccurrences(context.settings, input, validationTime);
  const trucks = listTrucks(input);
  for (const { equipment } of trucks) {
    const fieldErrors = findZoneMismatch(
      zone,
      { equipment, power: input.power, start: getFirstRow(occurrences).start },
      now,
    );
    if (fieldErrors) throw createValidationError(fieldErrors);
  }
  await assertPlatesFree(
    tx,
    attempt.userId,
    trucks.map(({ plate }) => plate),
    occurrences,
  );

  const prepared = await holdBookings(context, scope, attempt, {
    purpose: 'booking',
    isRequest: zone.mode === 'approval',
    drafts: occurrences.flatMap((stay) =>
      trucks.map((truck) => buildDraft(context, zone, input, truck, stay)),
    ),
  });
  if (offer) await setEntryStatus(scope, [offer], 'claimed', prepared.payment.bookingId);
  return prepared;
}

async function listFullDates(context: ServerContext, input: CheckoutInput): Promise<string[]> {
  const zone = await getZone(context.db, input.zoneId);
  const occurrences = listOccurrences(context.settings, input, input.start);
  return getFirstRow(
    await buildZoneResults(context, [zone], occurrences, input.trucks?.length ?? 1),
  ).fullDates;
}

export function buildCheckoutAttempt(payer: Payer, input: CheckoutInput): Attempt {
  const { payment: paymentInput, quotedTotalCents, ...request } = input;
  return { ...payer, paymentInput, quotedTotalCents, requestHash: hashRequest(request) };
}

/** Books or requests every stay of `input` with one payment, or none of them. */
export async function createBookings(
  context: ServerContext,
  payer: Payer,
  input: CheckoutInput,
): Promise<CheckoutResult> {
  const attempt = buildCheckoutAttempt(payer, input);
  try {
    return await runAttempt(context, attempt, (scope) =>
      holdCheckout(context, scope, attempt, input),
    );
  } catch (error) {
    throw isZoneFullError(error) ? createZoneFullError(await listFullDates(context, input)) : error;
  }
}
