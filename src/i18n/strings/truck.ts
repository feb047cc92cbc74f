import type { EquipmentSize, PowerType } from '@/contract/primitives';
import { defineStrings, type Translation } from '../defineStrings';

export const truck = defineStrings({
  plateLabel: { en: 'Truck plate', es: 'Placa del camión' },
  equipmentLabel: { en: 'Equipment', es: 'Equipo' },
  powerLabel: { en: 'Power', es: 'Electricidad' },
  equipment: {
    bobtail: { en: 'Bobtail', es: 'Solo tractor' },
    chassis20: { en: '20 ft chassis', es: 'Chasis 20 pies' },
    chassis40: { en: '40 ft chassis', es: 'Chasis 40 pies' },
    chassis45: { en: '45 ft chassis', es: 'Chasis 45 pies' },
    reefer53: { en: '53 ft reefer', es: 'Refrigerado 53 pies' },
  } satisfies Record<EquipmentSize, Translation>,
  power: {
    none: { en: 'No power', es: 'Sin toma' },
    '120V': { en: '120 V', es: '120 V' },
    '240V': { en: '240 V', es: '240 V' },
    reefer480V: { en: '480 V reefer', es: '480 V refrigerado' },
  } satisfies Record<PowerType, Translation>,
});
