import type { EquipmentSize, PowerType } from '@/contract/primitives';
import { toPortDate, type TimeWindow } from '@/contract/rules/portTime';
import { calculateQuote } from '@/contract/rules/price';
import { getCancelDeadline } from '@/contract/rules/stay';
import type { StayQuery, ZoneQuote, ZoneResult } from '@/contract/zones';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import type { ServerSettings } from '@/server/settings';
import { countFreeSpaces, loadZoneUsages } from '../capacity/usage';
import { listZones } from './catalog';
import { findZoneMismatch } from './eligibility';
import { getZone, toZone } from './queries';
import { getZoneRates, listOccurrences } from './quoting';
import type { ZoneRow } from './tables';

type SearchQuery = StayQuery & { equipment?: EquipmentSize; power?: PowerType };

function toStayRequest({ start, end, freq, until }: StayQuery) {
  if (freq && !until) throw createValidationError({ until: 'required' });
  if (until && !freq) throw createValidationError({ freq: 'required' });
  return { start, end, recurrence: freq && until ? { freq, until } : null };
}

/** `freeCounts` holds the free spaces during each of `occurrences`. */
export function toZoneResult(
  settings: ServerSettings,
  zone: ZoneRow,
  occurrences: TimeWindow[],
  freeCounts: number[],
  truckCount: number,
): ZoneResult {
  return {
    ...toZone(zone),
    freeSpaces: Math.min(...freeCounts),
    fullDates: occurrences
      .filter((_stay, index) => (freeCounts[index] ?? 0) < truckCount)
      .map(({ start }) => toPortDate(start, settings.PORT_TIME_ZONE)),
    quote: calculateQuote(occurrences, getZoneRates(settings, zone), truckCount),
  };
}

/** Adds availability and price to each of `zones`. */
export async function buildZoneResults(
  { db, clock, settings }: ServerContext,
  zones: ZoneRow[],
  occurrences: TimeWindow[],
  truckCount: number,
): Promise<ZoneResult[]> {
  const usages = await loadZoneUsages(db, zones, occurrences, clock.now());
  return usages.map((usage) => {
    const freeCounts = occurrences.map((stay) => countFreeSpaces(usage, stay));
    return toZoneResult(settings, usage.zone, occurrences, freeCounts, truckCount);
  });
}

export async function findMatchingZones(
  { db, clock }: ServerContext,
  { equipment, power }: SearchQuery,
): Promise<ZoneRow[]> {
  const now = clock.now();
  return (await listZones(db)).filter((zone) => !findZoneMismatch(zone, { equipment, power }, now));
}

/** Zones with a free space come first, then the cheaper ones. */
export function compareZoneResults(a: ZoneResult, b: ZoneResult): number {
  return (
    Math.sign(b.freeSpaces) - Math.sign(a.freeSpaces) || a.quote.totalCents - b.quote.totalCents
  );
}

export async function searchZones(
  context: ServerContext,
  query: SearchQuery,
): Promise<ZoneResult[]> {
  const occurrences = listOccurrences(context.settings, toStayRequest(query), context.clock.now());
  const results = await buildZoneResults(
    context,
    await findMatchingZones(context, query),
    occurrences,
    1,
  );
  return results.sort(compareZoneResults);
}

export async function getZoneQuote(
  context: ServerContext,
  zoneId: string,
  query: StayQuery & { truckCount: number; skipDates?: string[] },
): Promise<ZoneQuote> {
  const zone = await getZone(context.db, zoneId);
  if (zone.retiredAt) throw new ApiError('not_found', 'Zone is retired');
  // A waitlist offer can be claimed after the hour of its start has passed, so a quote allows a
  // past start. Checkout enforces that rule.
  const now = context.clock.now();
  const validationTime = query.start < now ? query.start : now;
  const stayRequest = { ...toStayRequest(query), skipDates: query.skipDates };
  const occurrences = listOccurrences(context.settings, stayRequest, validationTime);
  return {
    ...getFirstRow(await buildZoneResults(context, [zone], occurrences, query.truckCount)),
    occurrences: occurrences.map(({ start, end }) => ({
      start: start.toISOString(),
      end: end.toISOString(),
      cancelDeadline: getCancelDeadline(start, zone.cancelWindowHours).toISOString(),
    })),
  };
}
