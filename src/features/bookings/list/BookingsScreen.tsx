import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BOOKING_TABS, type BookingTab } from '@/contract/bookings';
import { useListBookingsInfiniteQuery } from '@/src/api/bookings';
import {
  EmptyState,
  PortTimeNote,
  QueryList,
  Screen,
  SearchBar,
  UnderlineTabs,
} from '@/src/components/common';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useFindParkingAction } from '@/src/hooks/useFindParkingAction';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useUser } from '@/src/navigation/AccessGate';
import type { ScreenProps } from '@/src/navigation/routes';
import { getTabRequest } from '../tabRequest';
import { BookingCard } from './BookingCard';

/** Without a `tab` param, it selects Active when a stay is under way, and otherwise Upcoming. */
function useSelectedTab({ route, navigation }: ScreenProps<'Bookings'>): BookingTab {
  const paramTab = BOOKING_TABS.find((tab) => tab === route.params?.tab);
  const { currentData } = useListBookingsInfiniteQuery(
    paramTab ? skipToken : getTabRequest('active'),
  );
  const defaultTab = currentData?.pages[0]?.items.length ? 'active' : 'upcoming';

  // Stored once, so that the tab does not change under the user when a stay starts or ends.
  useEffect(() => {
    if (!paramTab && currentData) navigation.setParams({ tab: defaultTab });
  }, [paramTab, currentData, defaultTab, navigation]);

  return paramTab ?? defaultTab;
}

export function BookingsScreen(props: ScreenProps<'Bookings'>) {
  const { navigation } = props;
  const { t } = useTranslation();
  const findParkingAction = useFindParkingAction();
  const now = useServerNow();
  const isDispatcher = useUser().role === 'dispatcher';
  const tab = useSelectedTab(props);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useListBookingsInfiniteQuery(search ? { query: { search } } : getTabRequest(tab));
  usePolling(query);

  const emptyState = search ? (
    <EmptyState
      icon="search-outline"
      title={t('bookings.search.empty', { search })}
      description={t('bookings.search.hint')}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('bookings.empty.title')}
      description={t(`bookings.empty.${tab}`)}
      action={{ ...findParkingAction, label: t('bookings.empty.action') }}
    />
  );

  return (
    <Screen title={t('bookings.title')} fetchedAt={query.fulfilledTimeStamp}>
      {isDispatcher && (
        <SearchBar
          label={t('bookings.search.label')}
          placeholder={t('bookings.search.placeholder')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {search === '' && (
        <UnderlineTabs
          label={t('bookings.title')}
          options={BOOKING_TABS.map((value) => ({ value, label: t(`bookings.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      )}
      <QueryList
        // Each list starts at its top.
        key={search || tab}
        query={query}
        getKey={({ id }) => id}
        renderItem={(booking) => <BookingCard booking={booking} now={now} />}
        empty={emptyState}
        footer={<PortTimeNote />}
      />
    </Screen>
  );
}
