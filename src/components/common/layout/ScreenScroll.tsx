import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useRefreshControl } from './useRefreshControl';

interface ScreenScrollProps {
  children: ReactNode;
  /** Enables pull to refresh. The spinner stays until the returned promise settles. */
  onRefresh?: () => unknown;
  /** False for rows that reach the edges, as in a menu. */
  isPadded?: boolean;
}

export function ScreenScroll({ children, onRefresh, isPadded = true }: ScreenScrollProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      // A hardware keyboard can then scroll content that holds no control.
      tabIndex={0}
      contentContainerClassName={isPadded ? 'grow gap-4 p-4' : 'grow pb-4'}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}
