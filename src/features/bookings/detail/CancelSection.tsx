import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Booking, BookingDetail } from '@/contract/bookings';
import { AppText, Button } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useServerNow } from '@/src/hooks/useServerNow';
import { canCancel, isPending } from '../bookingRules';
import { CancelSheet } from './CancelSheet';

const DEADLINE_CHECK_INTERVAL_MS = 1000;

interface CancelSectionProps {
  booking: Booking;
  /** Undefined until it has loaded. */
  detail: BookingDetail | undefined;
}

export function CancelSection({ booking, detail }: CancelSectionProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const isOffline = useIsOffline();
  const isAllowed = canCancel(booking, useServerNow(DEADLINE_CHECK_INTERVAL_MS));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allowedKind = isPending(booking) ? 'withdraw' : 'cancel';
  const kind = isAllowed ? allowedKind : 'cancelClosed';

  return (
    <View className="gap-2">
      <Button
        variant="danger"
        label={t(`bookingChanges.${kind}.action`)}
        isDisabled={!isAllowed || isOffline || !detail?.cancelPreview}
        onPress={() => setIsSheetOpen(true)}
      />
      <AppText variant="caption" color="secondary" className="text-center">
        {t(`bookingChanges.${kind}.terms`, {
          deadline: formatInstant(booking.cancelDeadline, 'dateTime'),
        })}
      </AppText>
      {detail?.cancelPreview && (
        <CancelSheet
          booking={booking}
          previews={detail.cancelPreview}
          isRefundDeferred={detail.payments.some(({ status }) => status === 'processing')}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
