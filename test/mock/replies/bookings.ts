import type { Booking, BookingDetail } from '@/contract/bookings';
import type { Payment } from '@/contract/payments';
import { MOCK_NOW } from '../clock';
import { createId } from '../ids';
import { DRIVER } from '../users';
import { CANCEL_DEADLINE, PRICE, RATES, STAY, ZONE } from './zones';

export const BOOKING: Booking = {
  ...STAY,
  ...RATES,
  ...PRICE,
  id: createId(200),
  orderNo: 'DS-7K2M9Q',
  userId: DRIVER.id,
  zoneId: ZONE.id,
  zoneName: ZONE.name,
  zoneLat: ZONE.lat,
  zoneLon: ZONE.lon,
  spaceNo: null,
  plate: '8ABC123',
  equipment: 'chassis40',
  power: 'none',
  recurrence: null,
  seriesId: null,
  status: 'confirmed',
  paymentId: createId(300),
  owedCents: 0,
  needsPaymentMethod: false,
  rejectReason: null,
  cancelDeadline: CANCEL_DEADLINE,
  driverName: null,
  reference: null,
  extendsBookingId: null,
  checkedInAt: null,
  checkedOutAt: null,
  createdAt: MOCK_NOW,
};

export const PAYMENT: Payment = {
  id: BOOKING.paymentId,
  bookingId: BOOKING.id,
  orderNo: BOOKING.orderNo,
  amountCents: PRICE.totalCents,
  refundedCents: 0,
  deferredRefundCents: 0,
  status: 'succeeded',
  method: 'Visa •••• 4242',
  methodType: 'card',
  receiptUrl: `/api/payments/${BOOKING.paymentId}/receipt.pdf`,
  at: MOCK_NOW,
};

const FULL_REFUND = { bookingCount: 1, refundCents: PRICE.totalCents };

export const BOOKING_DETAIL: BookingDetail = {
  ...BOOKING,
  timeline: [{ event: 'confirmed', status: 'confirmed', note: null, at: MOCK_NOW }],
  payments: [PAYMENT],
  cancelPreview: { one: FULL_REFUND, later: FULL_REFUND },
  pendingExtension: null,
};

export const bookingReplies = {
  listBookings: { items: [BOOKING] },
  getBooking: BOOKING_DETAIL,
  createBookings: { bookings: [BOOKING], payment: PAYMENT },
  cancelBooking: { bookings: [{ ...BOOKING, status: 'cancelled' }], refundCents: PRICE.totalCents },
  changePlate: BOOKING,
  leaveEarly: { ...BOOKING, status: 'completed' },
};
