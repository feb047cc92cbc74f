import type { TFunction } from 'i18next';
import type { RosterTruck } from '@/contract/fleet';

export function describeTruck(t: TFunction, { driverName, equipment }: RosterTruck): string {
  return `${driverName ?? t('fleet.trucks.noDriver')} · ${t(`truck.equipment.${equipment}`)}`;
}
