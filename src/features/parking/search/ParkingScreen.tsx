import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZoneResult } from '@/contract/zones';
import { useSearchZonesQuery } from '@/src/api/zones';
import {
  AppText,
  PortTimeNote,
  QueryList,
  QueryState,
  Screen,
  ScreenScroll,
  SegmentedControl,
  Skeleton,
} from '@/src/components/common';
import { OpenOffers } from '@/src/features/waitlist';
import { usePolling } from '@/src/hooks/usePolling';
import { useSession } from '@/src/hooks/useSession';
import { getAvailability } from '../availability';
import { useParkingSearch, type CurrentSearch } from '../useParkingSearch';
import { HeaderLinks } from './HeaderLinks';
import { NextBookingLink } from './NextBookingLink';
import { NoSpacesNotice } from './NoSpacesNotice';
import { ResultsMap } from './ResultsMap';
import { SearchCard } from './SearchCard';
import { ZoneCard } from './ZoneCard';

const VIEWS = ['list', 'map'] as const;

interface SearchHeaderProps {
  search: CurrentSearch;
  zones: ZoneResult[] | undefined;
}

function SearchHeader({ search, zones = [] }: SearchHeaderProps) {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const { stay, now } = search;
  const freeZones = zones.filter((zone) => getAvailability(zone, stay.start, now) === 'free');
  return (
    <>
      {isSignedIn && <OpenOffers />}
      {isSignedIn && <NextBookingLink now={now} />}
      <SearchCard search={search} />
      <PortTimeNote at={stay.start} />
      <View className="flex-row items-center gap-3">
        <AppText variant="bodyStrong" color="label" aria-live="polite" className="flex-1">
          {zones.length > 0 && t('parking.freeZoneCount', { count: freeZones.length })}
        </AppText>
        <View className="min-w-32">
          <SegmentedControl
            label={t('parking.views.label')}
            options={VIEWS.map((value) => ({ value, label: t(`parking.views.${value}`) }))}
            value={search.view}
            onChange={(view) => search.changeSearch({ view })}
          />
        </View>
      </View>
      {zones.length > 0 && <NoSpacesNotice zones={zones} search={search} />}
    </>
  );
}

export function ParkingScreen() {
  const { t } = useTranslation();
  const search = useParkingSearch();
  const { stay, now } = search;
  const query = useSearchZonesQuery(search.request);
  usePolling(query);

  const header = <SearchHeader search={search} zones={query.currentData?.items} />;
  const empty = <NoSpacesNotice zones={[]} search={search} />;

  return (
    <Screen
      title={t('shell.tabs.Parking')}
      actions={<HeaderLinks />}
      fetchedAt={query.fulfilledTimeStamp}
    >
      {search.view === 'list' ? (
        <QueryList
          query={query}
          header={header}
          empty={empty}
          getKey={({ id }) => id}
          renderItem={(zone) => (
            <ZoneCard zone={zone} availability={getAvailability(zone, stay.start, now)} />
          )}
        />
      ) : (
        <ScreenScroll isPadded={false}>
          <View className="gap-3 px-4 pb-3 pt-4">{header}</View>
          <QueryState query={query} skeleton={<Skeleton className="mx-4 grow" />}>
            {({ items }) =>
              items.length > 0 ? <ResultsMap zones={items} search={search} /> : empty
            }
          </QueryState>
        </ScreenScroll>
      )}
    </Screen>
  );
}
