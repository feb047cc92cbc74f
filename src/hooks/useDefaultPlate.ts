import { useAppSelector } from '@/src/store/hooks';

/** The profile's default plate, or else the plate of a driver's last checkout. Empty if neither. */
export function useDefaultPlate(): string {
  return useAppSelector(
    (state) => state.session.user?.defaultPlate ?? state.parkingSearch.lastPlate ?? '',
  );
}
