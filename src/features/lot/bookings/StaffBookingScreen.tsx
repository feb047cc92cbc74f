import { useTranslation } from 'react-i18next';
import type { BookingStatus } from '@/contract/bookings';
import type { StaffBookingDetail } from '@/contract/lot';
import { formatCents } from '@/contract/rules/format';
import { useGetStaffBookingQuery } from '@/src/api/lot';
import {
  Card,
  DetailRow,
  getVisibleData,
  PortTimeNote,
  QueryState,
  Screen,
  ScreenScroll,
  Section,
} from '@/src/components/common';
import { BookingStatusBadge, Timeline, useBookingText } from '@/src/features/bookings';
import { usePolling } from '@/src/hooks/usePolling';
import type { ScreenProps } from '@/src/navigation/routes';
import { hasVerdictAction, VerdictAction } from '../gate/VerdictAction';
import { VerdictCard } from '../gate/VerdictCard';
import { CustomerCard } from './CustomerCard';
import { RefundButton } from './RefundButton';

const REFUNDABLE_STATUSES: BookingStatus[] = ['confirmed', 'active', 'completed'];

function OrderCard({ booking }: { booking: StaffBookingDetail }) {
  const { t } = useTranslation();
  const { describeSeries } = useBookingText();
  const { status, orderNo, reference, recurrence, totalCents, owedCents } = booking;
  return (
    <Card>
      <DetailRow label={t('lot.booking.status')} value={<BookingStatusBadge status={status} />} />
      <DetailRow label={t('bookings.pass.order')} value={orderNo} />
      {reference ? <DetailRow label={t('lot.booking.reference')} value={reference} /> : null}
      {recurrence && <DetailRow label={t('lot.booking.series')} value={describeSeries(booking)} />}
      <DetailRow label={t('bookings.price.total')} value={formatCents(totalCents)} />
      {owedCents > 0 && (
        <DetailRow
          label={t('lot.owed.amount')}
          value={formatCents(owedCents)}
          valueColor="danger"
        />
      )}
    </Card>
  );
}

export function StaffBookingScreen({ route }: ScreenProps<'StaffBooking'>) {
  const { t } = useTranslation();
  const query = useGetStaffBookingQuery({ params: { id: route.params.bookingId } });
  usePolling(query);
  const loaded = getVisibleData(query);

  return (
    <Screen
      title={t('bookings.detailTitle')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={loaded && hasVerdictAction(loaded) && <VerdictAction booking={loaded} />}
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query}>
          {(booking) => (
            <>
              <VerdictCard booking={booking} />
              <OrderCard booking={booking} />
              <Section title={t('lot.booking.bookedBy')}>
                <CustomerCard user={booking.user} />
              </Section>
              <Timeline entries={booking.timeline} />
              <PortTimeNote at={booking.start} />
              {REFUNDABLE_STATUSES.includes(booking.status) && (
                <RefundButton key={booking.id} booking={booking} />
              )}
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
