import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createId } from '@/test/mock/ids';
import { BOOKING } from '@/test/mock/replies/bookings';
import { NOTICE } from '@/test/mock/replies/notices';
import { DISPATCHER, DRIVER } from '@/test/mock/users';
import { BookingListScreen } from '../shell/BookingListScreen';
import { createMockDevice, mockApi, renderScreen } from '../support';
import { createDeviceWithPermission, describeRoute, mockAppState, renderInbox } from './support';

const OFFER_PARAMS = { zoneId: createId(8011), waitlistEntryId: createId(8012) };
const OFFER_DATA = {
  noticeId: NOTICE.id,
  userId: DRIVER.id,
  target: { type: 'offer', ...OFFER_PARAMS },
};
const TOKEN = 'ab'.repeat(32);

describe('a tap', () => {
  test.each([
    ['offer', 'ZoneDetail', OFFER_PARAMS],
    ['booking', 'BookingDetail', { bookingId: BOOKING.id }],
    ['waitlist', 'Waitlist', {}],
    ['approvals', 'Approvals', {}],
    ['staff_booking', 'StaffBooking', { bookingId: BOOKING.id }],
  ])('on a notification with target %s opens %s', async (type, screenName, params) => {
    const { device } = await renderInbox();

    await device.emitPushTap({ ...OFFER_DATA, target: { type, ...params } });

    expect(await screen.findByText(describeRoute(screenName, params))).toBeOnTheScreen();
  });

  test('that launched the app opens its screen', async () => {
    const device = createMockDevice();
    device.push.addTapListener = (listener) => {
      listener(OFFER_DATA);
      return () => {};
    };

    await renderInbox({ path: '/', device });

    expect(await screen.findByText(describeRoute('ZoneDetail', OFFER_PARAMS))).toBeOnTheScreen();
  });

  test('while signed out goes through sign-in', async () => {
    const { device } = await renderInbox({ user: undefined });

    await device.emitPushTap(OFFER_DATA);

    expect(
      await screen.findByText(describeRoute('SignIn', { ...OFFER_PARAMS, next: 'ZoneDetail' })),
    ).toBeOnTheScreen();
  });

  test.each([
    ["another user's notification", { ...OFFER_DATA, userId: DISPATCHER.id }],
    ['a notification with malformed data', { target: 'offer' }],
  ])('on %s opens nothing', async (_description, data) => {
    const { device } = await renderInbox();

    await device.emitPushTap(data);

    expect(screen.queryByText('Destination')).toBeNull();
  });
});

describe('the device token', () => {
  const waitForSentTokens = (tokens) =>
    waitFor(() =>
      expect(mockApi.getRequests('registerPushDevice').map(({ body }) => body.token)).toEqual(
        tokens,
      ),
    );

  async function renderRegisteredApp() {
    const { device } = await renderInbox({ device: createDeviceWithPermission('granted') });
    await waitForSentTokens([TOKEN]);
    return device;
  }

  test('is not requested for a guest', async () => {
    const { device } = await renderInbox({
      user: undefined,
      device: createDeviceWithPermission('granted'),
    });

    expect(device.push.getToken).not.toHaveBeenCalled();
  });

  test('is sent once the prompt is accepted', async () => {
    const { device } = await renderInbox();
    const promptButton = await screen.findByRole('button', { name: 'Turn on notifications' });
    expect(device.push.getToken).not.toHaveBeenCalled();

    await fireEventAsync.press(promptButton);

    await waitForSentTokens([TOKEN]);
  });

  test("is sent after the permission is granted in the phone's settings", async () => {
    const enterForeground = mockAppState();
    const { device } = await renderInbox({ device: createDeviceWithPermission('denied') });
    await screen.findByText('Notifications are off');

    device.push.getPermission.mockResolvedValue('granted');
    await enterForeground();

    await waitForSentTokens([TOKEN]);
  });

  test('is sent again in the foreground', async () => {
    const enterForeground = mockAppState();
    await renderRegisteredApp();

    await enterForeground();

    await waitForSentTokens([TOKEN, TOKEN]);
  });

  test('is sent again when the network returns', async () => {
    const device = await renderRegisteredApp();

    await device.emitNetworkState(false);
    await device.emitNetworkState(true);

    await waitForSentTokens([TOKEN, TOKEN]);
  });

  test('is sent when it rotates', async () => {
    const device = await renderRegisteredApp();

    await device.emitPushToken({ platform: 'ios', token: 'rotated' });

    await waitForSentTokens([TOKEN, 'rotated']);
  });
});

test('a received notification refetches the bookings on screen', async () => {
  const { device } = await renderScreen(BookingListScreen, { user: DRIVER });
  await screen.findByText(BOOKING.orderNo);
  mockApi.setReply('listBookings', { items: [] });

  await device.emitPushReceipt(OFFER_DATA);

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
