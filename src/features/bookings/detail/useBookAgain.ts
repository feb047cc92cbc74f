import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@/contract/bookings';

/** Returns a function that opens the booking's zone with the same truck. */
export function useBookAgain({ zoneId, equipment, power, plate }: Booking): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('ZoneDetail', { zoneId, equipment, power, plate });
}
