import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZoneMode, ZoneResult } from '@/contract/zones';
import { Badge } from '@/src/components/common';
import type { Coordinate } from '@/src/device/types';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import type { Availability } from './availability';
import { getDistanceKm, NEARBY_RADIUS_KM } from './distance';

const LOW_SPACE_COUNT = 3;

/** Results are ordered by price, so a zone far from the port says so. */
function DistanceBadge({ zone }: { zone: Coordinate }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distanceKm = getDistanceKm(usePort(), zone);
  if (distanceKm <= NEARBY_RADIUS_KM) return null;
  const label = t('parking.distance', { distance: formatDistance(distanceKm) });
  return <Badge tone="warning" icon="navigate-outline" label={label} />;
}

interface ZoneBadgesProps {
  zone: ZoneResult;
  availability: Availability;
}

export function ModeBadge({ mode }: { mode: ZoneMode }) {
  const { t } = useTranslation();
  const label = t(`parking.modes.${mode}`);
  if (mode === 'instant') return <Badge tone="info" icon="flash-outline" label={label} />;
  return <Badge icon="hourglass-outline" label={label} />;
}

function AvailabilityBadge({ zone, availability }: ZoneBadgesProps) {
  const { t } = useTranslation();
  switch (availability) {
    case 'free':
      return (
        <Badge
          tone={zone.freeSpaces <= LOW_SPACE_COUNT ? 'warning' : 'success'}
          icon="checkmark-circle-outline"
          label={t('parking.availability.free', { count: zone.freeSpaces })}
        />
      );
    case 'partlyFull':
      return (
        <Badge
          tone="warning"
          icon="calendar-outline"
          label={t('parking.availability.partlyFull', { count: zone.fullDates.length })}
        />
      );
    case 'full':
      return (
        <Badge tone="danger" icon="close-circle-outline" label={t('parking.availability.full')} />
      );
    case 'tooLate':
      return <Badge tone="warning" icon="time-outline" label={t('parking.availability.tooLate')} />;
  }
}

export function ZoneBadges({ zone, availability }: ZoneBadgesProps) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <AvailabilityBadge zone={zone} availability={availability} />
      <ModeBadge mode={zone.mode} />
      <DistanceBadge zone={zone} />
    </View>
  );
}
