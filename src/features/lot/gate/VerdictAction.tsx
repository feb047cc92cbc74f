import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GateBooking } from '@/contract/lot';
import { Button } from '@/src/components/common';
import { canCheckInOrOut, MovementButton } from './MovementButton';

export function hasVerdictAction(booking: GateBooking): boolean {
  return canCheckInOrOut(booking) || booking.verdict === 'awaiting_approval';
}

/** The next step for a booking that `hasVerdictAction`. */
export function VerdictAction({ booking }: { booking: GateBooking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (canCheckInOrOut(booking)) return <MovementButton booking={booking} />;
  return (
    <Button
      label={t('gate.openApprovals')}
      onPress={() => navigation.navigate('Approvals', undefined, { pop: true })}
    />
  );
}
