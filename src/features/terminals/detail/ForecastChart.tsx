import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import type { Forecast, ForecastHour } from '@/contract/terminals';
import { AppText, Divider, Icon } from '@/src/components/common';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/src/constants/typography';
import { useFormat } from '@/src/hooks/useFormat';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useUpcomingTime } from '../useUpcomingTime';

const TIME_COLUMN_WIDTH = 62;
const VALUE_COLUMN_WIDTH = 32;

export function useForecastText() {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const formatUpcomingTime = useUpcomingTime();
  const now = useServerNow(MINUTE_MS);
  return {
    formatStart: ({ start }: ForecastHour, formatTime = formatUpcomingTime) =>
      new Date(start) <= now ? t('terminals.forecast.now') : formatTime(start),
    formatSummary: ({ typicalMin, slowMin }: ForecastHour) =>
      typicalMin === null
        ? t('common.noData')
        : t('terminals.forecast.summary', {
            typical: formatMinutes(typicalMin),
            slow: formatMinutes(slowMin),
          }),
  };
}

interface HourRowProps {
  hour: ForecastHour;
  time: string;
  accessibilityLabel: string;
  maxMinutes: number;
  isBest: boolean;
}

function HourRow({ hour, time, accessibilityLabel, maxMinutes, isBest }: HourRowProps) {
  const { t } = useTranslation();
  // Fixed columns give every bar the same origin and scale.
  const fontScale = Math.min(useWindowDimensions().fontScale, SINGLE_LINE_MAX_FONT_SCALE);
  const textProps = { maxFontSizeMultiplier: SINGLE_LINE_MAX_FONT_SCALE };
  const valueStyle = { minWidth: VALUE_COLUMN_WIDTH * fontScale };
  const barClassName = `absolute h-full rounded-full ${isBest ? 'bg-success' : 'bg-primary'}`;
  const getBarStyle = (minutes: number) => ({ width: `${(100 * minutes) / maxMinutes}%` }) as const;

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="min-h-8 flex-row items-center gap-1"
    >
      <View
        className="flex-row items-center gap-0.5"
        style={{ width: TIME_COLUMN_WIDTH * fontScale }}
      >
        <AppText {...textProps} variant="label" color={isBest ? 'success' : 'label'}>
          {time}
        </AppText>
        {isBest && <Icon name="star" size={13} color="success" />}
      </View>
      {hour.typicalMin === null || hour.slowMin === null ? (
        <AppText {...textProps} variant="caption" color="secondary">
          {t('common.noData')}
        </AppText>
      ) : (
        <>
          <View className="h-3 flex-1">
            <View className={`${barClassName} opacity-25`} style={getBarStyle(hour.slowMin)} />
            <View className={barClassName} style={getBarStyle(hour.typicalMin)} />
          </View>
          <View className="items-end" style={valueStyle}>
            <AppText {...textProps} variant="label" color={isBest ? 'success' : 'foreground'}>
              {hour.typicalMin}
            </AppText>
          </View>
          <View className="items-end" style={valueStyle}>
            <AppText {...textProps} variant="caption" color="secondary">
              {hour.slowMin}
            </AppText>
          </View>
        </>
      )}
    </View>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 pb-1">
      <AppText variant="caption" color="secondary" className="grow">
        {t('terminals.forecast.unit')}
      </AppText>
      {(['typical', 'slowDay'] as const).map((series) => (
        <View key={series} className="flex-row items-center gap-1.5">
          <View
            className={`h-2.5 w-2.5 rounded-full bg-primary ${series === 'slowDay' ? 'opacity-25' : ''}`}
          />
          <AppText variant="caption" color="secondary">
            {t(`terminals.forecast.${series}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ForecastChart({ hours, bestStart }: Forecast) {
  const { formatInstant } = useFormat();
  const { formatStart, formatSummary } = useForecastText();
  const now = useServerNow(MINUTE_MS);
  const maxMinutes = Math.max(1, ...hours.map(({ slowMin }) => slowMin ?? 0));

  return (
    <View>
      <Legend />
      {hours.map((hour, index) => {
        const previousStart = hours[index - 1]?.start;
        const date = formatInstant(hour.start, 'date');
        const isNewDate = date !== formatInstant(previousStart ?? now, 'date');
        const skipsHours =
          Date.parse(hour.start) - Date.parse(previousStart ?? hour.start) > HOUR_MS;
        return (
          <Fragment key={hour.start}>
            {isNewDate && (
              <AppText variant="small" color="secondary" className="pt-2">
                {date}
              </AppText>
            )}
            {skipsHours && !isNewDate && <Divider />}
            <HourRow
              hour={hour}
              time={formatStart(hour, (start) => formatInstant(start, 'time'))}
              accessibilityLabel={`${formatStart(hour)}. ${formatSummary(hour)}`}
              maxMinutes={maxMinutes}
              isBest={hour.start === bestStart}
            />
          </Fragment>
        );
      })}
    </View>
  );
}
