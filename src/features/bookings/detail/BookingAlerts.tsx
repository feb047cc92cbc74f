import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking, BookingDetail } from '@/contract/bookings';
import { HOUR_MS } from '@/contract/rules/portTime';
import { Banner } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { hasEnded, isOverstaying, isPending, needsAnotherMethod } from '../bookingRules';

const ENDING_SOON_MS = HOUR_MS;

interface BookingAlertsProps {
  booking: Booking;
  pendingExtension: BookingDetail['pendingExtension'] | undefined;
  now: Date;
}

/** What the user must know or act on, most urgent first. */
export function BookingAlerts({ booking, pendingExtension, now }: BookingAlertsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCents, formatDuration, formatRecentInstant } = useFormat();
  const { status, owedCents, rejectReason, extendsBookingId } = booking;
  const remainingMs = Date.parse(booking.end) - now.getTime();

  function openBooking(bookingId: string) {
    navigation.dispatch(StackActions.push('BookingDetail', { bookingId }));
  }

  return (
    <>
      {isOverstaying(booking, now) && (
        <Banner
          tone="danger"
          icon="alarm-outline"
          title={t('bookingAlerts.overstayTitle')}
          message={t('bookingAlerts.overstay')}
        />
      )}
      {owedCents > 0 && (
        <Banner
          tone="danger"
          title={t('bookingAlerts.owedTitle', { amount: formatCents(owedCents) })}
          message={t(`bookingAlerts.${status === 'confirmed' ? 'owedBeforeStart' : 'owed'}`)}
        />
      )}
      {needsAnotherMethod(booking) && (
        <Banner
          tone="danger"
          title={t('bookingAlerts.chargeFailedTitle')}
          message={t('bookingAlerts.chargeFailed')}
        />
      )}
      {rejectReason ? (
        <Banner tone="danger" title={t('bookingAlerts.rejectedTitle')} message={rejectReason} />
      ) : null}
      {status === 'active' && !hasEnded(booking, now) && remainingMs <= ENDING_SOON_MS && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('bookingAlerts.endingSoon', { duration: formatDuration(remainingMs) })}
        />
      )}
      {isPending(booking) && !needsAnotherMethod(booking) && (
        <Banner icon="hourglass-outline" message={t('bookingAlerts.pending')} />
      )}
      {status === 'expired' && <Banner tone="neutral" message={t('bookingAlerts.expired')} />}
      {pendingExtension && (
        <Banner
          icon="hourglass-outline"
          message={t('bookingAlerts.extensionPending', {
            end: formatRecentInstant(pendingExtension.end, now),
          })}
          action={{
            label: t('bookingAlerts.viewRequest'),
            onPress: () => openBooking(pendingExtension.id),
          }}
        />
      )}
      {extendsBookingId !== null && (
        <Banner
          tone="neutral"
          message={t('bookingAlerts.isExtension')}
          action={{
            label: t('common.viewBooking'),
            onPress: () => openBooking(extendsBookingId),
          }}
        />
      )}
    </>
  );
}
