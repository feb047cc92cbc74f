import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toPortTime } from '@/contract/rules/portTime';
import type { Weather } from '@/contract/weather';
import { AppText, DetailRow, Icon, UpdateTime } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import { useSettings } from '@/src/hooks/useSettings';
import { PanelState, type PanelQuery } from './PanelState';
import { findCondition, getConditionIcon } from './weatherConditions';

function WeatherReport({ weather }: { weather: Weather }) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { timeZone } = usePort();
  const { formatTemperature, formatSpeed, formatDistance } = useFormat();
  if (!weather.observedAt) return <AppText color="secondary">{t('weather.empty')}</AppText>;

  const condition = findCondition(weather.condition);
  const icon = getConditionIcon(condition, toPortTime(new Date(weather.observedAt), timeZone));
  // In English the feed's own words are more exact than the category.
  const description =
    condition && language !== 'en' ? t(`weather.condition.${condition.key}`) : weather.condition;

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Icon name={icon} size={36} color="primary" />
        <View className="grow basis-24">
          <AppText variant={weather.tempC === null ? 'row' : 'figure'}>
            {formatTemperature(weather.tempC)}
          </AppText>
          {description ? (
            <AppText variant="label" color="label">
              {description}
            </AppText>
          ) : null}
        </View>
        <View className="shrink gap-1">
          <DetailRow label={t('weather.wind')} value={formatSpeed(weather.windKph)} />
          <DetailRow label={t('weather.visibility')} value={formatDistance(weather.visibilityKm)} />
        </View>
      </View>
      <UpdateTime observedAt={weather.observedAt} />
    </>
  );
}

export function WeatherCard({ query }: { query: PanelQuery<Weather> }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 border-b border-border px-4 py-3">
      {query.currentData && <WeatherReport weather={query.currentData} />}
      <PanelState query={query} errorTitle={t('weather.title')} />
    </View>
  );
}
