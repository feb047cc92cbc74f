import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@/contract/bookings';
import { Button } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { isBooked, isPassValid, isPending, needsAnotherMethod } from '../bookingRules';
import { useBookAgain } from './useBookAgain';

type MainActionName = 'payAgain' | 'changeMethod' | 'extendStay' | 'bookAgain';

export function getMainActionName(
  booking: Booking,
  hasPendingExtension: boolean,
  now: Date,
): MainActionName | undefined {
  if (booking.owedCents > 0) return 'payAgain';
  if (needsAnotherMethod(booking)) return 'changeMethod';
  if (isPassValid(booking, now) && !hasPendingExtension) return 'extendStay';
  return isBooked(booking) || isPending(booking) ? undefined : 'bookAgain';
}

export function MainAction({ name, booking }: { name: MainActionName; booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const bookAgain = useBookAgain(booking);
  const params = { bookingId: booking.id };
  const handlers: Record<MainActionName, () => void> = {
    payAgain: () => navigation.navigate('AmountDue', params),
    changeMethod: () => navigation.navigate('AmountDue', params),
    extendStay: () => navigation.navigate('ExtendBooking', params),
    bookAgain,
  };
  return <Button label={t(`bookings.${name}`)} isDisabled={isOffline} onPress={handlers[name]} />;
}
