import type { Approval, GateBooking } from '@/contract/lot';
import { DRIVER } from '../users';
import { BOOKING, BOOKING_DETAIL, PAYMENT } from './bookings';

const USER = { name: DRIVER.name, company: DRIVER.company, phone: DRIVER.phone };

export const APPROVAL: Approval = {
  ...BOOKING,
  status: 'pending_approval',
  user: USER,
  bookingId: BOOKING.id,
  bookingCount: 1,
  plates: [BOOKING.plate],
  lastEnd: BOOKING.end,
  requestTotalCents: BOOKING.totalCents,
};

export const GATE_BOOKING: GateBooking = { ...BOOKING, user: USER, verdict: 'early' };

export const lotReplies = {
  listApprovals: { items: [APPROVAL], totalCount: 1 },
  approveRequest: { bookings: [BOOKING], payment: PAYMENT },
  lookUpAtGate: { items: [GATE_BOOKING] },
  listGateBookings: { items: [] },
  getStaffBooking: {
    ...GATE_BOOKING,
    timeline: BOOKING_DETAIL.timeline,
    refundableCents: BOOKING.totalCents,
  },
  listOwedBookings: { items: [], totalOwedCents: 0 },
};
