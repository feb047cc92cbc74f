import { CommonActions, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '@/contract/users';
import { useGetInboxSummaryQuery } from '@/src/api/notices';
import { MenuRow, SectionBand } from '@/src/components/common';
import { usePendingApprovalCount } from '@/src/features/lot';
import { listMenuGroups, type MenuScreenName } from './menuGroups';

export function RoleMenu({ role }: { role: Role }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badgeCounts: Partial<Record<MenuScreenName, number>> = {
    Approvals: usePendingApprovalCount(),
    Inbox: useGetInboxSummaryQuery().currentData?.unreadCount,
  };

  return listMenuGroups(role).map(({ titleKey, items }) => (
    <Fragment key={titleKey}>
      <SectionBand title={t(titleKey)} />
      {items.map(({ screenName, icon, labelKey }) => (
        <MenuRow
          key={screenName}
          icon={icon}
          label={t(labelKey)}
          badgeCount={badgeCounts[screenName]}
          onPress={() => navigation.dispatch(CommonActions.navigate(screenName))}
        />
      ))}
    </Fragment>
  ));
}
