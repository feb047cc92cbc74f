import { bookingEndpoints } from '@/contract/bookings';
import { checkoutEndpoints } from '@/contract/checkout';
import { baseApi, type CacheTag } from './baseApi';
import { PAYMENT_TIMEOUT_MS } from './client';
import { defineMutation, definePagedQuery, defineQuery } from './definitions';

/** Everything that can change when a booking takes or frees a space. */
export const BOOKING_CHANGE_TAGS: CacheTag[] = [
  'Approvals',
  'Bookings',
  'Gate',
  'Notices',
  'Payments',
  'Waitlist',
  'Zones',
];

export const bookingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBookings: definePagedQuery(build, bookingEndpoints.listBookings, ['Bookings']),
    getBooking: defineQuery(build, bookingEndpoints.getBooking, ['Bookings']),
    getExtensionQuote: defineQuery(build, checkoutEndpoints.getExtensionQuote, ['Zones'], {
      isTransient: true,
    }),
    getAmountDue: defineQuery(build, checkoutEndpoints.getAmountDue, ['Payments'], {
      isTransient: true,
    }),
    cancelBooking: defineMutation(build, bookingEndpoints.cancelBooking, BOOKING_CHANGE_TAGS, {
      timeoutMs: PAYMENT_TIMEOUT_MS,
    }),
    changePlate: defineMutation(build, bookingEndpoints.changePlate, ['Bookings']),
    leaveEarly: defineMutation(build, bookingEndpoints.leaveEarly, BOOKING_CHANGE_TAGS),
  }),
});

export const {
  useListBookingsInfiniteQuery,
  useGetBookingQuery,
  useGetExtensionQuoteQuery,
  useGetAmountDueQuery,
  useCancelBookingMutation,
  useChangePlateMutation,
  useLeaveEarlyMutation,
} = bookingsApi;
