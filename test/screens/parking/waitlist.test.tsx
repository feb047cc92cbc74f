import { fireEventAsync, screen } from '@testing-library/react-native';
import { MAX_WAITLIST_ENTRIES } from '@/contract/waitlist';
import { createId } from '@/test/mock/ids';
import { WAITLIST_ENTRY } from '@/test/mock/replies/waitlist';
import { STAY, ZONE } from '@/test/mock/replies/zones';
import { DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

async function renderJoinForm() {
  const query = new URLSearchParams({ ...STAY, equipment: 'chassis40', power: 'none' });
  await renderApp({ path: `/waitlist/join?${query}`, user: DRIVER });
  await screen.findByText('Any matching zone');
}

test('leaves the waitlist after a confirmation', async () => {
  await renderApp({ path: '/waitlist', user: DRIVER });
  await fireEventAsync.press(await screen.findByText('Leave'));
  mockApi.setReply('listWaitlist', { items: [{ ...WAITLIST_ENTRY, status: 'left' }] });

  await fireEventAsync.press(screen.getAllByText('Leave').at(-1));

  expect(await screen.findByText("You're not waiting for a space")).toBeOnTheScreen();
  expect(mockApi.getRequests('leaveWaitlist')[0].params.id).toBe(WAITLIST_ENTRY.id);
});

test('disables joining at the limit of open entries', async () => {
  const items = Array.from({ length: MAX_WAITLIST_ENTRIES }, (_value, index) => ({
    ...WAITLIST_ENTRY,
    id: createId(410 + index),
  }));
  mockApi.setReply('listWaitlist', { items });

  await renderJoinForm();

  expect(await screen.findByText(/^You can wait for 5 stays/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join waitlist' })).toBeDisabled();
});

test('leads to checkout when a space opened before joining', async () => {
  mockApi.setError('joinWaitlist', 'space_available', { details: { zoneId: ZONE.id } });
  await renderJoinForm();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Join waitlist' }));
  await fireEventAsync.press(await screen.findByText('Book now'));

  expect(await screen.findByText('Pay $16.54')).toBeOnTheScreen();
});

test('ends an offer at its expiry in server time, before the list says so', async () => {
  const offer = {
    status: 'offered',
    offeredZoneId: ZONE.id,
    offerExpiresAt: '2027-06-01T11:59:00.000Z',
  };
  mockApi.setReply('listWaitlist', { items: [{ ...WAITLIST_ENTRY, ...offer }] });

  await renderApp({ path: `/zones/${ZONE.id}?waitlistEntryId=${WAITLIST_ENTRY.id}`, user: DRIVER });

  expect(await screen.findByText('This offer has ended')).toBeOnTheScreen();
});
