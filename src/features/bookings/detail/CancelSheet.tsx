import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  bookingEndpoints,
  CANCEL_SCOPES,
  type Booking,
  type BookingDetail,
} from '@/contract/bookings';
import { useCancelBookingMutation } from '@/src/api/bookings';
import {
  AppText,
  DetailRow,
  Divider,
  FormChoiceChips,
  Sheet,
  SubmitButton,
} from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { useZodForm } from '@/src/hooks/useZodForm';
import { useToast } from '@/src/providers/ToastProvider';
import { isPending } from '../bookingRules';

interface CancelSheetProps {
  booking: Booking;
  previews: NonNullable<BookingDetail['cancelPreview']>;
  /** Whether the refund must wait for a bank debit to settle. */
  isRefundDeferred: boolean;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows what a cancellation or a withdrawal covers and refunds, before it is made. */
export function CancelSheet({
  booking,
  previews,
  isRefundDeferred,
  isOpen,
  onClose,
}: CancelSheetProps) {
  const { t } = useTranslation();
  const { formatCents, formatInstant, formatStay } = useFormat();
  const { showToast } = useToast();
  const [cancelBooking] = useCancelBookingMutation();
  const kind = isPending(booking) ? 'withdraw' : 'cancel';
  const form = useZodForm(bookingEndpoints.cancelBooking.body, {
    defaultValues: { scope: 'one' },
    async onSubmit(body) {
      const { refundCents } = await cancelBooking({ params: { id: booking.id }, body }).unwrap();
      showToast(
        refundCents > 0
          ? t('bookingChanges.cancel.doneWithRefund', { amount: formatCents(refundCents) })
          : t(`bookingChanges.${kind}.done`),
      );
      onClose();
    },
  });
  const scope = useWatch({ control: form.control, name: 'scope' }) ?? 'one';
  const { bookingCount, refundCents } = previews[scope] ?? previews.one;
  const scopes = CANCEL_SCOPES.filter(
    (value) => value === 'one' || (previews[value]?.bookingCount ?? 0) > 1,
  );

  return (
    <Sheet title={t(`bookingChanges.${kind}.action`)} isOpen={isOpen} onClose={onClose}>
      {scopes.length > 1 && (
        <FormChoiceChips
          control={form.control}
          name="scope"
          label={t('bookingChanges.cancel.scope')}
          options={scopes.map((value) => ({
            value,
            label: t(`bookingChanges.cancel.scopes.${value}`),
          }))}
        />
      )}
      <View className="gap-0.5">
        <AppText variant="title">{booking.zoneName}</AppText>
        <AppText color="label">
          {booking.plate} · {formatStay(booking)}
        </AppText>
        {bookingCount > 1 && (
          <AppText variant="bodyStrong">
            {t(`bookingChanges.cancel.${scope === 'fleet' ? 'fleetStays' : 'laterStays'}`, {
              count: bookingCount - 1,
            })}
          </AppText>
        )}
      </View>
      <Divider />
      {kind === 'withdraw' ? (
        <AppText color="label">{t('bookingChanges.withdraw.note')}</AppText>
      ) : (
        <View className="gap-2">
          <DetailRow
            label={t('bookingChanges.cancel.deadline')}
            value={formatInstant(booking.cancelDeadline, 'dateTime')}
          />
          <DetailRow
            isStrong
            label={t('bookingChanges.cancel.refund')}
            value={formatCents(refundCents)}
          />
          {refundCents > 0 && (
            <AppText variant="caption" color="secondary">
              {t(`bookingChanges.cancel.${isRefundDeferred ? 'deferredRefundNote' : 'refundNote'}`)}
            </AppText>
          )}
        </View>
      )}
      <SubmitButton
        form={form}
        variant="danger"
        label={t(`bookingChanges.${kind}.confirm`, { count: bookingCount })}
      />
    </Sheet>
  );
}
