import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/common';
import { OfferCountdown } from './OfferCountdown';
import type { Offer } from './useOffer';

/** The hold with its countdown, or what became of it. */
export function OfferStatus({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (offer.status) {
    case 'open':
      return <OfferCountdown entry={offer.entry} now={offer.now} />;
    case 'claimed':
      return (
        <Banner
          tone="success"
          message={t('waitlist.offer.claimed')}
          action={{
            label: t('common.viewBooking'),
            onPress: () => navigation.navigate('BookingDetail', { bookingId: offer.bookingId }),
          }}
        />
      );
    case 'ended':
      return (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('waitlist.offer.ended')}
          message={t('waitlist.offer.endedMessage')}
        />
      );
    default:
      return null;
  }
}
