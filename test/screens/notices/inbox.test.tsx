import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Screen } from '@/src/components/common';
import { InboxButton } from '@/src/features/notices';
import { NOTICE } from '@/test/mock/replies/notices';
import { DRIVER } from '@/test/mock/users';
import { mockApi, renderScreen } from '../support';
import { createDeviceWithPermission, describeRoute, mockAppState, renderInbox } from './support';

const UNREAD_NOTICE = { ...NOTICE, readAt: null };

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

function BellScreen() {
  return <Screen title="Subject" actions={<InboxButton />} />;
}

test('an unread notice shows its text, its age and a marker', async () => {
  mockApi.setReply('listNotices', { items: [UNREAD_NOTICE] });
  await renderInbox();

  expect(await screen.findByText(NOTICE.body)).toBeOnTheScreen();
  expect(screen.getByText('2 h ago')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a notice of an unknown kind is shown', async () => {
  mockApi.setReply('listNotices', { items: [{ ...NOTICE, kind: 'future_kind' }] });
  await renderInbox();

  expect(await screen.findByText(NOTICE.title)).toBeOnTheScreen();
});

test("the text is requested in the app's language", async () => {
  await renderInbox({ user: { ...DRIVER, language: 'es' }, settings: { language: 'es' } });
  await screen.findByText(NOTICE.title);

  expect(mockApi.getRequests('listNotices')[0].query).toEqual({ language: 'es' });
});

test('pressing a notice opens its target', async () => {
  await renderInbox();

  await pressButton(/Booking confirmed/);

  expect(
    await screen.findByText(describeRoute('BookingDetail', { bookingId: NOTICE.target.bookingId })),
  ).toBeOnTheScreen();
});

test('leaving the inbox marks the loaded notices as read', async () => {
  mockApi.setReply('listNotices', { items: [UNREAD_NOTICE] });
  await renderInbox();
  await screen.findByText('New');
  expect(mockApi.getRequests('markNoticesRead')).toEqual([]);

  await pressButton('Back');

  await waitFor(() =>
    expect(mockApi.getRequests('markNoticesRead')).toMatchObject([
      { params: { id: NOTICE.id }, body: { scope: 'earlier' } },
    ]),
  );
});

test('an empty inbox says so', async () => {
  mockApi.setReply('listNotices', { items: [] });
  await renderInbox();

  expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
});

test('the bell announces the unread count and opens the inbox', async () => {
  mockApi.setReply('getInboxSummary', { unreadCount: 3, latestNoticeId: NOTICE.id });
  await renderScreen(BellScreen, { user: DRIVER });

  await pressButton('Notices, 3');

  expect(await screen.findByText(NOTICE.title)).toBeOnTheScreen();
});

test('a guest has no bell', async () => {
  await renderScreen(BellScreen);

  expect(screen.queryByRole('button', { name: /Notices/ })).toBeNull();
});

test("the denied banner opens the phone's settings", async () => {
  const { device } = await renderInbox({ device: createDeviceWithPermission('denied') });

  await pressButton('Open phone settings');

  expect(device.openSettings).toHaveBeenCalled();
});

test('the denied banner stays when the system would allow another prompt', async () => {
  const enterForeground = mockAppState();
  const { device } = await renderInbox();
  device.push.requestPermission.mockResolvedValue('denied');
  await pressButton('Turn on notifications');

  await enterForeground();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
