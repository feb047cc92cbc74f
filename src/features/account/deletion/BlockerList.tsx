import { CommonActions, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { listDeletionBlockers, type DeletionBlockers } from '@/contract/account';
import { Card, Divider, MenuRow, Section, type IconName } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import type { StackParams } from '@/src/navigation/routes';

interface BlockerLink {
  icon: IconName;
  screenName: keyof StackParams;
  params?: StackParams['Bookings'];
}

const BLOCKER_LINKS: Record<keyof DeletionBlockers, BlockerLink> = {
  liveBookingCount: { icon: 'calendar-outline', screenName: 'Bookings' },
  pendingRequestCount: {
    icon: 'hourglass-outline',
    screenName: 'Bookings',
    params: { tab: 'requests' },
  },
  owedCents: { icon: 'alert-circle-outline', screenName: 'Bookings' },
  unsettledPaymentCount: { icon: 'card-outline', screenName: 'PaymentHistory' },
  unsettledRefundCount: { icon: 'arrow-undo-outline', screenName: 'PaymentHistory' },
  isLastStaffMember: { icon: 'people-outline', screenName: 'StaffMembers' },
};

/** What keeps the account from being deleted. Each row opens the screen that settles it. */
export function BlockerList({ blockers }: { blockers: DeletionBlockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCents } = useFormat();
  const names = listDeletionBlockers(blockers);

  function openLink({ screenName, params }: BlockerLink) {
    navigation.dispatch(CommonActions.navigate(screenName, params));
  }

  if (names.length === 0) return null;
  return (
    <Section title={t('account.deletion.blockedTitle')}>
      <Card isPadded={false}>
        {names.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <MenuRow
              icon={BLOCKER_LINKS[name].icon}
              label={t(`account.deletion.blockers.${name}`, {
                count: Number(blockers[name]),
                amount: formatCents(blockers.owedCents),
              })}
              description={t(`account.deletion.remedies.${name}`)}
              onPress={() => openLink(BLOCKER_LINKS[name])}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
