import { useTranslation } from 'react-i18next';
import { HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { TREND_HOURS, type TurnTimeSample } from '@/contract/terminals';
import { AppText, Banner, Section } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { useServerNow } from '@/src/hooks/useServerNow';
import { TrendChart } from './TrendChart';

export function TrendSection({ samples }: { samples: TurnTimeSample[] }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const now = useServerNow(MINUTE_MS);
  const allPoints = samples.map(({ at, turnTimeMin }) => ({
    timeMs: Date.parse(at),
    minutes: turnTimeMin,
  }));
  const endMs = Math.max(now.getTime(), allPoints.at(-1)?.timeMs ?? 0);
  const startMs = endMs - TREND_HOURS * HOUR_MS;
  const points = allPoints.filter(({ timeMs }) => timeMs >= startMs);
  const values = points.map(({ minutes }) => minutes);

  return (
    <Section title={t('terminals.trend.title')}>
      {points.length === 0 ? (
        <Banner tone="neutral" message={t('terminals.trend.empty')} />
      ) : (
        <>
          <AppText variant="caption" color="secondary" className="-mt-2">
            {t('terminals.trend.range', {
              low: formatMinutes(Math.min(...values)),
              high: formatMinutes(Math.max(...values)),
            })}
          </AppText>
          <TrendChart points={points} startMs={startMs} endMs={endMs} />
        </>
      )}
    </Section>
  );
}
