import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList, SearchBar } from '@/src/components/common';
import type { QueryResult } from '@/src/components/common/states/QueryState';

export type RosterTab = 'trucks' | 'drivers';

const EMPTY_ICONS = { trucks: 'bus-outline', drivers: 'people-outline' } as const;

interface RosterListProps<Item> {
  tab: RosterTab;
  /** Provides the loading and error states of `items`. */
  query: QueryResult<unknown>;
  items: Item[] | undefined;
  searchItems: (items: Item[], search: string) => Item[];
  renderItem: (item: Item) => ReactElement;
}

export function RosterList<Item extends { id: string }>({
  tab,
  query,
  items,
  searchItems,
  renderItem,
}: RosterListProps<Item>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const hasItems = items !== undefined && items.length > 0;

  return (
    <QueryList<Item>
      variant="rows"
      query={{ ...query, currentData: items && { items: searchItems(items, search) } }}
      getKey={({ id }) => id}
      renderItem={renderItem}
      header={
        hasItems && (
          <SearchBar label={t(`fleet.${tab}.search`)} value={search} onChange={setSearch} />
        )
      }
      empty={
        hasItems ? (
          <EmptyState icon="search-outline" title={t('fleet.noMatches')} />
        ) : (
          <EmptyState
            icon={EMPTY_ICONS[tab]}
            title={t(`fleet.${tab}.emptyTitle`)}
            description={t(`fleet.${tab}.emptyDescription`)}
          />
        )
      }
    />
  );
}
