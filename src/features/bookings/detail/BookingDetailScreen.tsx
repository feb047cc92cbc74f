import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingStatus } from '@/contract/bookings';
import { PortTimeNote, QueryState, Screen, ScreenScroll } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';
import type { ScreenProps } from '@/src/navigation/routes';
import { isBooked, isPending, isStatusChangeDue } from '../bookingRules';
import { Pass } from '../pass/Pass';
import { PassActions } from '../pass/PassActions';
import { useBooking } from '../pass/useBooking';
import { PaymentSection } from '../payment/PaymentSection';
import { Timeline } from '../Timeline';
import { BookingAlerts } from './BookingAlerts';
import { CancelSection } from './CancelSection';
import { getMainActionName, MainAction } from './MainAction';
import { ManageMenu } from './ManageMenu';

/** Applies while a driver at the gate waits for the space number. */
const STATUS_CHANGE_POLL_INTERVAL_MS = 3000;

/** Shared text has no status, so a booking in one of these would read as a valid one. */
const VOID_STATUSES: BookingStatus[] = ['rejected', 'cancelled', 'expired'];

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const { t } = useTranslation();
  const now = useServerNow();
  const isOffline = useIsOffline();
  const { booking, fetchedAt, detail, query } = useBooking(route.params.bookingId);
  const isChangeDue = booking && !isOffline && isStatusChangeDue(booking, now);
  usePolling(query, isChangeDue ? STATUS_CHANGE_POLL_INTERVAL_MS : undefined);

  const pendingExtension = detail?.pendingExtension;
  const actionName = booking && getMainActionName(booking, Boolean(pendingExtension), now);
  const isPassOnly = isOffline && booking && !detail;

  return (
    <Screen
      title={t('bookings.detailTitle')}
      fetchedAt={fetchedAt}
      footer={actionName && <MainAction name={actionName} booking={booking} />}
    >
      <ScreenScroll onRefresh={query.refetch}>
        {booking && (
          // A notice can open another booking in this screen. The key closes the open sheets.
          <Fragment key={booking.id}>
            <BookingAlerts booking={booking} pendingExtension={pendingExtension} now={now} />
            <Pass booking={booking} now={now} />
            <PortTimeNote at={booking.start} />
            {!VOID_STATUSES.includes(booking.status) && <PassActions booking={booking} />}
            {(isBooked(booking) || isPending(booking)) && (
              <>
                <ManageMenu booking={booking} />
                <CancelSection booking={booking} detail={detail} />
              </>
            )}
          </Fragment>
        )}
        {!isPassOnly && (
          <QueryState query={query}>
            {(loadedDetail) => (
              <>
                <PaymentSection booking={loadedDetail} />
                <Timeline entries={loadedDetail.timeline} />
              </>
            )}
          </QueryState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
