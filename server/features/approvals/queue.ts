import { max } from 'date-fns/max';
import { and, countDistinct, eq, inArray } from 'drizzle-orm';
import type { Approval } from '@/contract/lot';
import { EQUIPMENT_SIZES, type Page, type PageQuery } from '@/contract/primitives';
import type { Queryable } from '@/server/db/connection';
import { getFirstRow, groupRows, sumRows } from '@/server/db/rows';
import { paginateBookings } from '../bookings/listing';
import { bookings } from '../bookings/tables';
import { selectStaffBookings, toStaffBooking } from '../gate/staffBookings';

const isPending = eq(bookings.status, 'pending_approval');

/** Lists pending requests by start, each as its first booking. */
export async function listApprovals(
  db: Queryable,
  query: PageQuery,
): Promise<Page<Approval> & { totalCount: number }> {
  const pagination = paginateBookings(query, 'start', 'asc');
  const firstBookingIds = db
    .selectDistinctOn([bookings.checkoutId], { id: bookings.id })
    .from(bookings)
    .where(isPending)
    .orderBy(bookings.checkoutId, bookings.start, bookings.plate);
  const [firstBookings, countRows] = await Promise.all([
    selectStaffBookings(db)
      .where(and(inArray(bookings.id, firstBookingIds), pagination.where))
      .orderBy(...pagination.orderBy)
      .limit(pagination.limit),
    db
      .select({ totalCount: countDistinct(bookings.checkoutId) })
      .from(bookings)
      .where(isPending),
  ]);

  const { checkoutId, plate, equipment, end, totalCents } = bookings;
  const members = await db
    .select({ checkoutId, plate, equipment, end, totalCents })
    .from(bookings)
    .where(
      and(
        isPending,
        inArray(
          bookings.orderNo,
          firstBookings.map(({ orderNo }) => orderNo),
        ),
      ),
    );
  const membersByCheckout = groupRows(members, (member) => member.checkoutId);

  const page = pagination.toPage(firstBookings, (first) => {
    const group = membersByCheckout.get(first.checkoutId) ?? [first];
    const sizes = EQUIPMENT_SIZES.filter((size) =>
      group.some((member) => member.equipment === size),
    );
    return {
      ...toStaffBooking(first),
      bookingId: first.id,
      bookingCount: group.length,
      plates: [...new Set(group.map((member) => member.plate))].sort(),
      equipmentSizes: sizes.length > 1 ? sizes : undefined,
      lastEnd: max(group.map((member) => member.end)).toISOString(),
      requestTotalCents: sumRows(group, (member) => member.totalCents),
    };
  });
  return { ...page, ...getFirstRow(countRows) };
}
