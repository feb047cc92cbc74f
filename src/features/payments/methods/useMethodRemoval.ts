import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  methodInUseDetailsSchema,
  type MethodInUseDetails,
  type PaymentMethod,
} from '@/contract/paymentMethods';
import { toApiError } from '@/src/api/errors';
import { useRemovePaymentMethodMutation } from '@/src/api/paymentMethods';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';
import { formatMethodName } from '../methodDisplay';

/** Confirms and removes `method`, or explains what still depends on it. */
export function useMethodRemoval(method: PaymentMethod) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirm } = useDialog();
  const { showToast, showErrorToast } = useToast();
  const [sendRemoval, { isLoading: isRemoving }] = useRemovePaymentMethodMutation();
  const name = formatMethodName(method);

  async function explainDependents({ orderNos, waitlistEntryIds }: MethodInUseDetails) {
    const hasRequests = orderNos.length > 0;
    const steps = [
      hasRequests &&
        t('payments.methods.inUse.requests', {
          count: orderNos.length,
          orderNos: orderNos.join(', '),
        }),
      waitlistEntryIds.length > 0 &&
        t('payments.methods.inUse.entries', { count: waitlistEntryIds.length }),
    ];
    const shouldNavigate = await showConfirm({
      title: t('payments.methods.inUse.title'),
      message: steps.filter(Boolean).join('\n\n'),
      confirmLabel: t(`payments.methods.inUse.${hasRequests ? 'viewRequests' : 'viewWaitlist'}`),
      cancelLabel: t('common.close'),
    });
    if (!shouldNavigate) return;
    if (hasRequests) navigation.navigate('Bookings', { tab: 'requests' });
    else navigation.navigate('Waitlist');
  }

  async function removeMethod() {
    const isConfirmed = await showConfirm({
      title: t('payments.methods.removeTitle', { name }),
      message: t('payments.methods.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await sendRemoval({ params: { id: method.id } }).unwrap();
      showToast(t('payments.methods.removed', { name }));
    } catch (error) {
      const dependents = methodInUseDetailsSchema.safeParse(toApiError(error).details).data;
      if (dependents) await explainDependents(dependents);
      else showErrorToast(error);
    }
  }

  return { removeMethod, isRemoving };
}
