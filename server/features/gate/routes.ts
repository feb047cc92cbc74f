import { lotEndpoints } from '@/contract/lot';
import { sumRows } from '@/server/db/rows';
import { defineRoute } from '@/server/http/route';
import { cancelBookingAsStaff } from '../bookings/cancellation';
import { listTimeline } from '../bookings/detail';
import { listRefundableShares } from '../payments/refunds';
import { listGateBookings, listOwedBookings } from './lists';
import { lookUpAtGate } from './lookup';
import { checkIn, checkOut } from './movements';
import { getGateBooking } from './staffBookings';

export const gateRoutes = [
  defineRoute(lotEndpoints.lookUpAtGate, async (context, { query }) => ({
    items: await lookUpAtGate(context, query.search),
  })),
  defineRoute(lotEndpoints.listGateBookings, (context, { query }) =>
    listGateBookings(context, query),
  ),
  defineRoute(lotEndpoints.checkInBooking, async (context, { user, params }) => {
    await checkIn(context, user.id, params.id);
    return getGateBooking(context, params.id);
  }),
  defineRoute(lotEndpoints.checkOutBooking, async (context, { user, params }) => {
    await checkOut(context, user.id, params.id);
    return getGateBooking(context, params.id);
  }),
  defineRoute(lotEndpoints.getStaffBooking, async (context, { params }) => {
    const [booking, timeline, shares] = await Promise.all([
      getGateBooking(context, params.id),
      listTimeline(context.db, params.id),
      listRefundableShares(context.db, [params]),
    ]);
    return {
      ...booking,
      timeline,
      refundableCents: sumRows(shares, ({ amountCents }) => amountCents),
    };
  }),
  defineRoute(lotEndpoints.cancelBookingAsStaff, async (context, { user, params, body }) => {
    const { refundCents } = await cancelBookingAsStaff(context, user.id, params.id, body.reason);
    return { booking: await getGateBooking(context, params.id), refundCents };
  }),
  defineRoute(lotEndpoints.listOwedBookings, (context, { query }) =>
    listOwedBookings(context, query),
  ),
];
