import { screen } from '@testing-library/react-native';
import { mockApi } from '../support';
import { fillFields, getRequestBodies, pressTopButton, PROFILE, renderSignedIn } from './support';

const NO_BLOCKERS = {
  liveBookingCount: 0,
  pendingRequestCount: 0,
  owedCents: 0,
  unsettledPaymentCount: 0,
  unsettledRefundCount: 0,
  isLastStaffMember: false,
};

test('a failed profile save is shown and keeps the typed text', async () => {
  await renderSignedIn('/profile');
  mockApi.setError('updateProfile', 'rate_limited');

  await fillFields({ Company: 'Harbor Line' });
  await pressTopButton('Save');

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Harbor Line');
});

test('leaving an edited profile asks first', async () => {
  await renderSignedIn('/profile');

  await fillFields({ Company: 'Harbor Line' });
  await pressTopButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an account without a phone or company can save its name', async () => {
  await renderSignedIn('/profile', { profile: { ...PROFILE, phone: '', company: '' } });

  await fillFields({ 'Full name': 'Ana Ruiz Soto' });
  await pressTopButton('Save');

  await screen.findByText('Profile saved.');
  expect(getRequestBodies('updateProfile')).toMatchObject([{ name: 'Ana Ruiz Soto' }]);
});

test('a wrong current password is reported beside its field', async () => {
  mockApi.setError('changePassword', 'validation_failed', {
    fields: { currentPassword: 'incorrect_password' },
  });
  await renderSignedIn('/profile/password');

  await fillFields({ 'Current password': 'not the password', 'New password': 'seven cranes' });
  await pressTopButton('Save');

  expect(await screen.findByHintText("This password isn't right.")).toHaveDisplayValue(
    'not the password',
  );
});

test('an account without a password is not asked for the current one', async () => {
  await renderSignedIn('/profile/password', { profile: { ...PROFILE, hasPassword: false } });

  await screen.findByRole('heading', { name: 'Set a password' });

  expect(screen.queryByLabelText('Current password')).toBeNull();
});

test('deletion lists what to settle first and stays disabled', async () => {
  mockApi.setReply('getDeletionBlockers', { ...NO_BLOCKERS, liveBookingCount: 2, owedCents: 1654 });

  await renderSignedIn('/delete-account');

  expect(await screen.findByText('2 open bookings')).toBeOnTheScreen();
  expect(screen.getByText('$16.54 owed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
