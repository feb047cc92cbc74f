import { bookStay } from '@/test/support/parking';

/** A new driver's booking of `STAY` in a new zone, with the path of its screen. */
export async function createBooking(server, checkoutFields = {}, zoneFields = {}) {
  const zone = await server.createZone(zoneFields);
  const driver = await server.createUser();
  const order = await bookStay(driver, zone, checkoutFields);
  return { ...order, zone, driver, path: `/bookings/${order.booking.id}` };
}

/** Covered screens stay in the DOM, so these match only what is visible. */
export function getVisibleByTestId(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getPass(page) {
  return getVisibleByTestId(page, 'pass');
}
