import type { StackScreenName } from '@/app/screens';
import type { TabName } from '@/app/tabs';
import { updateDemoFeeds } from '@/dev/demo/feeds/demoFeeds';
import { seedParking } from '@/dev/demo/parking/seedParking';
import { signInDemoUser } from '@/test/support/demoLogins';
import { parsePortTime } from '@/test/support/parking';
import { expect, expectAccessible, test } from './support';

const STAY_QUERY = new URLSearchParams({
  start: parsePortTime('2027-06-08 20:00'),
  end: parsePortTime('2027-06-09 06:00'),
  equipment: 'chassis40',
  power: 'none',
});

async function getFirstId(client, path) {
  return (await client.get(path)).body.items[0].id;
}

/** The return type makes a new screen a compile error until it is listed here. */
async function getScreenLinks(
  server,
): Promise<Record<StackScreenName | TabName, [session: unknown, path: string]>> {
  const guest = undefined;
  const driver = await signInDemoUser(server, 'driver');
  const dispatcher = await signInDemoUser(server, 'dispatcher');
  const staff = await signInDemoUser(server, 'staff');
  const terminalId = await getFirstId(driver, '/terminals');
  const [camera] = (await driver.get(`/terminals/${terminalId}`)).body.cameras;
  const [{ id: bookingId, zoneId }] = (await driver.get('/bookings?tab=upcoming')).body.items;
  const paymentId = await getFirstId(driver, '/payments');

  return {
    SignIn: [guest, '/sign-in'],
    SignUp: [guest, '/sign-up'],
    ResetPassword: [guest, '/reset-password'],
    Terminals: [guest, '/terminals'],
    TerminalDetail: [guest, `/terminals/${terminalId}`],
    Camera: [guest, `/cameras/${camera.id}?terminalId=${terminalId}`],
    Vessels: [guest, '/vessels'],
    Traffic: [guest, '/traffic'],

    Parking: [driver, '/parking'],
    ZoneDetail: [driver, `/zones/${zoneId}`],
    Checkout: [driver, `/zones/${zoneId}/checkout?${STAY_QUERY}`],
    Bookings: [driver, '/bookings?tab=upcoming'],
    BookingDetail: [driver, `/bookings/${bookingId}`],
    ExtendBooking: [driver, `/bookings/${bookingId}/extend`],
    AmountDue: [driver, `/bookings/${bookingId}/pay`],
    Waitlist: [driver, '/waitlist'],
    JoinWaitlist: [driver, `/waitlist/join?${STAY_QUERY}`],
    Inbox: [driver, '/notices'],
    Profile: [driver, '/profile'],
    ChangeEmail: [driver, '/profile/email'],
    ChangePassword: [driver, '/profile/password'],
    Settings: [driver, '/settings'],
    DeleteAccount: [driver, '/delete-account'],
    PaymentMethods: [driver, '/payment-methods'],
    AddPaymentMethod: [driver, '/payment-methods/new'],
    PaymentHistory: [driver, '/payments'],
    Receipt: [driver, `/payments/${paymentId}`],

    FleetRoster: [dispatcher, '/fleet'],
    Statement: [dispatcher, '/statement'],

    Account: [staff, '/account'],
    Approvals: [staff, '/staff/approvals'],
    Gate: [staff, '/staff/gate'],
    StaffBooking: [staff, `/staff/bookings/${bookingId}`],
    OwedBookings: [staff, '/staff/owed'],
    StaffZones: [staff, '/staff/zones'],
    StaffZone: [staff, `/staff/zones/${zoneId}`],
    ZoneEditor: [staff, `/staff/zones/edit?zoneId=${zoneId}`],
    ZoneClosure: [staff, `/staff/zones/${zoneId}/closure`],
    StaffTerminals: [staff, '/staff/terminals'],
    TerminalEditor: [staff, `/staff/terminals/edit?terminalId=${terminalId}`],
    TerminalNotice: [staff, `/staff/terminals/${terminalId}/notice`],
    FeedHealth: [staff, '/staff/feeds'],
    StaffMembers: [staff, '/staff/members'],
    StaffActions: [staff, '/staff/actions'],
  };
}

/** Navigates through the browser's history, which is much faster than a restart. */
async function followLink(page, path) {
  const previousContent = await page.getByRole('main').elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await page.waitForFunction(
    (element) => !element.isConnected || element.closest('[aria-hidden=true]'),
    previousContent,
  );
}

test('every screen of the demo port has no serious axe finding', async ({ app, page, server }) => {
  test.slow();
  await Promise.all([seedParking(server.context), updateDemoFeeds(server.context)]);
  await server.runDueWork();

  let currentSession = null;
  for (const [screenName, [session, path]] of Object.entries(await getScreenLinks(server))) {
    await test.step(screenName, async () => {
      if (session === currentSession) await followLink(page, path);
      else await app.open(path, { session });
      currentSession = session;

      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(page.getByTestId('error-state')).toHaveCount(0);
      await expectAccessible(page);
    });
  }
});
