import { useTranslation } from 'react-i18next';
import type { Booking } from '@/contract/bookings';
import { Button, ControlRow } from '@/src/components/common';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useFormat } from '@/src/hooks/useFormat';

/** Both actions work offline. */
export function PassActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { openDirections, shareText } = useExternalApps();
  const { formatStay, formatZoneIfDifferent } = useFormat();
  const destination = { lat: booking.zoneLat, lon: booking.zoneLon, name: booking.zoneName };

  /** The text goes to other people, so it never holds payment, driver or load details. */
  function shareBooking() {
    const { orderNo, zoneName, plate, equipment } = booking;
    const timeZone = formatZoneIfDifferent(booking.start);
    const message = t('bookings.share.message', {
      orderNo,
      zoneName,
      times: timeZone ? `${formatStay(booking)} (${timeZone})` : formatStay(booking),
      plate,
      equipment: t(`truck.equipment.${equipment}`),
    });
    const title = t('bookings.share.title', { orderNo });
    return shareText({ title, message });
  }

  return (
    <ControlRow>
      <Button
        variant="tinted"
        icon="navigate-outline"
        label={t('bookings.pass.directions')}
        onPress={() => openDirections(destination)}
      />
      <Button
        variant="tinted"
        icon="share-outline"
        label={t('common.share')}
        onPress={shareBooking}
      />
    </ControlRow>
  );
}
