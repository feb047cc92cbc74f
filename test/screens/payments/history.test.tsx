import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { MOCK_NOW } from '@/test/mock/clock';
import { createId } from '@/test/mock/ids';
import { paymentReplies, RECEIPT, RECEIPT_LINE } from '@/test/mock/replies/payments';
import { DISPATCHER, DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

function renderReceipt(fields = {}) {
  mockApi.setReply('getReceipt', { ...RECEIPT, ...fields });
  return renderApp({ path: `/payments/${RECEIPT.id}`, user: DRIVER });
}

test('an empty history says so', async () => {
  mockApi.setReply('listPayments', { items: [] });
  await renderApp({ path: '/payments', user: DRIVER });

  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

test('a receipt shows a refund that waits for the debit', async () => {
  const refund = { id: createId(320), amountCents: 654, status: 'deferred', at: MOCK_NOW };
  await renderReceipt({ status: 'processing', deferredRefundCents: 654, refunds: [refund] });

  expect(await screen.findByText('Sent once the debit settles')).toBeOnTheScreen();
  expect(screen.getByText('$10.00')).toBeOnTheScreen();
});

test('the receipt of a late charge explains it and links to no booking', async () => {
  await renderReceipt({ status: 'refunded', isLateCharge: true });

  expect(await screen.findByText(/Nothing was booked/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'View booking' })).toBeNull();
});

test('a long receipt shows more lines on request', async () => {
  const lines = Array.from({ length: 8 }, (_, index) => ({
    ...RECEIPT_LINE,
    bookingId: createId(index),
  }));
  await renderReceipt({ lines });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Show more (3 left)' }));

  expect(screen.getAllByText(RECEIPT_LINE.zoneName)).toHaveLength(8);
});

test('a shared receipt has the order and total but no card digits', async () => {
  const { device } = await renderReceipt();

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Share' }));

  const [[{ message }]] = device.shareText.mock.calls;
  expect(message).toMatch(new RegExp(`${RECEIPT.orderNo}.*Total: \\$16\\.54`, 's'));
  expect(message).not.toContain('4242');
});

test('a receipt opens its PDF by a signed link', async () => {
  const { device } = await renderReceipt();

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Open PDF' }));

  await waitFor(() =>
    expect(device.openUrl).toHaveBeenCalledWith(paymentReplies.createReceiptLink.url),
  );
});

test("the statement opens at the port's month and stops there", async () => {
  mockApi.setTime('2027-06-01T06:30:00.000Z');
  await renderApp({ path: '/statement', user: DISPATCHER });
  await screen.findByText('8ABC123 · Luis Mora');

  expect(mockApi.getRequests('getStatement')).toMatchObject([{ params: { month: '2027-05' } }]);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('a month without payments says so and offers no CSV', async () => {
  await renderApp({ path: '/statement', user: DISPATCHER });
  await screen.findByRole('button', { name: 'Download CSV' });
  mockApi.setReply('getStatement', { ...paymentReplies.getStatement, items: [] });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('No charges or refunds in May 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Download CSV' })).toBeNull();
});
