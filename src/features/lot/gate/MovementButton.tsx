import { useTranslation } from 'react-i18next';
import type { GateBooking } from '@/contract/lot';
import { useCheckInBookingMutation, useCheckOutBookingMutation } from '@/src/api/lot';
import { Button } from '@/src/components/common';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';

export function canCheckInOrOut({ verdict }: GateBooking): boolean {
  return verdict === 'admit' || verdict === 'present' || verdict === 'overstaying';
}

interface MovementButtonProps {
  booking: GateBooking;
  variant?: 'filled' | 'tinted';
}

/** Checks the truck in or out, according to the booking's verdict. */
export function MovementButton({ booking, variant }: MovementButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { showAlert, showConfirm } = useDialog();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const mutations = {
    checkIn: useCheckInBookingMutation(),
    checkOut: useCheckOutBookingMutation(),
  };
  const { id, plate, verdict } = booking;
  const movement = verdict === 'admit' ? 'checkIn' : 'checkOut';
  const [sendMovement, { isLoading }] = mutations[movement];

  function confirmEarlyCheckOut() {
    return showConfirm({
      title: t('gate.checkOut.confirmTitle', { plate }),
      message: t('gate.checkOut.confirmMessage'),
      confirmLabel: t('gate.checkOut.action'),
    });
  }

  async function recordMovement() {
    if (verdict === 'present' && !(await confirmEarlyCheckOut())) return;
    const { data, error } = await sendMovement({ params: { id } });
    if (data) showToast(t(`gate.${movement}.done`, { plate, spaceNo: data.spaceNo ?? '' }));
    else await showAlert({ title: t(`gate.${movement}.failed`), message: getErrorMessage(error) });
  }

  const label = t(`gate.${movement}.action`);
  return (
    <Button
      variant={variant}
      icon={movement === 'checkIn' ? 'enter-outline' : 'exit-outline'}
      label={label}
      accessibilityLabel={`${label}, ${plate}`}
      isDisabled={isOffline}
      isLoading={isLoading}
      onPress={recordMovement}
    />
  );
}
