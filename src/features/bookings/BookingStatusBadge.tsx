import { useTranslation } from 'react-i18next';
import type { BookingStatus } from '@/contract/bookings';
import { Badge, type IconName } from '@/src/components/common';
import type { Tone } from '@/src/constants/colors';

const STATUS_STYLES: Record<BookingStatus, { icon: IconName; tone: Tone }> = {
  pending_approval: { icon: 'hourglass-outline', tone: 'warning' },
  confirmed: { icon: 'checkmark-circle-outline', tone: 'success' },
  active: { icon: 'radio-button-on', tone: 'info' },
  completed: { icon: 'checkmark-done-outline', tone: 'neutral' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  cancelled: { icon: 'ban-outline', tone: 'neutral' },
  expired: { icon: 'time-outline', tone: 'neutral' },
};

export function BookingStatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`bookings.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
