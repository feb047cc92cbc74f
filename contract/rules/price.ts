import { differenceInHours } from 'date-fns/differenceInHours';
import type { Price, Quote, QuoteLine, StayPrice } from '../quotes';
import type { TimeWindow } from './portTime';

export interface Rates {
  hourlyRateCents: number;
  dailyCapCents: number;
  /** Up to four decimal places. */
  taxRatePercent: number;
}

const PARTS_PER_MILLION = 1_000_000;

/** Rounds half up. Integer arithmetic keeps exact halves from being lost to floating point. */
function calculateTaxCents(subtotalCents: number, taxRatePercent: number): number {
  const taxRatePpm = Math.round(taxRatePercent * (PARTS_PER_MILLION / 100));
  return Math.floor((subtotalCents * taxRatePpm + PARTS_PER_MILLION / 2) / PARTS_PER_MILLION);
}

export function calculateStayPrice({ start, end }: TimeWindow, rates: Rates): StayPrice {
  const hours = differenceInHours(end, start, { roundingMethod: 'ceil' });
  const days = Math.ceil(hours / 24);
  const hourlyCents = hours * rates.hourlyRateCents;
  const subtotalCents = Math.min(hourlyCents, days * rates.dailyCapCents);
  const taxCents = calculateTaxCents(subtotalCents, rates.taxRatePercent);
  return {
    hours,
    days,
    capApplied: subtotalCents < hourlyCents,
    subtotalCents,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}

/** Prices `occurrences` for `truckCount` trucks. Stays of equal length share one line. */
export function calculateQuote(occurrences: TimeWindow[], rates: Rates, truckCount = 1): Quote {
  const lines: QuoteLine[] = [];
  let subtotalCents = 0;
  let taxCents = 0;
  for (const occurrence of occurrences) {
    const price = calculateStayPrice(occurrence, rates);
    subtotalCents += price.subtotalCents * truckCount;
    taxCents += price.taxCents * truckCount;
    const line = lines.find(({ hours }) => hours === price.hours);
    if (line) line.stayCount += truckCount;
    else lines.push({ ...price, stayCount: truckCount });
  }
  return {
    hourlyRateCents: rates.hourlyRateCents,
    dailyCapCents: rates.dailyCapCents,
    taxRatePercent: rates.taxRatePercent,
    lines,
    subtotalCents,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}

/** The price of the whole stay up to `newEnd`, at the booking's own rates, less what it cost. */
export function calculateExtensionPrice(
  booking: Rates & Price & { start: Date },
  newEnd: Date,
): Price {
  const wholeStay = calculateStayPrice({ start: booking.start, end: newEnd }, booking);
  return {
    subtotalCents: wholeStay.subtotalCents - booking.subtotalCents,
    taxCents: wholeStay.taxCents - booking.taxCents,
    totalCents: wholeStay.totalCents - booking.totalCents,
  };
}
