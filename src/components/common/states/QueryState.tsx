import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isConnectionError, toApiError, type ApiErrorCode } from '@/src/api/errors';
import { Banner } from '../content/Banner';
import { ErrorState } from './EmptyState';
import { CardSkeletons } from './Skeleton';

/** The fields of an RTK Query hook result that the state components read. */
export interface QueryResult<Data> {
  /** Unlike `data`, this never holds the response to earlier arguments. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

// After one of these the cached response is wrong, not merely old, and a retry would fail too.
const DEFINITIVE_ERROR_CODES: ApiErrorCode[] = ['not_found', 'forbidden', 'validation_failed'];

function isDefinitiveError(error: unknown): boolean {
  return error !== undefined && DEFINITIVE_ERROR_CODES.includes(toApiError(error).code);
}

export function getVisibleData<Data>(query: QueryResult<Data>): Data | undefined {
  return isDefinitiveError(query.error) ? undefined : query.currentData;
}

interface QueryPlaceholderProps {
  query: QueryResult<unknown>;
  skeleton?: ReactNode;
}

/** The loading or error state of a query without data. A skipped query shows nothing. */
export function QueryPlaceholder({ query, skeleton = <CardSkeletons /> }: QueryPlaceholderProps) {
  if (query.isUninitialized) return null;
  if (!query.error) return skeleton;
  const onRetry = isDefinitiveError(query.error) ? undefined : query.refetch;
  return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={onRetry} />;
}

/** Marks cached data whose refetch failed. The offline banner covers connection errors. */
export function RefreshFailure({
  query,
  className,
}: {
  query: QueryResult<unknown>;
  className?: string;
}) {
  const { t } = useTranslation();
  if (!query.error || isConnectionError(toApiError(query.error))) return null;
  return (
    <View className={className}>
      <Banner
        tone="warning"
        message={t('common.refreshFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    </View>
  );
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with fresh or cached data, and otherwise the loading or error state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <RefreshFailure query={query} />
      {children(data)}
    </>
  );
}
