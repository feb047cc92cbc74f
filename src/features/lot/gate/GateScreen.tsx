import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GATE_LISTS, lotEndpoints, type GateList } from '@/contract/lot';
import { useListGateBookingsInfiniteQuery } from '@/src/api/lot';
import {
  EmptyState,
  PortTimeNote,
  QueryList,
  Screen,
  SearchBar,
  UnderlineTabs,
} from '@/src/components/common';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';
import { GateBookingCard } from './GateBookingCard';
import { GateLookup } from './GateLookup';
import { ZoneFilter } from './ZoneFilter';

const MAX_SEARCH_LENGTH = lotEndpoints.lookUpAtGate.query.shape.search.maxLength ?? undefined;
const POLL_INTERVAL_MS = 30_000;

function useGateList(list: GateList, zoneId: string | undefined) {
  const query = useListGateBookingsInfiniteQuery({ query: { list, zoneId } });
  usePolling(query, POLL_INTERVAL_MS);
  return query;
}

export function GateScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const [list, setList] = useState<GateList>('expected');
  const [zoneId, setZoneId] = useState<string>();
  const query = useGateList(list, zoneId);

  // Always loaded, so that its tab shows an overstay while the attendant is on another list.
  const overstayPages = useGateList('overstaying', zoneId).currentData?.pages;
  const overstayCount = overstayPages?.flatMap(({ items }) => items).length;
  const tabs = GATE_LISTS.map((value) => ({
    value,
    label: t(`gate.lists.${value}`),
    count: value === 'overstaying' ? overstayCount : undefined,
  }));

  return (
    <Screen title={t('gate.title')} fetchedAt={query.fulfilledTimeStamp}>
      <SearchBar
        label={t('gate.search')}
        autoCapitalize="characters"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChange={setSearchText}
      />
      {search ? (
        <GateLookup key={search} search={search} />
      ) : (
        <>
          <UnderlineTabs label={t('gate.title')} options={tabs} value={list} onChange={setList} />
          <QueryList
            key={list}
            query={query}
            header={<ZoneFilter zoneId={zoneId} onChange={setZoneId} />}
            getKey={({ id }) => id}
            renderItem={(booking) => <GateBookingCard booking={booking} now={now} />}
            empty={<EmptyState icon="checkmark-done-outline" title={t(`gate.empty.${list}`)} />}
            footer={<PortTimeNote />}
          />
        </>
      )}
    </Screen>
  );
}
