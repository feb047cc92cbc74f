import { useTranslation } from 'react-i18next';
import type { Booking } from '@/contract/bookings';
import { formatCents } from '@/contract/rules/format';
import { useGetAmountDueQuery, useGetBookingQuery } from '@/src/api/bookings';
import {
  AppText,
  Card,
  DetailRow,
  Divider,
  EmptyState,
  FormScroll,
  QueryScreen,
  QueryState,
  Screen,
} from '@/src/components/common';
import {
  PayButton,
  PaymentMethodPicker,
  usePaymentAttempt,
  usePaymentSelection,
} from '@/src/features/payments';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { isPending } from '../bookingRules';

function AmountDueForm({ booking, onDone }: { booking: Booking; onDone: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dueQuery = useGetAmountDueQuery({ params: { id: booking.id } });
  const totalCents = dueQuery.currentData?.totalCents;
  const kind = isPending(booking) ? 'request' : 'debt';

  const selection = usePaymentSelection({ totalCents, isRequest: kind === 'request' });
  const { allowLeave } = useDiscardGuard(selection.isDirty);
  const attempt = usePaymentAttempt({
    // One payment covers the order, whichever of its bookings it starts from.
    scope: `amountDue:${kind}:${booking.orderNo}`,
    selection,
    onCompleted() {
      showToast(t(`amountDue.${kind}.done`));
      allowLeave();
      onDone();
    },
  });

  const payButton = totalCents ? (
    <PayButton
      attempt={attempt}
      label={t(`amountDue.${kind}.submit`, { amount: formatCents(totalCents) })}
      onPress={() => attempt.submitPayment({ type: 'amountDue', bookingId: booking.id })}
    />
  ) : null;

  return (
    <Screen title={t('amountDue.title')} footer={payButton}>
      <FormScroll>
        <QueryState query={dueQuery}>
          {(due) =>
            due.totalCents === 0 ? (
              <EmptyState
                icon="checkmark-circle-outline"
                title={t('errors.nothing_owed')}
                action={{ label: t('common.viewBooking'), onPress: onDone }}
              />
            ) : (
              <>
                <AppText color="label">{t(`amountDue.${kind}.intro`)}</AppText>
                <Card>
                  <AppText variant="title">{booking.zoneName}</AppText>
                  <DetailRow label={t('bookings.pass.order')} value={booking.orderNo} />
                  <DetailRow label={t('amountDue.stays')} value={String(due.bookingCount)} />
                  <Divider />
                  <DetailRow
                    isStrong
                    label={t('bookings.price.total')}
                    value={formatCents(due.totalCents)}
                  />
                </Card>
                <PaymentMethodPicker selection={selection} />
              </>
            )
          }
        </QueryState>
      </FormScroll>
    </Screen>
  );
}

/** Pays again after a returned debit, or gives a request another method after a failed charge. */
export function AmountDueScreen({ route, navigation }: ScreenProps<'AmountDue'>) {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useGetBookingQuery({ params: { id: bookingId } });
  const returnToBooking = () => navigation.popTo('BookingDetail', { bookingId });
  return (
    <QueryScreen title={t('amountDue.title')} query={query}>
      {(booking) => <AmountDueForm booking={booking} onDone={returnToBooking} />}
    </QueryScreen>
  );
}
