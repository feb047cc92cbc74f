import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Booking } from '@/contract/bookings';
import { Button } from '@/src/components/common';
import { useDevice } from '@/src/device/DeviceContext';
import { useFormat } from '@/src/hooks/useFormat';
import { useToast } from '@/src/providers/ToastProvider';

/** Both actions work offline. */
export function PassActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { formatStay, formatZoneIfDifferent } = useFormat();
  const { showToast } = useToast();
  const showFailure = () => showToast(t('bookings.pass.appNotOpened'), 'danger');

  function openDirections() {
    const destination = { lat: booking.zoneLat, lon: booking.zoneLon, name: booking.zoneName };
    return device.openInMaps(destination).catch(showFailure);
  }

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
    return device.shareText({ title, message }).catch(showFailure);
  }

  return (
    <View className="flex-row gap-3">
      <Button
        variant="tinted"
        icon="navigate-outline"
        label={t('bookings.pass.directions')}
        className="flex-1"
        onPress={openDirections}
      />
      <Button
        variant="tinted"
        icon="share-outline"
        label={t('common.share')}
        className="flex-1"
        onPress={shareBooking}
      />
    </View>
  );
}
