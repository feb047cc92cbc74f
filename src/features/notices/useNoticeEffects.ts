import { useNoticeRefresh } from './useNoticeRefresh';
import { usePushTaps } from './usePushTaps';
import { usePushTokenSync } from './usePushTokenSync';

/** Call once, from a component that mounts after the session has loaded and the navigator is ready. */
export function useNoticeEffects(): void {
  usePushTokenSync();
  useNoticeRefresh();
  usePushTaps();
}
