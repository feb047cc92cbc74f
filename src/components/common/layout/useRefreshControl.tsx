import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/src/providers/ThemeProvider';

/** A pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      onRefresh={handleRefresh}
    />
  );
}
