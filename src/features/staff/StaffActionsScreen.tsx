import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListStaffActionsInfiniteQuery } from '@/src/api/staff';
import { EmptyState, PortTimeNote, QueryList, Screen } from '@/src/components/common';
import { StaffActionRow } from './StaffActionRow';

export function StaffActionsScreen() {
  const { t } = useTranslation();
  const query = useListStaffActionsInfiniteQuery();
  return (
    <Screen title={t('staff.log.title')} fetchedAt={query.fulfilledTimeStamp}>
      <QueryList
        variant="rows"
        query={query}
        getKey={({ id }) => id}
        renderItem={(entry) => <StaffActionRow entry={entry} />}
        header={
          <View className="px-4 pt-2">
            <PortTimeNote />
          </View>
        }
        empty={
          <EmptyState
            icon="list-outline"
            title={t('staff.log.empty')}
            description={t('staff.log.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
