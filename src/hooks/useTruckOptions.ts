import { useTranslation } from 'react-i18next';
import { EQUIPMENT_SIZES, POWER_TYPES } from '@/contract/primitives';

/** Translated options for an equipment or power select. */
export function useTruckOptions() {
  const { t } = useTranslation();
  return {
    equipmentOptions: EQUIPMENT_SIZES.map((value) => ({
      value,
      label: t(`truck.equipment.${value}`),
    })),
    powerOptions: POWER_TYPES.map((value) => ({ value, label: t(`truck.power.${value}`) })),
  };
}
