import { useTranslation } from 'react-i18next';
import type { ZoneQuote } from '@/contract/zones';
import { Banner, Button } from '@/src/components/common';
import { countFreeDates, useFullDatesText } from '@/src/features/parking';
import { PayButton } from '@/src/features/payments';
import { useFormat } from '@/src/hooks/useFormat';
import type { Checkout } from './useCheckout';

/** Why the quoted stay cannot be booked, and the next step. */
function UnavailableFooter({ zone, checkout }: { zone: ZoneQuote; checkout: Checkout }) {
  const { t } = useTranslation();
  const getFullDatesText = useFullDatesText();
  const { availability, stay, truckCount } = checkout.quote;

  if (availability === 'tooLate')
    return <Banner tone="warning" message={t('parking.zone.tooLate')} />;
  if (availability === 'startPassed') {
    return (
      <>
        <Banner tone="warning" message={t('fieldErrors.start_in_past')} />
        <Button label={t('checkout.useNextStart')} onPress={() => checkout.changeStay(stay)} />
      </>
    );
  }
  if (availability === 'partlyFull') {
    return (
      <>
        <Banner tone="warning" message={getFullDatesText(zone.fullDates)} />
        <Button
          label={t('checkout.continueWithOthers', { count: countFreeDates(zone, truckCount) })}
          onPress={() => checkout.skipFullDates(zone.fullDates)}
        />
      </>
    );
  }
  if (zone.freeSpaces > 0) {
    return (
      <Banner tone="warning" message={t('checkout.tooManyTrucks', { count: zone.freeSpaces })} />
    );
  }
  return (
    <>
      <Banner tone="warning" message={t('checkout.full')} />
      <Button label={t('waitlist.join.title')} onPress={checkout.openWaitlistForm} />
    </>
  );
}

export function CheckoutFooter({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const { quote, attempt, selection, form } = checkout;
  const { totalCents, isRequest } = selection;

  // A payment in progress holds its own space, which a refetched quote counts as taken.
  if (quote.current && quote.availability !== 'free' && !attempt.isBusy) {
    return <UnavailableFooter zone={quote.current} checkout={checkout} />;
  }

  function getButtonLabel(): string {
    if (!totalCents || !checkout.hasTrucks) {
      return t(isRequest ? 'checkout.sendRequest' : 'checkout.confirm');
    }
    return t(isRequest ? 'checkout.request' : 'checkout.pay', { total: formatCents(totalCents) });
  }

  return <PayButton attempt={attempt} label={getButtonLabel()} onPress={form.submit} />;
}
