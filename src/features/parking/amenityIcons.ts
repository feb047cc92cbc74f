import type { Amenity } from '@/contract/zones';
import type { IconName } from '@/src/components/common';

export const AMENITY_ICONS: Record<Amenity, IconName> = {
  restrooms: 'man-outline',
  showers: 'water-outline',
  security: 'shield-checkmark-outline',
  lighting: 'bulb-outline',
  fenced: 'lock-closed-outline',
  wifi: 'wifi-outline',
  food: 'restaurant-outline',
  scale: 'scale-outline',
};
