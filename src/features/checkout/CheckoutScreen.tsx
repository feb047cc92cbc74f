import { useTranslation } from 'react-i18next';
import type { ZoneQuote } from '@/contract/zones';
import {
  Banner,
  FormScroll,
  getVisibleData,
  PortTimeNote,
  QueryState,
  Screen,
  Section,
  Skeleton,
} from '@/src/components/common';
import { PaymentMethodPicker } from '@/src/features/payments';
import { OfferStatus } from '@/src/features/waitlist';
import type { ScreenProps } from '@/src/navigation/routes';
import { CheckoutFooter } from './CheckoutFooter';
import { PriceBreakdown } from './PriceBreakdown';
import { StayCard } from './StayCard';
import { TruckFields } from './TruckFields';
import { useCheckout, type Checkout } from './useCheckout';

function CheckoutContent({ zone, checkout }: { zone: ZoneQuote; checkout: Checkout }) {
  const { t } = useTranslation();
  const { quote, selection, attempt } = checkout;
  return (
    <>
      {/* An entry reads as claimed while its payment is still undecided. */}
      {(quote.isClaim || !attempt.isBusy) && <OfferStatus offer={quote.offer} />}
      <StayCard zone={zone} checkout={checkout} />
      <PortTimeNote at={quote.stay.start} />
      <TruckFields zone={zone} checkout={checkout} />
      <PaymentMethodPicker selection={selection} />
      <Section title={t('checkout.price.title')}>
        {quote.current ? (
          <PriceBreakdown quote={quote.current.quote} truckCount={quote.truckCount} />
        ) : (
          <Skeleton className="h-40" />
        )}
      </Section>
      {selection.isRequest && selection.totalCents !== 0 && (
        <Banner
          title={t('checkout.authorization.title')}
          message={t('checkout.authorization.message')}
        />
      )}
    </>
  );
}

export function CheckoutScreen(props: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const checkout = useCheckout(props);
  const { zoneQuery } = checkout.quote;
  const hasFooter = getVisibleData(zoneQuery) !== undefined || checkout.attempt.isBusy;
  return (
    <Screen
      title={t('checkout.title')}
      fetchedAt={zoneQuery.fulfilledTimeStamp}
      footer={hasFooter && <CheckoutFooter checkout={checkout} />}
    >
      <FormScroll>
        <QueryState query={zoneQuery}>
          {(zone) => <CheckoutContent zone={zone} checkout={checkout} />}
        </QueryState>
      </FormScroll>
    </Screen>
  );
}
