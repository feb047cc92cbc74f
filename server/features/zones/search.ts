import type { EquipmentSize, PowerType } from '@/contract/primitives';
import { toPortDate, type TimeWindow } from '@/contract/rules/portTime';
import { calculateQuote } from '@/contract/rules/price';
import { getCancelDeadline } from '@/contract/rules/stay';
import type { StayQuery, ZoneQuote, ZoneResult } from '@/contract/zones';
import type { ServerContext } from '@/server/context';
import { getFirstRow } from '@/server/db/rows';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import { countFreeSpaces, loadZoneUsages } from '../capacity/usage';
import { findZoneMismatch } from './eligibility';
import { getZone, listZones, toZone } from './queries';
import { getZoneRates, listOccurrences } from './quoting';
import type { ZoneRow } from './tables';

function toStayRequest({ start, end, freq, until }: StayQuery) {
  if (freq && !until) throw createValidationError({ until: 'required' });
  if (until && !freq) throw createValidationError({ freq: 'required' });
  return { start, end, recurrence: freq && until ? { freq, until } : null };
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
    const stays = occurrences.map((stay) => ({
      start: stay.start,
      freeSpaces: countFreeSpaces(usage, stay),
    }));
    return {
      ...toZone(usage.zone),
      freeSpaces: Math.min(...stays.map(({ freeSpaces }) => freeSpaces)),
      fullDates: stays
        .filter(({ freeSpaces }) => freeSpaces < truckCount)
        .map(({ start }) => toPortDate(start, settings.PORT_TIME_ZONE)),
      quote: calculateQuote(occurrences, getZoneRates(settings, usage.zone), truckCount),
    };
  });
}

/** Lists matching zones: those with a free space first, then by price. */
export async function searchZones(
  context: ServerContext,
  query: StayQuery & { equipment?: EquipmentSize; power?: PowerType },
): Promise<ZoneResult[]> {
  const now = context.clock.now();
  const occurrences = listOccurrences(context.settings, toStayRequest(query), now);
  const needs = { equipment: query.equipment, power: query.power };
  const zones = (await listZones(context.db)).filter((zone) => !findZoneMismatch(zone, needs, now));
  const results = await buildZoneResults(context, zones, occurrences, 1);
  return results.sort(
    (a, b) =>
      Math.sign(b.freeSpaces) - Math.sign(a.freeSpaces) || a.quote.totalCents - b.quote.totalCents,
  );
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
