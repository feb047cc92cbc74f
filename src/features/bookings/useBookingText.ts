import { useTranslation } from 'react-i18next';
import type { Booking } from '@/contract/bookings';
import { useFormat } from '@/src/hooks/useFormat';

/** Each function returns an empty string when the booking has nothing to describe. */
export function useBookingText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return {
    /** "53 ft reefer · 480 V reefer". */
    describeEquipment: ({ equipment, power }: Booking, sizes = [equipment]): string =>
      [
        sizes.map((size) => t(`truck.equipment.${size}`)).join(', '),
        power !== 'none' && t(`truck.power.${power}`),
      ]
        .filter(Boolean)
        .join(' · '),

    /** "Ana Ruiz · Ref. PO-1182". */
    describeLoad: ({ driverName, reference }: Booking): string =>
      [driverName, reference && t('bookings.reference', { reference })].filter(Boolean).join(' · '),

    /** "Weekly until Jun 24, 2027". */
    describeSeries: ({ recurrence }: Booking): string =>
      recurrence
        ? t(`bookings.series.${recurrence.freq}`, {
            date: formatDate(recurrence.until, 'fullDate'),
          })
        : '',
  };
}
