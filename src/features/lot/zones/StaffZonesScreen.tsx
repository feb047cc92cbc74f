import { useTranslation } from 'react-i18next';
import { useListAllZonesQuery } from '@/src/api/zones';
import { Button, Card, EmptyState, QueryList, Screen } from '@/src/components/common';
import type { ScreenProps } from '@/src/navigation/routes';
import { ZoneSummary } from './ZoneSummary';

export function StaffZonesScreen({ navigation }: ScreenProps<'StaffZones'>) {
  const { t } = useTranslation();
  const query = useListAllZonesQuery();
  return (
    <Screen
      title={t('staffZones.title')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          icon="add"
          label={t('staffZones.add')}
          onPress={() => navigation.navigate('ZoneEditor')}
        />
      }
    >
      <QueryList
        query={query}
        getKey={({ id }) => id}
        renderItem={(zone) => (
          <Card onPress={() => navigation.navigate('StaffZone', { zoneId: zone.id })}>
            <ZoneSummary zone={zone} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="grid-outline"
            title={t('staffZones.empty.title')}
            description={t('staffZones.empty.description')}
          />
        }
      />
    </Screen>
  );
}
