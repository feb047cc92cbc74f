import type { Booking } from '@/contract/bookings';

// The server decides. These only choose which actions the screens offer.

export function isBooked({ status }: Booking): boolean {
  return status === 'confirmed' || status === 'active';
}

export function isPending({ status }: Booking): boolean {
  return status === 'pending_approval';
}

export function hasEnded({ end }: Booking, now: Date): boolean {
  return now >= new Date(end);
}

export function isOverstaying(booking: Booking, now: Date): boolean {
  const isOnSite = booking.checkedInAt !== null && booking.checkedOutAt === null;
  return isOnSite && (hasEnded(booking, now) || !isBooked(booking));
}

/** Whether the server is about to start, complete or expire the booking. */
export function isStatusChangeDue(booking: Booking, now: Date): boolean {
  if (booking.status === 'active') return hasEnded(booking, now);
  return (isBooked(booking) || isPending(booking)) && now >= new Date(booking.start);
}

export function canCancel(booking: Booking, now: Date): boolean {
  const isInWindow = now <= new Date(booking.cancelDeadline);
  return isPending(booking) || (booking.status === 'confirmed' && isInWindow);
}

/** Whether the stay is paid for and has not ended. Only such a stay can be extended. */
export function isPassValid(booking: Booking, now: Date): boolean {
  return isBooked(booking) && !hasEnded(booking, now) && booking.owedCents === 0;
}

export function canChangePlate(booking: Booking): boolean {
  const isOpen = isBooked(booking) || isPending(booking);
  return isOpen && booking.checkedInAt === null && booking.extendsBookingId === null;
}

export function needsAnotherMethod(booking: Booking): boolean {
  return isPending(booking) && booking.needsPaymentMethod;
}
