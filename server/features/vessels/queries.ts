import { and, eq, gt, isNull, max, or, sql } from 'drizzle-orm';
import { DAY_MS } from '@/contract/rules/portTime';
import { filterVessels, getNextMovement } from '@/contract/rules/vessels';
import {
  MAX_LISTED_VESSELS,
  type Vessel,
  type VesselList,
  type VesselQuery,
} from '@/contract/vessels';
import type { StorageContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { terminals } from '../terminals/tables';
import { getVesselPhase } from './phase';
import { vesselCalls } from './tables';

/** A call whose times and last delivery are all this old was dropped from its schedule. */
const ABANDONED_AFTER_MS = 3 * DAY_MS;

async function listCurrentVessels(db: Queryable, now: Date): Promise<Vessel[]> {
  const { eta, etd, ata, atd, observedAt } = vesselCalls;
  const cutoff = new Date(now.getTime() - ABANDONED_AFTER_MS);
  const rows = await db
    .select({ call: vesselCalls, terminalName: terminals.name })
    .from(vesselCalls)
    .innerJoin(terminals, eq(terminals.id, vesselCalls.terminalId))
    .where(
      and(
        or(gt(observedAt, cutoff), gt(sql`greatest(${eta}, ${etd}, ${ata})`, cutoff)),
        or(isNull(atd), gt(atd, now)),
      ),
    )
    .orderBy(vesselCalls.searchName, vesselCalls.id);
  return rows.flatMap(({ call, terminalName }) => {
    const phase = getVesselPhase(call, now);
    if (!phase) return [];
    return {
      id: call.id,
      name: call.name,
      voyage: call.voyage,
      terminalId: call.terminalId,
      terminalName,
      phase,
      eta: call.eta?.toISOString() ?? null,
      etd: call.etd?.toISOString() ?? null,
      ata: call.ata?.toISOString() ?? null,
      berth: call.berth,
    };
  });
}

function getSortKey(vessel: Vessel): number {
  const nextMovement = getNextMovement(vessel);
  return nextMovement ? Date.parse(nextMovement) : Number.MAX_SAFE_INTEGER;
}

export async function listVessels(
  { db, clock }: StorageContext,
  query: VesselQuery,
): Promise<VesselList> {
  const [vessels, [delivery]] = await Promise.all([
    listCurrentVessels(db, clock.now()),
    db.select({ observedAt: max(vesselCalls.observedAt) }).from(vesselCalls),
  ]);
  return {
    items: filterVessels(vessels, query)
      .sort((left, right) => getSortKey(left) - getSortKey(right))
      .slice(0, MAX_LISTED_VESSELS),
    updatedAt: delivery?.observedAt?.toISOString() ?? null,
  };
}
