export { BookingStatusBadge } from './BookingStatusBadge';
export { BookingDetailScreen } from './detail/BookingDetailScreen';
export { BookingsScreen } from './list/BookingsScreen';
export { usePassSync } from './pass/usePassSync';
export { AmountDueScreen } from './payment/AmountDueScreen';
export { ExtendBookingScreen } from './payment/ExtendBookingScreen';
export { Timeline } from './Timeline';
export { useBookingText } from './useBookingText';
