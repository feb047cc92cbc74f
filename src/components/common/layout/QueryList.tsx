import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Page } from '@/contract/primitives';
import { GUTTER } from '@/src/constants/layout';
import { ErrorState } from '../states/EmptyState';
import {
  getVisibleData,
  QueryPlaceholder,
  RefreshFailure,
  type QueryResult,
} from '../states/QueryState';
import { Spinner } from '../states/Skeleton';
import { Divider } from './Section';
import { useRefreshControl } from './useRefreshControl';

/** The result of a plain or a paged query whose responses have `items`. */
interface ListQuery<Item> extends QueryResult<Page<Item> | { pages: Page<Item>[] }> {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown when the list has loaded and has no items. */
  empty: ReactElement;
  /** Scrolls with the list, and stays mounted while it loads. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Filters or sorts the loaded items. */
  selectItems?: (items: Item[]) => Item[];
  /** `cards` are padded and spaced; `rows` reach the edges and have dividers. */
  variant?: 'cards' | 'rows';
}

function NextPageState({ query }: { query: ListQuery<unknown> }) {
  if (!query.hasNextPage) return null;
  if (!query.error || query.isFetching) return <Spinner />;
  return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
}

/** A virtualized list with loading, error and empty states, paging and pull to refresh. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  footer,
  selectItems,
  variant = 'cards',
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(() => query.isUninitialized || query.refetch());
  const data = getVisibleData(query);
  const items = useMemo(() => {
    if (!data) return [];
    const loadedItems = ('pages' in data ? data.pages : [data]).flatMap((page) => page.items);
    return selectItems ? selectItems(loadedItems) : loadedItems;
  }, [data, selectItems]);
  const hasRows = variant === 'rows';
  const insetClassName = hasRows ? 'p-4' : '';

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage?.();
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={hasRows ? Divider : CardGap}
      ListHeaderComponent={
        <>
          {header ? <View className={hasRows ? '' : 'gap-3 pb-3'}>{header}</View> : null}
          {data && <RefreshFailure query={query} className={hasRows ? 'p-4' : 'pb-3'} />}
        </>
      }
      ListEmptyComponent={
        <View className={`grow ${insetClassName}`}>
          {data ? empty : <QueryPlaceholder query={query} />}
        </View>
      }
      ListFooterComponent={
        <>
          {data && <NextPageState query={query} />}
          {footer ? <View className={hasRows ? '' : 'gap-3 pt-3'}>{footer}</View> : null}
        </>
      }
      contentContainerStyle={styles[variant]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      windowSize={7}
      onEndReachedThreshold={1}
      // FlatList reports each end once, and a page requested during a refetch would be dropped.
      onEndReached={query.isFetching || query.error ? undefined : loadNextPage}
    />
  );
}

function CardGap() {
  return <View className="h-3" />;
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, padding: GUTTER },
  rows: { flexGrow: 1 },
});
