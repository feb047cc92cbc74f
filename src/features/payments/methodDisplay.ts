import type { PaymentMethod } from '@/contract/paymentMethods';
import type { MethodType } from '@/contract/payments';
import type { IconName } from '@/src/components/common';

export const METHOD_ICONS: Record<MethodType, IconName> = {
  card: 'card-outline',
  ach: 'business-outline',
};

/** "Visa •••• 4242". */
export function formatMethodName({ label, last4 }: PaymentMethod): string {
  return `${label} •••• ${last4}`;
}
