import type { ReactNode } from 'react';
import { getVisibleData, QueryPlaceholder, type QueryResult } from '../states/QueryState';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Shows a loading or error screen until a form has the data that it starts from. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <ScreenScroll>
        <QueryPlaceholder query={query} />
      </ScreenScroll>
    </Screen>
  );
}
