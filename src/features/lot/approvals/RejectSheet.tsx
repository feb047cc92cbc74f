import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Approval } from '@/contract/lot';
import { useRejectRequestMutation } from '@/src/api/lot';
import { AppText } from '@/src/components/common';
import { useToast } from '@/src/providers/ToastProvider';
import { ReasonSheet } from '../ReasonSheet';

interface RejectSheetProps {
  approval: Approval;
  isOpen: boolean;
  onClose: () => void;
}

export function RejectSheet({ approval, ...sheetProps }: RejectSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [sendRejection] = useRejectRequestMutation();
  const { bookingId, bookingCount, orderNo, user } = approval;

  async function rejectRequest(body: { reason: string }) {
    await sendRejection({ params: { bookingId }, body }).unwrap();
    showToast(t('approvals.rejected', { orderNo }));
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={t('approvals.rejectRequest')}
      submitLabel={t('approvals.rejectRequest')}
      onSubmit={rejectRequest}
    >
      <View className="gap-0.5">
        <AppText variant="title">
          {user.name} · {orderNo}
        </AppText>
        <AppText color="label">{t('approvals.rejectNote', { count: bookingCount })}</AppText>
      </View>
    </ReasonSheet>
  );
}
