import type { z } from 'zod';
import type { fleetTruckSchema } from '@/contract/checkout';
import type { RosterTruck } from '@/contract/fleet';
import { MAX_FLEET_TRUCKS } from '@/contract/zones';

/** An item of a checkout's `trucks`. */
export type FleetTruck = z.input<typeof fleetTruckSchema>;

export function includesPlate(trucks: { plate: string }[], plate: string): boolean {
  return trucks.some((truck) => truck.plate === plate);
}

/** Appends those of `trucks` that are not yet in `selection`, up to the checkout's limit. */
export function selectTrucks(selection: FleetTruck[], trucks: RosterTruck[]): FleetTruck[] {
  const additions = trucks
    .filter(({ plate }) => !includesPlate(selection, plate))
    .map(({ plate, equipment, driverName }) => ({
      plate,
      equipment,
      driverName: driverName ?? '',
      reference: '',
    }));
  return [...selection, ...additions].slice(0, MAX_FLEET_TRUCKS);
}

export function deselectTrucks(selection: FleetTruck[], trucks: { plate: string }[]): FleetTruck[] {
  return selection.filter(({ plate }) => !includesPlate(trucks, plate));
}
