import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PERSISTED_STATE_KEY } from '@/test/mock/appState';
import { BOOKING, PAYMENT } from '@/test/mock/replies/bookings';
import { mockApi, renderApp } from '../support';
import {
  CARD_FIELDS,
  fillFields,
  findEnabledPayButton,
  pressPay,
  renderPaymentScreen,
} from './PaymentScreen';

const RESULT = { bookings: [BOOKING], payment: PAYMENT };
const COMPLETED = { status: 'completed', ...RESULT };
const DECLINE = { kind: 'declined', reason: 'Your card has insufficient funds.' };

function listSentKeys() {
  return mockApi.getRequests('createBookings').map(({ headers }) => headers['idempotency-key']);
}

function waitForCompletion(onCompleted) {
  return waitFor(() => expect(onCompleted).toHaveBeenCalledWith(expect.objectContaining(RESULT)));
}

/** Pays, and closes the app while the reply is outstanding. Resolves with the device. */
async function closeAppWhilePaying() {
  mockApi.holdReplies('createBookings');
  mockApi.setReply('listPaymentMethods', { items: [] });
  const { device } = await renderPaymentScreen();
  await fillFields(CARD_FIELDS);
  await pressPay();
  await waitFor(() => expect(listSentKeys()).toHaveLength(1));
  screen.unmount();
  return device;
}

test('a double tap pays once', async () => {
  const { onCompleted } = await renderPaymentScreen();
  const payButton = await findEnabledPayButton();

  fireEvent.press(payButton);
  fireEvent.press(payButton);

  await waitForCompletion(onCompleted);
  expect(listSentKeys()).toHaveLength(1);
});

test("a decline shows the processor's reason, and the next try has a new key", async () => {
  mockApi.setError('createBookings', 'payment_refused', { details: DECLINE });
  const { onCompleted } = await renderPaymentScreen();
  await pressPay();
  await screen.findByText(DECLINE.reason);

  mockApi.restoreReply('createBookings');
  await pressPay();

  await waitForCompletion(onCompleted);
  expect(new Set(listSentKeys()).size).toBe(2);
});

test.each([
  ['a lost reply', () => mockApi.dropConnection('createBookings')],
  ['a pending payment', () => mockApi.setError('createBookings', 'payment_pending')],
  ['a server error', () => mockApi.setError('createBookings', 'internal_error')],
])('%s is looked up until it completes', async (_name, injectFault) => {
  injectFault();
  mockApi.setReply('getCheckout', { status: 'pending' });
  const { onCompleted } = await renderPaymentScreen();
  await pressPay();
  await screen.findByText('Confirming payment…');
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();

  mockApi.setReply('getCheckout', COMPLETED);

  await waitForCompletion(onCompleted);
  expect(listSentKeys()).toEqual([mockApi.getRequests('getCheckout')[0].params.key]);
});

test('a payment that the server never saw keeps its key through later tries', async () => {
  mockApi.setError('createBookings', 'service_unavailable');
  const { onCompleted } = await renderPaymentScreen();
  await pressPay();
  await screen.findByText(/safe to try again/);
  mockApi.setError('createBookings', 'rate_limited');
  await pressPay();
  await screen.findByText(/Too many tries/);

  mockApi.restoreReply('createBookings');
  await pressPay();

  await waitForCompletion(onCompleted);
  expect(listSentKeys()).toEqual(Array(3).fill(listSentKeys()[0]));
});

test('a request that arrives after the first lookup is still found', async () => {
  mockApi.setError('createBookings', 'service_unavailable');
  const { onCompleted } = await renderPaymentScreen();
  await pressPay();
  await screen.findByText(/safe to try again/);

  mockApi.setReply('getCheckout', COMPLETED);

  await waitForCompletion(onCompleted);
  expect(listSentKeys()).toHaveLength(1);
});

test('the device stores the key before the reply, and never the card', async () => {
  await closeAppWhilePaying();

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain(listSentKeys()[0]);
  expect(storedText).not.toMatch(/5555 ?5555/);
});

test('after a restart, the same screen receives the result and drops the key', async () => {
  const device = await closeAppWhilePaying();
  mockApi.setReply('getCheckout', COMPLETED);

  const { onCompleted } = await renderPaymentScreen({ device });

  await waitForCompletion(onCompleted);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(PERSISTED_STATE_KEY)).not.toContain(listSentKeys()[0]),
  );
});

test.each([
  [COMPLETED, `The port received your payment of $16.54 for order ${PAYMENT.orderNo}.`],
  [{ status: 'refused', refusal: DECLINE }, DECLINE.reason],
])('after a restart on another screen, a dialog gives outcome %#', async (state, expectedText) => {
  const device = await closeAppWhilePaying();
  mockApi.setReply('getCheckout', state);

  await renderApp({ device, path: '/payments' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [
    'extendBooking',
    { type: 'extension', end: BOOKING.end },
    { booking: BOOKING, payment: PAYMENT },
  ],
  ['payAmountDue', { type: 'amountDue' }, RESULT],
])('%s is sent with a key and the quoted total', async (name, purchase, reply) => {
  mockApi.setReply(name, reply);
  const { onCompleted } = await renderPaymentScreen({
    purchase: { ...purchase, bookingId: BOOKING.id },
  });

  await pressPay();

  await waitForCompletion(onCompleted);
  expect(mockApi.getRequests(name)).toMatchObject([
    { headers: { 'idempotency-key': expect.any(String) }, body: { quotedTotalCents: 1654 } },
  ]);
});
