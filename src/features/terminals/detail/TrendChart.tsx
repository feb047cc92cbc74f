import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Circle, G, Line, Path, Rect, Svg, Text, type TextProps } from 'react-native-svg';
import { CONTENT_MAX_WIDTH, GUTTER } from '@/src/constants/layout';
import { FONTS } from '@/src/constants/typography';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import { useTheme } from '@/src/providers/ThemeProvider';
import { listTimeTicks, listValueTicks, splitAtGaps, type TrendPoint } from './trendSeries';

const HEIGHT = 176;
const PLOT = { top: 8, bottom: HEIGHT - 24, left: 30, rightMargin: 18 };
const MIN_LABELED_GAP_WIDTH = 60;

function ChartLabel(props: TextProps) {
  const { colors } = useTheme();
  return (
    <Text
      fill={colors.secondary}
      fontFamily={FONTS.regular}
      fontSize={12}
      textAnchor="middle"
      {...props}
    />
  );
}

interface TrendChartProps {
  points: TrendPoint[];
  startMs: number;
  endMs: number;
}

export function TrendChart({ points, startMs, endMs }: TrendChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatInstant } = useFormat();
  const { timeZone } = usePort();
  const width = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH) - 2 * GUTTER;

  const { runs, gaps } = splitAtGaps(points, startMs, endMs);
  const valueTicks = listValueTicks(Math.max(...points.map(({ minutes }) => minutes)));
  const maxMinutes = Math.max(...valueTicks);
  const latest = points.at(-1);
  const plotRight = width - PLOT.rightMargin;
  const plotHeight = PLOT.bottom - PLOT.top;
  const toX = (timeMs: number) =>
    PLOT.left + ((timeMs - startMs) / (endMs - startMs)) * (plotRight - PLOT.left);
  const toY = (minutes: number) => PLOT.bottom - (minutes / maxMinutes) * plotHeight;

  return (
    <View accessible role="img" aria-label={t('terminals.trend.title')}>
      <Svg width={width} height={HEIGHT}>
        {gaps.map((gap) => {
          const x = toX(gap.startMs);
          const gapWidth = toX(gap.endMs) - x;
          return (
            <G key={gap.startMs}>
              <Rect x={x} y={PLOT.top} width={gapWidth} height={plotHeight} fill={colors.muted} />
              {gapWidth >= MIN_LABELED_GAP_WIDTH && (
                <ChartLabel x={x + gapWidth / 2} y={toY(maxMinutes / 2) + 4}>
                  {t('common.noData')}
                </ChartLabel>
              )}
            </G>
          );
        })}
        {valueTicks.map((minutes) => (
          <G key={minutes}>
            <Line
              x1={PLOT.left}
              x2={plotRight}
              y1={toY(minutes)}
              y2={toY(minutes)}
              stroke={minutes === 0 ? colors.hint : colors.border}
            />
            <ChartLabel x={PLOT.left - 6} y={toY(minutes) + 4} textAnchor="end">
              {String(minutes)}
            </ChartLabel>
          </G>
        ))}
        {listTimeTicks(new Date(endMs), timeZone).map((hour) => {
          const x = toX(hour.getTime());
          return (
            <G key={hour.getTime()}>
              <Line x1={x} x2={x} y1={PLOT.bottom} y2={PLOT.bottom + 4} stroke={colors.hint} />
              <ChartLabel x={x} y={HEIGHT - 5}>
                {formatInstant(hour, 'time')}
              </ChartLabel>
            </G>
          );
        })}
        {runs.map((run) => {
          const [first] = run;
          // A lone point becomes a zero-length segment, which the round cap draws as a dot.
          const segments = run.map(({ timeMs, minutes }) => `L${toX(timeMs)} ${toY(minutes)}`);
          const line = `M${toX(first.timeMs)} ${toY(first.minutes)}${segments.join('')}`;
          return (
            <G key={first.timeMs}>
              <Path
                d={`${line}V${PLOT.bottom}H${toX(first.timeMs)}Z`}
                fill={colors.primary}
                fillOpacity={0.1}
              />
              <Path
                d={line}
                fill="none"
                stroke={colors.primary}
                strokeWidth={run.length === 1 ? 5 : 2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          );
        })}
        {latest && (
          <Circle
            cx={toX(latest.timeMs)}
            cy={toY(latest.minutes)}
            r={5}
            fill={colors.primary}
            stroke={colors.background}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
