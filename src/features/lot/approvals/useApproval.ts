import { useTranslation } from 'react-i18next';
import type { Approval } from '@/contract/lot';
import { isConnectionError, toApiError, type ApiError } from '@/src/api/errors';
import { useApproveRequestMutation } from '@/src/api/lot';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';

function getFailureKind(error: ApiError) {
  if (error.code === 'payment_refused') return 'chargeFailed';
  if (error.code === 'already_decided') return 'alreadyDecided';
  if (error.code === 'payment_pending' || isConnectionError(error)) return 'unknownOutcome';
  return undefined;
}

export function useApproval({ bookingId, orderNo }: Approval) {
  const { t } = useTranslation();
  const { showAlert } = useDialog();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [sendApproval, { isLoading, isSuccess }] = useApproveRequestMutation();

  function getFailureText(error: ApiError) {
    const kind = getFailureKind(error);
    if (!kind) return { title: t('approvals.notApproved'), message: getErrorMessage(error) };
    return { title: t(`approvals.${kind}.title`), message: t(`approvals.${kind}.message`) };
  }

  async function approveRequest(): Promise<void> {
    const { error } = await sendApproval({ params: { bookingId } });
    if (error) await showAlert(getFailureText(toApiError(error)));
    else showToast(t('approvals.approved', { orderNo }));
  }

  // An approved request stays listed until the queue has been refetched.
  return { approveRequest, isApproving: isLoading || isSuccess };
}
