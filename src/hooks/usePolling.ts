import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/contract/rules/portTime';

interface PolledQuery {
  isUninitialized: boolean;
  refetch: () => unknown;
}

/** Refetches `query` when its screen regains focus, and every `intervalMs` while it is visible. */
export function usePolling({ isUninitialized, refetch }: PolledQuery, intervalMs = MINUTE_MS) {
  const hadFocusRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isUninitialized) return undefined;
      // The query fetches by itself on mount.
      if (hadFocusRef.current) refetch();
      hadFocusRef.current = true;
      const timer = setInterval(() => {
        if (AppState.currentState !== 'background') refetch();
      }, intervalMs);
      return () => clearInterval(timer);
    }, [isUninitialized, refetch, intervalMs]),
  );
}
