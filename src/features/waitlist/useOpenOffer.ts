import { useNavigation } from '@react-navigation/native';
import type { WaitlistEntry } from '@/contract/waitlist';

/** Returns a function that opens the zone in which an entry holds a space. */
export function useOpenOffer(): (entry: WaitlistEntry) => void {
  const navigation = useNavigation();
  return ({ id, offeredZoneId }) => {
    if (!offeredZoneId) return;
    navigation.navigate('ZoneDetail', { zoneId: offeredZoneId, waitlistEntryId: id });
  };
}
