import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@/contract/bookings';
import { useLeaveEarlyMutation } from '@/src/api/bookings';
import { Card, MenuRow } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';
import { canChangePlate } from '../bookingRules';
import { PlateSheet } from './PlateSheet';
import { useBookAgain } from './useBookAgain';

function ChangePlateRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="create-outline"
        label={t('bookingChanges.plate.title')}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <PlateSheet booking={booking} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function LeaveEarlyRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { showConfirm } = useDialog();
  const { showToast, showErrorToast } = useToast();
  const [leaveEarly, { isLoading }] = useLeaveEarlyMutation();

  async function confirmDeparture() {
    const isConfirmed = await showConfirm({
      title: t('bookingChanges.leave.confirmTitle'),
      message: t('bookingChanges.leave.confirmMessage'),
      confirmLabel: t('bookingChanges.leave.confirm'),
      cancelLabel: t('bookingChanges.leave.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await leaveEarly({ params: { id: booking.id } });
    if (error) showErrorToast(error);
    else showToast(t('bookingChanges.leave.done'));
  }

  return (
    <MenuRow
      icon="exit-outline"
      label={t('bookingChanges.leave.title')}
      description={t('bookingChanges.leave.description')}
      isDisabled={isOffline || isLoading}
      onPress={confirmDeparture}
    />
  );
}

/** The secondary actions of a booking or request that has not ended. */
export function ManageMenu({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const bookAgain = useBookAgain(booking);
  return (
    <Card isPadded={false}>
      {canChangePlate(booking) && <ChangePlateRow booking={booking} />}
      {booking.status === 'active' && <LeaveEarlyRow booking={booking} />}
      <MenuRow
        icon="refresh-outline"
        label={t('bookings.bookAgain')}
        isDisabled={isOffline}
        onPress={bookAgain}
      />
    </Card>
  );
}
