import { HOUR_MS } from '@/contract/rules/portTime';
import type { VesselPhase } from '@/contract/vessels';
import type { VesselCallRow } from './tables';

const ARRIVING_WITHIN_MS = 24 * HOUR_MS;
const DEPARTING_WITHIN_MS = 12 * HOUR_MS;

type CallTimes = Pick<VesselCallRow, 'eta' | 'etd' | 'ata' | 'atd' | 'hasAtaField' | 'hasAtdField'>;

/** Returns null for a vessel that has departed. */
export function getVesselPhase(call: CallTimes, now: Date): VesselPhase | null {
  const isDueWithin = (instant: Date | null, durationMs: number) =>
    instant !== null && instant.getTime() <= now.getTime() + durationMs;
  const hasActualTimes = call.hasAtaField || call.hasAtdField;

  if (isDueWithin(hasActualTimes ? call.atd : call.etd, 0)) return null;

  // A schedule of estimates omits the ETA of a vessel that is already berthed.
  const isBerthed = hasActualTimes
    ? isDueWithin(call.ata, 0)
    : isDueWithin(call.eta, 0) || (call.eta === null && call.etd !== null);
  if (isBerthed) return isDueWithin(call.etd, DEPARTING_WITHIN_MS) ? 'departing' : 'at_port';
  return isDueWithin(call.eta, ARRIVING_WITHIN_MS) ? 'arriving' : 'en_route';
}
