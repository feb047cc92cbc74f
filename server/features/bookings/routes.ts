import { bookingEndpoints } from '@/contract/bookings';
import { defineRoute } from '@/server/http/route';
import { cancelOwnBooking } from './cancellation';
import { leaveEarly } from './departure';
import { getBookingDetail } from './detail';
import { listOwnBookings } from './listing';
import { changePlate } from './plates';
import { toBooking } from './views';

export const bookingRoutes = [
  defineRoute(bookingEndpoints.listBookings, ({ db }, { user, query }) =>
    listOwnBookings(db, user.id, query),
  ),
  defineRoute(bookingEndpoints.getBooking, (context, { user, params }) =>
    getBookingDetail(context, user.id, params.id),
  ),
  defineRoute(bookingEndpoints.cancelBooking, async (context, { user, params, body }) => {
    const { cancelled, refundCents } = await cancelOwnBooking(
      context,
      user.id,
      params.id,
      body.scope,
    );
    return { bookings: cancelled.map(toBooking), refundCents };
  }),
  defineRoute(bookingEndpoints.changePlate, (context, { user, params, body }) =>
    changePlate(context, user.id, params.id, body.plate),
  ),
  defineRoute(bookingEndpoints.leaveEarly, async (context, { user, params }) =>
    toBooking(await leaveEarly(context, user.id, params.id)),
  ),
];
