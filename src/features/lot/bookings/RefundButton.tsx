import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffBookingDetail } from '@/contract/lot';
import { formatCents } from '@/contract/rules/format';
import { useCancelBookingAsStaffMutation } from '@/src/api/lot';
import { AppText, Button, DetailRow } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useToast } from '@/src/providers/ToastProvider';
import { ReasonSheet } from '../ReasonSheet';

export function RefundButton({ booking }: { booking: StaffBookingDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const [sendCancellation] = useCancelBookingAsStaffMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, plate, refundableCents, owedCents } = booking;
  const title = t(refundableCents > 0 ? 'lot.refund.title' : 'bookingChanges.cancel.action');
  const amount = formatCents(refundableCents);

  async function cancelBooking(body: { reason: string }) {
    const { refundCents } = await sendCancellation({ params: { id }, body }).unwrap();
    showToast(t('lot.refund.done', { amount: formatCents(refundCents) }));
  }

  return (
    <>
      <Button
        variant="danger"
        label={title}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ReasonSheet
        title={title}
        submitLabel={title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={cancelBooking}
      >
        <AppText color="label">{t('lot.refund.note', { plate })}</AppText>
        {owedCents > 0 && (
          <DetailRow label={t('lot.refund.clearedDebt')} value={formatCents(owedCents)} />
        )}
        <DetailRow isStrong label={t('bookings.price.refund')} value={amount} />
      </ReasonSheet>
    </>
  );
}
