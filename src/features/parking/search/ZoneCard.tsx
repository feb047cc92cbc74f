import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Amenity, ZoneResult } from '@/contract/zones';
import { AppText, Card, Icon } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { AMENITY_ICONS } from '../amenityIcons';
import type { Availability } from '../availability';
import { ZoneBadges } from '../ZoneBadges';

const MAX_NAMED_AMENITIES = 3;

function AmenityPreview({ amenities }: { amenities: Amenity[] }) {
  const { t } = useTranslation();
  const otherCount = amenities.length - MAX_NAMED_AMENITIES;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pt-0.5">
      {amenities.slice(0, MAX_NAMED_AMENITIES).map((amenity) => (
        <View key={amenity} className="flex-row items-center gap-1">
          <Icon name={AMENITY_ICONS[amenity]} size={14} color="secondary" />
          <AppText variant="caption" color="secondary">
            {t(`parking.amenities.${amenity}`)}
          </AppText>
        </View>
      ))}
      {otherCount > 0 && (
        <AppText variant="captionStrong" color="secondary">
          +{otherCount}
        </AppText>
      )}
    </View>
  );
}

interface ZoneCardProps {
  zone: ZoneResult;
  availability: Availability;
  /** Omits the amenities, to leave room for the map. */
  isCompact?: boolean;
}

export function ZoneCard({ zone, availability, isCompact = false }: ZoneCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCents } = useFormat();
  return (
    <Card testID="zone-card" onPress={() => navigation.navigate('ZoneDetail', { zoneId: zone.id })}>
      <View className="flex-row flex-wrap items-start gap-x-3">
        <View className="min-w-40 flex-1 gap-0.5">
          <AppText variant="title" numberOfLines={isCompact ? 2 : undefined}>
            {zone.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('parking.rates', {
              hourly: formatCents(zone.hourlyRateCents),
              daily: formatCents(zone.dailyCapCents),
            })}
          </AppText>
        </View>
        <View className="ml-auto items-end">
          <AppText variant="heading" color={availability === 'free' ? 'foreground' : 'secondary'}>
            {formatCents(zone.quote.totalCents)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('parking.withTax')}
          </AppText>
        </View>
      </View>
      <ZoneBadges zone={zone} availability={availability} />
      {!isCompact && zone.amenities.length > 0 && <AmenityPreview amenities={zone.amenities} />}
    </Card>
  );
}
