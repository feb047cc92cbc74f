import { screen, waitFor } from '@testing-library/react-native';
import { createToken, DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';
import {
  AUTH_RESULT,
  CODE_SENT,
  fillFields,
  getRequestBodies,
  pressTopButton,
  renderSignedIn,
} from './support';

const SIGN_UP_FIELDS = {
  'Full name': 'Ana Ruiz',
  Company: 'Ruiz Drayage',
  Phone: '(310) 555-0100',
  'E-mail': ' Ana@Example.com',
};

beforeEach(() => mockApi.setReply('requestCode', CODE_SENT));

async function submitSignUpDetails(fields = {}) {
  await renderApp({ path: '/sign-up' });
  await fillFields({ ...SIGN_UP_FIELDS, ...fields });
  await pressTopButton('Continue');
}

async function submitSignInCode() {
  await renderApp({ path: '/sign-in' });
  await fillFields({ 'E-mail': DRIVER.email });
  await pressTopButton('Send me a code instead');
  await fillFields({ Code: '004217' });
  await pressTopButton('Sign in');
}

test('a wrong password shows the refusal and keeps the typed text', async () => {
  mockApi.setError('signIn', 'invalid_credentials');
  await renderApp({ path: '/sign-in' });

  await fillFields({ 'E-mail': DRIVER.email, Password: 'not the password' });
  await pressTopButton('Sign in');

  expect(await screen.findByText(/sign-in details don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the password');
});

test('a code is not requested for a malformed address', async () => {
  await renderApp({ path: '/sign-in' });

  await fillFields({ 'E-mail': 'ana@example' });
  await pressTopButton('Send me a code instead');

  expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true);
  expect(getRequestBodies('requestCode')).toEqual([]);
});

test('a wrong code is reported beside its field', async () => {
  mockApi.setError('signIn', 'invalid_credentials', { fields: { code: 'incorrect_code' } });

  await submitSignInCode();

  expect(await screen.findByHintText('This code is wrong or has expired.')).toHaveDisplayValue(
    '004217',
  );
});

test('a code for an address without an account leads to sign-up with that address', async () => {
  mockApi.setError('signIn', 'account_not_found');
  await submitSignInCode();

  await pressTopButton('Create account');

  await screen.findByLabelText('Full name');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(DRIVER.email);
});

test('sign-up marks a bad phone number and sends no code', async () => {
  await submitSignUpDetails({ Phone: '+1' });

  expect(screen.getByLabelText('Phone')).toHaveProp('aria-invalid', true);
  expect(getRequestBodies('requestCode')).toEqual([]);
});

test('Back from the code step shows the sign-up details as typed', async () => {
  await submitSignUpDetails();
  await screen.findByLabelText('Code');

  await pressTopButton('Back');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('(310) 555-0100');
});

test('sign-up with a known address signs in with the same code', async () => {
  mockApi.setError('signUp', 'email_taken');
  mockApi.setReply('signIn', AUTH_RESULT);
  await submitSignUpDetails();
  await fillFields({ Code: '004217' });

  await pressTopButton('Create account');
  await pressTopButton('Sign in');

  await screen.findByRole('heading', { name: 'Terminals' });
  expect(getRequestBodies('signIn')).toEqual([{ email: DRIVER.email, code: '004217' }]);
});

test('a token that is over a day old is renewed at launch', async () => {
  mockApi.setReply('renewSession', AUTH_RESULT);

  const { device } = await renderSignedIn('/account', {
    token: createToken(DRIVER, '2027-05-20T00:00:00Z'),
  });

  await waitFor(async () => expect(await device.tokenStore.readToken()).toBe(AUTH_RESULT.token));
});
