import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListStaffMembersInfiniteQuery } from '@/src/api/staff';
import { Banner, Button, EmptyState, QueryList, Screen, Sheet } from '@/src/components/common';
import { AppointmentForm } from './AppointmentForm';
import { StaffMemberRow } from './StaffMemberRow';

export function StaffMembersScreen() {
  const { t } = useTranslation();
  const query = useListStaffMembersInfiniteQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasOneMember = query.currentData?.pages[0]?.items.length === 1;
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <Screen
      title={t('staff.members.title')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          icon="person-add-outline"
          label={t('staff.members.appoint')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <QueryList
        variant="rows"
        query={query}
        getKey={({ id }) => id}
        renderItem={(member) => <StaffMemberRow member={member} isRemovable={!hasOneMember} />}
        footer={
          hasOneMember && (
            <View className="px-4 pt-2">
              <Banner message={t('staff.members.onlyMember')} />
            </View>
          )
        }
        empty={<EmptyState icon="people-outline" title={t('staff.members.empty')} />}
      />
      <Sheet title={t('staff.members.appoint')} isOpen={isSheetOpen} onClose={closeSheet}>
        <AppointmentForm onDone={closeSheet} />
      </Sheet>
    </Screen>
  );
}
