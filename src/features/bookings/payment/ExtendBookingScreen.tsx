import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@/contract/bookings';
import { useGetBookingQuery, useGetExtensionQuoteQuery } from '@/src/api/bookings';
import {
  AppText,
  Card,
  DetailRow,
  FormScroll,
  PortTimeNote,
  QueryScreen,
  QueryState,
  Screen,
  Skeleton,
} from '@/src/components/common';
import {
  PayButton,
  PaymentMethodPicker,
  usePaymentAttempt,
  usePaymentSelection,
} from '@/src/features/payments';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useFormat } from '@/src/hooks/useFormat';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { ExtensionSummary } from './ExtensionSummary';
import { NewEndPicker } from './NewEndPicker';
import { useNewEnd } from './useNewEnd';

function ExtensionForm({ booking, onDone }: { booking: Booking; onDone: () => void }) {
  const { t } = useTranslation();
  const { formatCents, formatInstant } = useFormat();
  const { showToast } = useToast();
  const newEnd = useNewEnd(booking);
  const end = newEnd.end.toISOString();
  const quoteQuery = useGetExtensionQuoteQuery(
    newEnd.errorCode ? skipToken : { params: { id: booking.id }, query: { end } },
  );
  const quote = quoteQuery.currentData;
  const totalCents = quote?.hasSpace ? quote.totalCents : undefined;
  const isRequest = quote?.mode === 'approval';
  const isUnavailable = totalCents === undefined && !quoteQuery.isFetching;

  const selection = usePaymentSelection({ totalCents, isRequest });
  const { allowLeave } = useDiscardGuard(selection.isDirty);
  const attempt = usePaymentAttempt({
    scope: `extension:${booking.id}`,
    selection,
    onCompleted({ bookings }) {
      const isPending = bookings.some(({ status }) => status === 'pending_approval');
      showToast(t(isPending ? 'extension.requested' : 'extension.done'));
      allowLeave();
      onDone();
    },
  });

  function getButtonLabel(): string {
    if (isRequest) return t('extension.request');
    return totalCents
      ? t('extension.pay', { amount: formatCents(totalCents) })
      : t('extension.confirm');
  }

  return (
    <Screen
      title={t('bookings.extendStay')}
      footer={
        <PayButton
          attempt={attempt}
          label={getButtonLabel()}
          onPress={() => attempt.submitPayment({ type: 'extension', bookingId: booking.id, end })}
        />
      }
    >
      <FormScroll>
        <Card>
          <AppText variant="title">
            {booking.plate} · {booking.zoneName}
          </AppText>
          <DetailRow
            label={t('extension.currentEnd')}
            value={formatInstant(booking.end, 'dateTime')}
          />
          <DetailRow
            label={t('extension.newEnd')}
            value={formatInstant(end, 'dateTime')}
            valueColor={isUnavailable ? 'danger' : 'primary'}
          />
        </Card>
        <NewEndPicker newEnd={newEnd} />
        <PortTimeNote at={end} />
        <QueryState query={quoteQuery} skeleton={<Skeleton className="h-44" />}>
          {(loadedQuote) => (
            <ExtensionSummary booking={booking} end={newEnd.end} quote={loadedQuote} />
          )}
        </QueryState>
        {!isUnavailable && <PaymentMethodPicker selection={selection} />}
      </FormScroll>
    </Screen>
  );
}

export function ExtendBookingScreen({ route, navigation }: ScreenProps<'ExtendBooking'>) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useGetBookingQuery({ params: { id: bookingId } });
  const returnToBooking = () => navigation.popTo('BookingDetail', { bookingId });
  return (
    <QueryScreen title={t('bookings.extendStay')} query={query}>
      {(booking) => <ExtensionForm booking={booking} onDone={returnToBooking} />}
    </QueryScreen>
  );
}
