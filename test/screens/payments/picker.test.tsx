import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { SAVED_BANK_ACCOUNT, SAVED_CARD } from '@/test/mock/replies/payments';
import { mockApi } from '../support';
import {
  BANK_FIELDS,
  CARD_FIELDS,
  fillFields,
  pressPay,
  renderPaymentScreen,
} from './PaymentScreen';

async function chooseMethod(name) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

async function payAndReadPayment(onCompleted) {
  await pressPay();
  await waitFor(() => expect(onCompleted).toHaveBeenCalled());
  return mockApi.getRequests('createBookings')[0].body.payment;
}

test('preselects the default method', async () => {
  mockApi.setReply('listPaymentMethods', { items: [SAVED_BANK_ACCOUNT, SAVED_CARD] });
  const { onCompleted } = await renderPaymentScreen();

  expect(await payAndReadPayment(onCompleted)).toEqual({ methodId: SAVED_CARD.id });
});

test('sends a new card, to be saved', async () => {
  const { onCompleted } = await renderPaymentScreen();
  await chooseMethod('New card');
  await fillFields(CARD_FIELDS);
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Save this method' }));

  expect(screen.getByText('Mastercard')).toBeOnTheScreen();
  expect(await payAndReadPayment(onCompleted)).toEqual({
    card: {
      number: '5555555555554444',
      expMonth: 12,
      expYear: 2034,
      cvc: '987',
      holderName: 'Ana Ruiz',
    },
    save: true,
  });
});

test('reports a mistyped card number at its last digit', async () => {
  await renderPaymentScreen();
  await chooseMethod('New card');

  await fillFields({ 'Card number': '4242424242424241' });

  expect(await screen.findByText('Check the card number.')).toBeOnTheScreen();
});

test("shows the server's field error beside the field", async () => {
  mockApi.setError('createBookings', 'validation_failed', {
    fields: { 'payment.card.expMonth': 'card_expired' },
  });
  await renderPaymentScreen();
  await chooseMethod('New card');
  await fillFields(CARD_FIELDS);

  await pressPay();

  expect(await screen.findByHintText('This card has expired.')).toHaveDisplayValue('12/34');
});

test('sends no debit without a valid routing number and consent', async () => {
  await renderPaymentScreen();
  await chooseMethod(/New bank account/);
  await fillFields({ ...BANK_FIELDS, 'Routing number': '110000001' });

  await pressPay();

  expect(await screen.findByText('Check the 9-digit routing number.')).toBeOnTheScreen();
  expect(screen.getByText('Authorize the debit to continue.')).toBeOnTheScreen();
  expect(mockApi.getRequests('createBookings')).toEqual([]);
});

test('repeats a missing consent beside the button', async () => {
  await renderPaymentScreen();
  await chooseMethod(/New bank account/);
  await fillFields(BANK_FIELDS);

  await pressPay();

  expect(await screen.findAllByText('Authorize the debit to continue.')).toHaveLength(2);
});

test('the authorization names the amount, account, timing and way to revoke', async () => {
  await renderPaymentScreen({ isRequest: true });
  await chooseMethod(/New bank account/);

  await fillFields(BANK_FIELDS);

  expect(
    screen.getByText(/^I authorize Port.* \$16\.54 .* 6789 when it approves .* revoke .*@/),
  ).toBeOnTheScreen();
});

test('asks for no method when the total is zero', async () => {
  const { onCompleted } = await renderPaymentScreen({ totalCents: 0 });

  expect(await payAndReadPayment(onCompleted)).toBeUndefined();
  expect(screen.queryByText('Payment method')).toBeNull();
});

test('offers a new card when the saved methods fail to load', async () => {
  mockApi.setError('listPaymentMethods', 'internal_error');
  await renderPaymentScreen();

  expect(await screen.findByText("Couldn't load your saved methods.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toBeOnTheScreen();
});
