import { subMinutes } from 'date-fns/subMinutes';
import { useTranslation } from 'react-i18next';
import { EARLY_CHECK_IN_MINUTES, type GateBooking } from '@/contract/lot';
import { useFormat } from '@/src/hooks/useFormat';

/** The sentence that explains the booking's verdict. */
export function useVerdictDetail(booking: GateBooking, now: Date): string {
  const { t } = useTranslation();
  const { formatCents, formatDuration, formatRecentInstant } = useFormat();
  const { verdict, status, start, end, checkedInAt, checkedOutAt } = booking;
  const formatTime = (instant: Date | string) => formatRecentInstant(instant, now);

  switch (verdict) {
    case 'admit':
    case 'awaiting_approval':
      return t(`gate.details.${verdict}`);
    case 'present':
      return t('gate.details.present', { time: formatTime(checkedInAt ?? start) });
    case 'overstaying':
      return status === 'cancelled'
        ? t('gate.details.cancelled')
        : t('gate.details.overstaying', {
            duration: formatDuration(now.getTime() - Date.parse(end)),
          });
    case 'unpaid':
      return t('gate.details.unpaid', { amount: formatCents(booking.owedCents) });
    case 'early':
      return t('gate.details.early', {
        time: formatTime(subMinutes(start, EARLY_CHECK_IN_MINUTES)),
      });
    case 'ended':
      return checkedOutAt
        ? t('gate.details.checkedOut', { time: formatTime(checkedOutAt) })
        : t('gate.details.ended');
    case 'not_booked':
      return t(status === 'cancelled' ? 'gate.details.cancelled' : 'gate.details.notApproved');
  }
}
