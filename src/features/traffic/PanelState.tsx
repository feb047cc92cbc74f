import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Skeleton } from '@/src/components/common';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useIsOffline } from '@/src/hooks/useIsOffline';

export interface PanelQuery<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface PanelStateProps {
  query: PanelQuery<unknown>;
  /** Names what failed to load. */
  errorTitle: string;
}

/** The loading or error state of `query`, compact enough to leave the map in view. */
export function PanelState({ query, errorTitle }: PanelStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  if (query.currentData && (isOffline || !query.error)) return null;

  return query.error ? (
    <Banner
      tone="warning"
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  ) : (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      <Skeleton className="h-9 w-1/2" />
      <Skeleton className="h-5 w-5/6" />
    </View>
  );
}
