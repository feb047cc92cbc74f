import type { FieldErrors } from '@/contract/errors';
import type { EquipmentSize, PowerType } from '@/contract/primitives';
import type { ZoneRow } from './tables';

/** An omitted property matches every zone. */
export interface StayNeeds {
  equipment?: EquipmentSize;
  power?: PowerType;
  start?: Date;
}

/** Returns why `zone` cannot take the stay, whatever its free spaces; otherwise undefined. */
export function findZoneMismatch(
  zone: ZoneRow,
  needs: StayNeeds,
  now: Date,
): FieldErrors | undefined {
  if (zone.retiredAt) return { zoneId: 'invalid' };
  if (needs.equipment && !zone.sizes.includes(needs.equipment)) {
    return { equipment: 'equipment_not_supported' };
  }
  if (needs.power && !zone.power.includes(needs.power)) return { power: 'power_not_supported' };
  // A request expires at its start, so this one could never be approved.
  if (zone.mode === 'approval' && needs.start && needs.start <= now)
    return { start: 'start_in_past' };
  return undefined;
}
