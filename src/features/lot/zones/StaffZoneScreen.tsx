import { useTranslation } from 'react-i18next';
import { invalidateTags } from '@/src/api/baseApi';
import { useGetZoneOccupancyQuery, useGetZoneQuery } from '@/src/api/zones';
import {
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  getVisibleData,
  PortTimeNote,
  QueryState,
  Screen,
  ScreenScroll,
  Section,
  Skeleton,
} from '@/src/components/common';
import type { ScreenProps } from '@/src/navigation/routes';
import { useAppDispatch } from '@/src/store/hooks';
import { ClosureSection } from './ClosureSection';
import { OccupancyChart } from './OccupancyChart';
import { RetirementButton } from './RetirementButton';
import { ZoneSummary } from './ZoneSummary';

const OCCUPANCY_DAY_COUNT = 14;

function OccupancySection({ zoneId }: { zoneId: string }) {
  const { t } = useTranslation();
  const query = useGetZoneOccupancyQuery({
    params: { id: zoneId },
    query: { dayCount: OCCUPANCY_DAY_COUNT },
  });
  return (
    <Section title={t('staffZones.occupancy.title')}>
      <AppText variant="caption" color="secondary" className="-mt-2">
        {t('staffZones.occupancy.note')}
      </AppText>
      <QueryState query={query} skeleton={<Skeleton className="h-64" />}>
        {(occupancy) => <OccupancyChart {...occupancy} />}
      </QueryState>
    </Section>
  );
}

export function StaffZoneScreen({ route, navigation }: ScreenProps<'StaffZone'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { zoneId } = route.params;
  const query = useGetZoneQuery({ params: { id: zoneId } });

  function refreshZone() {
    dispatch(invalidateTags(['Closures', 'Zones']));
    return query.refetch();
  }

  return (
    <Screen
      title={t('lot.zone')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        getVisibleData(query) && (
          <Button
            label={t('zoneEditor.editTitle')}
            onPress={() => navigation.navigate('ZoneEditor', { zoneId })}
          />
        )
      }
    >
      <ScreenScroll onRefresh={refreshZone}>
        <QueryState query={query}>
          {(zone) => (
            <>
              <Card>
                <ZoneSummary zone={zone} />
              </Card>
              {zone.retiredAt ? (
                <Banner tone="neutral" message={t('staffZones.retiredNote')} />
              ) : (
                <>
                  <OccupancySection zoneId={zoneId} />
                  <ClosureSection zoneId={zoneId} />
                  <PortTimeNote />
                  <Divider />
                </>
              )}
              <RetirementButton zone={zone} />
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
