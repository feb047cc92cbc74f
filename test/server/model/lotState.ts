// The capacity rules, restated over raw rows. Nothing here imports product code.
export const MINUTE = 60_000;
export const QUARTER = 15 * MINUTE;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const SNAPSHOT_SQL = `select json_build_object(
  'zones', array(select to_json(zone) from (
    select id, total_spaces, mode, sizes, cancel_window_hours from zones order by id) zone),
  'bookings', array(select to_json(booking) from (
    select id, user_id, zone_id, order_no, checkout_id, plate, status, start, "end", space_no,
      equipment, owed_cents, extends_booking_id, checked_in_at, checked_out_at, left_early
    from bookings
    where status not in ('released', 'merged')
      and ("end" > $1 or (checked_in_at is not null and checked_out_at is null))
    order by order_no, start, plate, "end", status) booking),
  'entries', array(select to_json(entry) from waitlist_entries entry
    where status in ('waiting', 'offered') order by sequence),
  'closures', array(select to_json(closure) from zone_closures closure
    where "end" > $1 order by zone_id, start, "end", spaces)
) as snapshot`;

const INSTANT_COLUMNS = ['start', 'end', 'checked_in_at', 'expires_at'];

/** Reads the rows that can still matter, with instants as epoch milliseconds. */
export async function readLotState(server) {
  const now = server.clock.now().getTime();
  const { rows } = await server.context.db.$client.query({
    name: 'model_snapshot',
    text: SNAPSHOT_SQL,
    values: [new Date(now - 2 * HOUR)],
  });
  const { snapshot } = rows[0];
  for (const row of Object.values(snapshot).flat()) {
    for (const column of INSTANT_COLUMNS) row[column] &&= Date.parse(row[column]);
  }
  return { ...snapshot, now };
}

export const floorQuarter = (instant) => Math.floor(instant / QUARTER);
export const ceilQuarter = (instant) => Math.ceil(instant / QUARTER);
export const toQuarters = ({ start, end }) => ({ from: floorQuarter(start), to: ceilQuarter(end) });

export const isBooked = ({ status }) => status === 'confirmed' || status === 'active';
export const isPending = ({ status }) => status === 'pending_approval';
export const isLive = (booking) => isBooked(booking) || isPending(booking);
export const isOnSite = (booking) => Boolean(booking.checked_in_at) && !booking.checked_out_at;

export function filterByZone(rows, zone) {
  return rows.filter((row) => row.zone_id === zone.id);
}

/** The quarter hours promised to bookings, offers and closures. */
export function listHolds(state, zone) {
  const bookingHolds = filterByZone(state.bookings, zone)
    .filter((booking) => isLive(booking) || (booking.status === 'completed' && !booking.left_early))
    .map((booking) => ({
      from: booking.extends_booking_id
        ? ceilQuarter(booking.start)
        : floorQuarter(Math.min(booking.start, booking.checked_in_at ?? Infinity)),
      to: ceilQuarter(booking.end),
      spaces: 1,
    }));
  const offers = state.entries.filter((entry) => entry.offered_zone_id === zone.id);
  const otherHolds = [...offers, ...filterByZone(state.closures, zone)].map((row) => ({
    ...toQuarters(row),
    spaces: row.spaces ?? 1,
  }));
  return [...bookingHolds, ...otherHolds];
}

function listOverstays({ bookings, now }, zone) {
  return filterByZone(bookings, zone)
    .filter(
      (booking) => isOnSite(booking) && (booking.status === 'cancelled' || booking.end <= now),
    )
    .map((booking) => ({
      from:
        booking.status === 'cancelled'
          ? floorQuarter(booking.checked_in_at)
          : ceilQuarter(booking.end),
      to: ceilQuarter(now + HOUR),
      spaces: 1,
    }));
}

export function getPeak(holds, { from, to }) {
  const useByQuarter = new Map();
  for (const hold of holds) {
    for (let quarter = Math.max(hold.from, from); quarter < Math.min(hold.to, to); quarter++) {
      useByQuarter.set(quarter, (useByQuarter.get(quarter) ?? 0) + hold.spaces);
    }
  }
  return Math.max(0, ...useByQuarter.values());
}

export function getPeakUse(state, zone, quarters) {
  return getPeak([...listHolds(state, zone), ...listOverstays(state, zone)], quarters);
}

export function hasSpaces(state, zone, quarters, spaceCount = 1) {
  return getPeakUse(state, zone, quarters) + spaceCount <= zone.total_spaces;
}

export function isEligible({ now }, zone, { start, equipment }) {
  return zone.sizes.includes(equipment) && (zone.mode === 'instant' || start > now);
}

/** Whether some zone could take the stay of a waitlist entry now. */
export function isBookable(state, entry) {
  return state.zones.some(
    (zone) =>
      (entry.zone_id ?? zone.id) === zone.id &&
      isEligible(state, zone, entry) &&
      hasSpaces(state, zone, toQuarters(entry)),
  );
}

export function listUsedNumbers(state, zone) {
  return filterByZone(state.bookings, zone)
    .filter((booking) => booking.space_no && (booking.status === 'active' || isOnSite(booking)))
    .map((booking) => booking.space_no);
}

export function hasFreeNumber(state, zone) {
  const closedCount = filterByZone(state.closures, zone)
    .filter(({ start, end }) => start <= state.now && state.now < end)
    .reduce((sum, { spaces }) => sum + spaces, 0);
  return listUsedNumbers(state, zone).length + closedCount < zone.total_spaces;
}

export function hasPlateOverlap(state, userId, plate, { start, end }) {
  return state.bookings.some(
    (booking) =>
      isLive(booking) &&
      booking.user_id === userId &&
      booking.plate === plate &&
      booking.start < end &&
      start < booking.end,
  );
}

export function findOpenExtension(state, parent) {
  return state.bookings.find(
    (booking) => booking.extends_booking_id === parent.id && isLive(booking),
  );
}

export function getZoneOf(state, booking) {
  return state.zones.find(({ id }) => id === booking.zone_id);
}
