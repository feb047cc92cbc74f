import type { PaymentStatus } from '@/contract/payments';
import { Badge, type IconName } from '@/src/components/common';
import type { Tone } from '@/src/constants/colors';
import { useReceiptLabels } from './useReceiptLabels';

const STATUS_STYLES: Record<PaymentStatus, { icon: IconName; tone: Tone }> = {
  authorized: { icon: 'hourglass-outline', tone: 'warning' },
  processing: { icon: 'time-outline', tone: 'warning' },
  succeeded: { icon: 'checkmark-circle-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  partially_refunded: { icon: 'arrow-undo-outline', tone: 'info' },
  refunded: { icon: 'arrow-undo-outline', tone: 'info' },
  voided: { icon: 'close-circle-outline', tone: 'neutral' },
};

export function PaymentStatusBadge({ status }: { status: PaymentStatus }) {
  return <Badge label={useReceiptLabels().paymentStatuses[status]} {...STATUS_STYLES[status]} />;
}
