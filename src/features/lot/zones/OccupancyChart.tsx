import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Occupancy } from '@/contract/zones';
import { AppText } from '@/src/components/common';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/src/constants/typography';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/providers/ThemeProvider';

const DAYS_PER_ROW = 7;
const BAR = { width: 22, height: 72, radius: 4 };
/** Keeps one truck visible in a large zone. */
const MIN_FILL_HEIGHT = 3;
const LABEL_PROPS = {
  variant: 'small',
  maxFontSizeMultiplier: SINGLE_LINE_MAX_FONT_SCALE,
} as const;

type DayColumnProps = Occupancy['items'][number] & Pick<Occupancy, 'totalSpaces'>;

function DayColumn({ date, peakUse, totalSpaces }: DayColumnProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const isFull = peakUse >= totalSpaces;
  const scaledHeight = BAR.height * Math.min(1, peakUse / totalSpaces);
  const fillHeight = peakUse === 0 ? 0 : Math.max(MIN_FILL_HEIGHT, scaledHeight);

  return (
    <View
      accessible
      role="img"
      aria-label={t('staffZones.occupancy.day', { date: formatDate(date), peakUse, totalSpaces })}
      className="items-center gap-1"
      // Rounded down, so that the last column of a row never wraps.
      style={{ width: `${Math.floor(100 / DAYS_PER_ROW)}%` }}
    >
      <AppText {...LABEL_PROPS} color={isFull ? 'danger' : 'foreground'}>
        {isFull ? t('parking.availability.full') : peakUse}
      </AppText>
      <Svg width={BAR.width} height={BAR.height}>
        <Rect width={BAR.width} height={BAR.height} rx={BAR.radius} fill={colors.border} />
        <Rect
          y={BAR.height - fillHeight}
          width={BAR.width}
          height={fillHeight}
          rx={BAR.radius}
          fill={isFull ? colors.danger : colors.primary}
        />
      </Svg>
      <AppText {...LABEL_PROPS} variant="caption" color="secondary" className="text-center">
        {`${formatDate(date, 'weekday')}\n${new Date(date).getUTCDate()}`}
      </AppText>
    </View>
  );
}

/** One week per row, so that the same weekdays line up. */
export function OccupancyChart({ items, totalSpaces }: Occupancy) {
  return (
    <View className="flex-row flex-wrap justify-between gap-y-7">
      {items.map((day) => (
        <DayColumn key={day.date} {...day} totalSpaces={totalSpaces} />
      ))}
    </View>
  );
}
