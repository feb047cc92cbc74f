import type { EquipmentSize } from '@/contract/primitives';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useSession } from '@/src/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { parkingSearchChanged, type ParkingSearch } from '@/src/store/parkingSearchSlice';
import { resolveStay } from './stay/resolveStay';

const MOST_COMMON_EQUIPMENT: EquipmentSize = 'chassis40';

export type CurrentSearch = ReturnType<typeof useParkingSearch>;

/** The remembered search, with its defaults filled in and its stay resolved in server time. */
export function useParkingSearch() {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const { timeZone } = usePort();
  const now = useServerNow();
  const { stayChoice, equipment, power, view } = useAppSelector((state) => state.parkingSearch);
  const stay = resolveStay(stayChoice, now, timeZone);
  const preset = typeof stayChoice === 'string' ? stayChoice : undefined;
  const truck = { equipment: equipment ?? user?.defaultEquipment ?? MOST_COMMON_EQUIPMENT, power };
  // A preset's start moves every quarter hour, and its results must stay on screen without a signal.
  const cacheArgs = preset && { ...truck, end: preset === 'now' ? preset : stay.end };

  return {
    now,
    view,
    stay,
    preset,
    truck,
    request: { query: { ...stay, ...truck }, cacheArgs },
    changeSearch: (changes: Partial<ParkingSearch>) => void dispatch(parkingSearchChanged(changes)),
  };
}
