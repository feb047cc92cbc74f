import { fireEventAsync, screen } from '@testing-library/react-native';
import { createId } from '@/test/mock/ids';
import { SAVED_BANK_ACCOUNT, SAVED_CARD } from '@/test/mock/replies/payments';
import { DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';
import { CARD_FIELDS, fillFields } from './PaymentScreen';

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('makes another method the default', async () => {
  mockApi.setReply('listPaymentMethods', { items: [SAVED_CARD, SAVED_BANK_ACCOUNT] });
  await renderApp({ path: '/payment-methods', user: DRIVER });

  await pressButton('Make default: ACH •••• 6789');

  expect(await screen.findByText('ACH •••• 6789 is now your default.')).toBeOnTheScreen();
  expect(mockApi.getRequests('setDefaultPaymentMethod')[0].params.id).toBe(SAVED_BANK_ACCOUNT.id);
});

test('says what to do before a method in use can be removed', async () => {
  mockApi.setError('removePaymentMethod', 'method_in_use', {
    details: { orderNos: ['DS-100007'], waitlistEntryIds: [createId(400)] },
  });
  await renderApp({ path: '/payment-methods', user: DRIVER });

  await pressButton('Remove: Visa •••• 4242');
  await pressButton('Remove');

  expect(
    await screen.findByText(/Withdraw request DS-100007 first.*Leave that waitlist first/),
  ).toBeOnTheScreen();
});

test('disables changes while offline', async () => {
  const { device } = await renderApp({ path: '/payment-methods', user: DRIVER });
  await screen.findByText('Visa •••• 4242');

  await device.emitNetworkState(false);

  expect(screen.getByRole('button', { name: /^Remove/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add payment method' })).toBeDisabled();
});

test('keeps the typed card when it is refused', async () => {
  mockApi.setError('addPaymentMethod', 'payment_refused', {
    details: { kind: 'authentication_required', reason: '' },
  });
  await renderApp({ path: '/payment-methods/new', user: DRIVER });
  await fillFields(CARD_FIELDS);

  await pressButton('Save');

  expect(await screen.findByText(/needs 3-D Secure/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('5555 5555 5555 4444');
});
