import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Zone } from '@/contract/zones';
import { AppText, Badge } from '@/src/components/common';
import { ModeBadge } from '@/src/features/parking';
import { useFormat } from '@/src/hooks/useFormat';

export function ZoneSummary({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { formatCents, formatNumber } = useFormat();
  const color = zone.retiredAt ? 'secondary' : 'foreground';
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        {zone.retiredAt ? (
          <Badge icon="archive-outline" label={t('staffZones.retired')} />
        ) : (
          <ModeBadge mode={zone.mode} />
        )}
        <AppText variant="title" color={color} className="pt-1">
          {zone.name}
        </AppText>
        <AppText color="secondary">
          {t('parking.rates', {
            hourly: formatCents(zone.hourlyRateCents),
            daily: formatCents(zone.dailyCapCents),
          })}
        </AppText>
      </View>
      <View className="items-end">
        <AppText variant="figure" color={color}>
          {formatNumber(zone.totalSpaces)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('staffZones.spaces', { count: zone.totalSpaces })}
        </AppText>
      </View>
    </View>
  );
}
