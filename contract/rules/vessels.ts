import type { Vessel, VesselQuery } from '../vessels';
import { toSearchText } from './searchText';

export function isBerthed({ phase }: Vessel): boolean {
  return phase === 'at_port' || phase === 'departing';
}

/** The ETD of a berthed vessel, otherwise its ETA. */
export function getNextMovement(vessel: Vessel): string | null {
  return isBerthed(vessel) ? vessel.etd : vessel.eta;
}

/** Keeps the vessels in `phase` whose name or voyage contains each word of `search`. */
export function filterVessels(
  vessels: readonly Vessel[],
  { phase, search = '' }: VesselQuery,
): Vessel[] {
  const words = search.split(/\s+/).map(toSearchText).filter(Boolean);
  const isOnlyPunctuation = words.length === 0 && search.trim() !== '';
  if (isOnlyPunctuation) return [];
  return vessels.filter((vessel) => {
    const text = `${toSearchText(vessel.name)} ${toSearchText(vessel.voyage)}`;
    return (!phase || vessel.phase === phase) && words.every((word) => text.includes(word));
  });
}
