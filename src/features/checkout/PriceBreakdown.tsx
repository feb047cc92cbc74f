import { useTranslation } from 'react-i18next';
import type { Quote, QuoteLine } from '@/contract/quotes';
import { Card, DetailRow, Divider } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';

interface PriceBreakdownProps {
  quote: Quote;
  truckCount: number;
}

function LineRows({ line, quote, truckCount }: PriceBreakdownProps & { line: QuoteLine }) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const { hours, days, stayCount, subtotalCents } = line;
  const hourlyCents = hours * quote.hourlyRateCents;
  const dateCount = stayCount / truckCount;
  const multipliers = [
    (dateCount > 1 || quote.lines.length > 1) && t('parking.stayCount', { count: dateCount }),
    truckCount > 1 && t('checkout.price.truckCount', { count: truckCount }),
  ].filter(Boolean);

  return (
    <>
      <DetailRow
        label={t('checkout.price.hourly', { rate: formatCents(quote.hourlyRateCents), hours })}
        value={formatCents(hourlyCents)}
      />
      {line.capApplied && (
        <DetailRow
          label={t('checkout.price.cap', { cap: formatCents(quote.dailyCapCents), count: days })}
          value={formatCents(subtotalCents - hourlyCents)}
          valueColor="success"
        />
      )}
      {multipliers.length > 0 && <Divider />}
      {multipliers.length > 0 && (
        <DetailRow
          label={[formatCents(subtotalCents), ...multipliers].join(' × ')}
          value={formatCents(subtotalCents * stayCount)}
        />
      )}
    </>
  );
}

/** The arithmetic of the server's quote. A clock change gives a series a second line. */
export function PriceBreakdown({ quote, truckCount }: PriceBreakdownProps) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  return (
    <Card
      testID="price-breakdown"
      footer={
        <DetailRow
          isStrong
          label={t('checkout.price.total')}
          value={formatCents(quote.totalCents)}
        />
      }
    >
      {quote.lines.map((line) => (
        <LineRows key={line.hours} line={line} quote={quote} truckCount={truckCount} />
      ))}
      <DetailRow
        label={t('checkout.price.tax', { percent: quote.taxRatePercent })}
        value={formatCents(quote.taxCents)}
      />
    </Card>
  );
}
