import { toPortDate, type TimeWindow } from '@/contract/rules/portTime';
import type { Rates } from '@/contract/rules/price';
import { planStays, type Recurrence } from '@/contract/rules/series';
import { createValidationError } from '@/server/http/ApiError';
import type { ServerSettings } from '@/server/settings';
import type { ZoneRow } from './tables';

export interface StayRequest extends TimeWindow {
  recurrence?: Recurrence | null;
  skipDates?: string[];
}

/** Expands `request` into its stays, or throws a 400 when it is invalid at `now`. */
export function listOccurrences(
  settings: ServerSettings,
  request: StayRequest,
  now: Date,
): TimeWindow[] {
  const timeZone = settings.PORT_TIME_ZONE;
  const { occurrences, fieldErrors } = planStays(request, now, timeZone);
  if (fieldErrors) throw createValidationError(fieldErrors);
  const { skipDates } = request;
  if (!skipDates) return occurrences;
  const remaining = occurrences.filter(
    ({ start }) => !skipDates.includes(toPortDate(start, timeZone)),
  );
  if (remaining.length === 0) throw createValidationError({ skipDates: 'too_large' });
  return remaining;
}

export function getZoneRates(
  settings: ServerSettings,
  { hourlyRateCents, dailyCapCents }: ZoneRow,
): Rates {
  return { hourlyRateCents, dailyCapCents, taxRatePercent: settings.TAX_RATE_PERCENT };
}
