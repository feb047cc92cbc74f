import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZoneQuote } from '@/contract/zones';
import { AppText, Card, Divider } from '@/src/components/common';
import { ModeBadge, StayPicker, StaySummary } from '@/src/features/parking';
import { useFormat } from '@/src/hooks/useFormat';
import { CancellationTerms } from './CancellationTerms';
import type { Checkout } from './useCheckout';

/** What is being booked: the zone, the stay and its cancellation terms. */
export function StayCard({ zone, checkout }: { zone: ZoneQuote; checkout: Checkout }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { quote, attempt, skipDates, changeStay } = checkout;
  // A series whose first date is skipped begins with a later stay.
  const { start, end } = quote.current?.occurrences[0] ?? quote.stay;
  const stay = { ...quote.stay, start, end };
  return (
    <Card isPadded={false}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3 py-2.5">
        <AppText variant="title" className="shrink">
          {zone.name}
        </AppText>
        <ModeBadge mode={zone.mode} />
      </View>
      <Divider />
      {quote.isClaim || attempt.isBusy ? (
        <StaySummary stay={stay} />
      ) : (
        <StayPicker stay={stay} onChange={changeStay} />
      )}
      {skipDates.length > 0 && (
        <AppText variant="caption" color="label" className="-mt-1 px-3 pb-2.5">
          {t('checkout.skippedDates', {
            dates: skipDates.map((date) => formatDate(date, 'monthDay')).join(', '),
          })}
        </AppText>
      )}
      <Divider />
      <CancellationTerms zone={zone} now={quote.now} />
    </Card>
  );
}
