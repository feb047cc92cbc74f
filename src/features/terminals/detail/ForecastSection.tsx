import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPortHourStart, MINUTE_MS } from '@/contract/rules/portTime';
import type { Forecast } from '@/contract/terminals';
import { AppText, Banner, Button, Section } from '@/src/components/common';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import { ForecastChart, useForecastText } from './ForecastChart';

const COLLAPSED_HOUR_COUNT = 6;

export function ForecastSection({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation();
  const { formatStart, formatSummary } = useForecastText();
  const currentHourStart = getPortHourStart(useServerNow(MINUTE_MS), usePort().timeZone);
  const [isExpanded, setIsExpanded] = useState(false);
  // A cached forecast can hold hours that have passed.
  const hours = forecast.hours.filter(({ start }) => new Date(start) >= currentHourStart);
  if (hours.length === 0) return null;

  const bestHour = hours.find(({ start }) => start === forecast.bestStart);
  const collapsedHours = hours.filter(
    (hour, index) => index < COLLAPSED_HOUR_COUNT || hour === bestHour,
  );

  return (
    <Section title={t('terminals.forecast.title')}>
      {bestHour && (
        <Banner
          tone="success"
          icon="star"
          title={t('terminals.forecast.best', { time: formatStart(bestHour) })}
          message={formatSummary(bestHour)}
        />
      )}
      {hours.every(({ typicalMin }) => typicalMin === null) ? (
        <Banner tone="neutral" message={t('terminals.forecast.tooLittleHistory')} />
      ) : (
        <View className="gap-2">
          <ForecastChart
            hours={isExpanded ? hours : collapsedHours}
            bestStart={forecast.bestStart}
          />
          {collapsedHours.length < hours.length && (
            <Button
              variant="text"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={
                isExpanded
                  ? t('terminals.forecast.showFewer')
                  : t('terminals.forecast.showAll', { count: hours.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <AppText variant="caption" color="secondary">
            {t('terminals.forecast.method')}
          </AppText>
        </View>
      )}
    </Section>
  );
}
