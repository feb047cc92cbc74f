import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GateBooking } from '@/contract/lot';
import { useLookUpAtGateQuery } from '@/src/api/lot';
import { Card, PortTimeNote, QueryList, Section } from '@/src/components/common';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';
import { GateBookingCard } from './GateBookingCard';
import { hasVerdictAction, VerdictAction } from './VerdictAction';
import { VerdictCard, VerdictPanel } from './VerdictCard';

/** One answer for `search`, from its most relevant booking. Its other bookings follow. */
export function GateLookup({ search }: { search: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const query = useLookUpAtGateQuery({ query: { search } });
  usePolling(query);

  function renderBooking(booking: GateBooking, index: number) {
    if (index === 0) {
      return (
        <VerdictCard
          booking={booking}
          footer={hasVerdictAction(booking) && <VerdictAction booking={booking} />}
          onPress={() => navigation.navigate('StaffBooking', { bookingId: booking.id })}
        />
      );
    }
    const card = <GateBookingCard booking={booking} now={now} />;
    return index === 1 ? <Section title={t('gate.otherBookings')}>{card}</Section> : card;
  }

  return (
    <QueryList
      query={query}
      getKey={({ id }) => id}
      renderItem={renderBooking}
      empty={
        <Card isPadded={false}>
          <VerdictPanel
            verdict="not_booked"
            detail={t('gate.details.noMatch', { search: search.toUpperCase() })}
          />
        </Card>
      }
      footer={<PortTimeNote />}
    />
  );
}
