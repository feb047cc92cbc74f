import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffAction, StaffActionKind } from '@/contract/staffActions';
import { AppText, Icon, type IconName } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';

const ACTION_ICONS: Record<StaffActionKind, IconName> = {
  request_approved: 'checkmark-circle-outline',
  request_rejected: 'close-circle-outline',
  booking_cancelled: 'arrow-undo-outline',
  checked_in: 'log-in-outline',
  checked_out: 'log-out-outline',
  zone_created: 'add-circle-outline',
  zone_updated: 'create-outline',
  zone_retired: 'archive-outline',
  closure_created: 'lock-closed-outline',
  closure_lifted: 'lock-open-outline',
  terminal_created: 'add-circle-outline',
  terminal_updated: 'create-outline',
  terminal_notice_posted: 'megaphone-outline',
  terminal_notice_cleared: 'megaphone-outline',
  staff_appointed: 'person-add-outline',
  staff_removed: 'person-remove-outline',
};

export function StaffActionRow({ entry }: { entry: StaffAction }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const deletedName = t('common.deletedAccount');
  const actorName = entry.staffId ? entry.staffName || deletedName : t('staff.log.operator');

  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-muted">
        <Icon name={ACTION_ICONS[entry.action]} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="row">{t(`staff.actions.${entry.action}`)}</AppText>
        <AppText>
          {[entry.subjectLabel || deletedName, entry.plate].filter(Boolean).join(' · ')}
        </AppText>
        {entry.note ? <AppText color="secondary">“{entry.note}”</AppText> : null}
        <AppText variant="caption" color="secondary">
          {actorName} · {formatInstant(entry.at, 'fullDateTime')}
        </AppText>
      </View>
    </View>
  );
}
