import { useTranslation } from 'react-i18next';
import type { Booking } from '@/contract/bookings';
import type { ExtensionQuote } from '@/contract/checkout';
import { AppText, Banner, Card } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { PriceRows } from './PriceRows';

interface ExtensionSummaryProps {
  booking: Booking;
  end: Date;
  quote: ExtensionQuote;
}

export function ExtensionSummary({ booking, end, quote }: ExtensionSummaryProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  if (!quote.hasSpace) {
    return <Banner tone="danger" title={t('extension.fullTitle')} message={t('extension.full')} />;
  }

  const duration = formatDuration(end.getTime() - Date.parse(booking.end));
  return (
    <>
      <Card testID="extension-price">
        <PriceRows price={quote} subtotalLabel={t('extension.extraTime', { duration })} />
        <AppText variant="caption" color="secondary">
          {t(quote.totalCents === 0 ? 'extension.freeNote' : 'extension.priceNote')}
        </AppText>
      </Card>
      {quote.mode === 'approval' && (
        <Banner icon="hourglass-outline" message={t('extension.needsApproval')} />
      )}
    </>
  );
}
