import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffMember } from '@/contract/staffMembers';
import { useRemoveStaffMemberMutation } from '@/src/api/staff';
import { AppText, Button } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useSession } from '@/src/hooks/useSession';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';

interface StaffMemberRowProps {
  member: StaffMember;
  isRemovable: boolean;
}

export function StaffMemberRow({ member: { id, name, email }, isRemovable }: StaffMemberRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, endSession } = useSession();
  const { showConfirm } = useDialog();
  const { showToast, showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const [removeStaffMember, { isLoading }] = useRemoveStaffMemberMutation();
  const isSelf = id === user?.id;

  async function confirmRemoval() {
    const isConfirmed = await showConfirm({
      title: t('staff.members.removeTitle'),
      message: isSelf
        ? t('staff.members.removeSelfMessage')
        : t('staff.members.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await removeStaffMember({ params: { id } });
    if (error) return showErrorToast(error);
    showToast(t('staff.members.removed', { name }));
    if (isSelf) {
      navigation.goBack();
      await endSession();
    }
  }

  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <AppText variant="row">{isSelf ? t('staff.members.you', { name }) : name}</AppText>
        <AppText variant="caption" color="secondary">
          {email}
        </AppText>
      </View>
      {isRemovable && (
        <Button
          variant="danger"
          label={t('common.remove')}
          accessibilityLabel={t('staff.members.removeLabel', { name })}
          isDisabled={isOffline}
          isLoading={isLoading}
          onPress={confirmRemoval}
        />
      )}
    </View>
  );
}
