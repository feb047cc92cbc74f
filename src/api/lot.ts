import { lotEndpoints } from '@/contract/lot';
import { zoneEndpoints } from '@/contract/zones';
import { baseApi } from './baseApi';
import { BOOKING_CHANGE_TAGS } from './bookings';
import { PAYMENT_TIMEOUT_MS } from './client';
import { defineMutation, definePagedQuery, defineQuery } from './definitions';

const lotApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listApprovals: definePagedQuery(build, lotEndpoints.listApprovals, ['Approvals']),
    countApprovals: defineQuery(build, lotEndpoints.listApprovals, ['Approvals']),
    approveRequest: defineMutation(build, lotEndpoints.approveRequest, BOOKING_CHANGE_TAGS, {
      timeoutMs: PAYMENT_TIMEOUT_MS,
    }),
    rejectRequest: defineMutation(build, lotEndpoints.rejectRequest, BOOKING_CHANGE_TAGS),
    lookUpAtGate: defineQuery(build, lotEndpoints.lookUpAtGate, ['Gate']),
    listGateBookings: definePagedQuery(build, lotEndpoints.listGateBookings, ['Gate']),
    checkInBooking: defineMutation(build, lotEndpoints.checkInBooking, BOOKING_CHANGE_TAGS),
    checkOutBooking: defineMutation(build, lotEndpoints.checkOutBooking, BOOKING_CHANGE_TAGS),
    getStaffBooking: defineQuery(build, lotEndpoints.getStaffBooking, ['Gate']),
    cancelBookingAsStaff: defineMutation(
      build,
      lotEndpoints.cancelBookingAsStaff,
      BOOKING_CHANGE_TAGS,
    ),
    listOwedBookings: definePagedQuery(build, lotEndpoints.listOwedBookings, ['Gate']),
    // Never cached: the editor saves every field, so it must start from the current values.
    getEditableZone: defineQuery(build, zoneEndpoints.getZone, [], { isTransient: true }),
  }),
});

export const {
  useListApprovalsInfiniteQuery,
  useCountApprovalsQuery,
  useApproveRequestMutation,
  useRejectRequestMutation,
  useLookUpAtGateQuery,
  useListGateBookingsInfiniteQuery,
  useCheckInBookingMutation,
  useCheckOutBookingMutation,
  useGetStaffBookingQuery,
  useCancelBookingAsStaffMutation,
  useListOwedBookingsInfiniteQuery,
  useGetEditableZoneQuery,
} = lotApi;
