import { selectIsOffline } from '@/src/store/connectivitySlice';
import { useAppSelector } from '@/src/store/hooks';

/** True without a network, and while the server does not answer. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
