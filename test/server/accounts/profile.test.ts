import { expect, test } from 'vitest';
import { EMAIL, PASSWORD, postSignIn, requestCode, signUp } from '@/test/support/accounts';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
const NEW_EMAIL = 'ana.reyes@example.org';

async function changeEmail(client, fields = {}) {
  const code = await requestCode(server, NEW_EMAIL);
  return client.put('/me/email', { email: NEW_EMAIL, code, currentPassword: PASSWORD, ...fields });
}

test('an update normalizes the given fields and keeps the others', async () => {
  const ana = await server.createUser({ defaultPlate: '8ABC123' });

  await ana.patch('/me', { phone: '562.555.0199', defaultEquipment: 'reefer53', language: 'es' });

  expect((await ana.get('/me')).body).toMatchObject({
    ...ana.user,
    phone: '+15625550199',
    defaultEquipment: 'reefer53',
    language: 'es',
  });
});

test('null clears the default plate and equipment', async () => {
  const ana = await server.createUser({ defaultPlate: '8ABC123', defaultEquipment: 'bobtail' });
  const changes = { defaultPlate: null, defaultEquipment: null };

  expect((await ana.patch('/me', changes)).body).toMatchObject(changes);
});

test('notice toggles sent at once all apply', async () => {
  const ana = await server.createUser();

  await Promise.all([
    ana.patch('/me', { notifyPrefs: { waitlist: false } }),
    ana.patch('/me', { notifyPrefs: { reminders: false } }),
  ]);

  expect((await ana.get('/me')).body.notifyPrefs).toEqual({
    waitlist: false,
    bookingStatus: true,
    reminders: false,
  });
});

test.each([
  ['role', 'staff'],
  ['email', NEW_EMAIL],
])('an update cannot change the %s', async (field, value) => {
  const ana = await server.createUser();

  const { body } = await ana.patch('/me', { [field]: value });

  expect(body.error.fields).toEqual({ [field]: 'read_only' });
  expect((await ana.get('/me')).body).toMatchObject(ana.user);
});

test('an update ignores internal fields', async () => {
  const ana = await server.createUser();

  const { body } = await ana.patch('/me', {
    id: crypto.randomUUID(),
    passwordHash: 'x',
    deletedAt: '2027-01-01',
  });

  expect(body).toEqual({ ...ana.user, hasPassword: false });
});

test('after an e-mail change only the new address signs in', async () => {
  await changeEmail(await signUp(server));

  expect((await postSignIn(server, { email: EMAIL, password: PASSWORD })).status).toBe(401);
  expect((await postSignIn(server, { email: NEW_EMAIL, password: PASSWORD })).status).toBe(200);
});

test('the previous address is told of an e-mail change', async () => {
  await changeEmail(await signUp(server));
  await server.runDueWork();

  expect((await server.outbox.listMessages())[0]).toMatchObject({
    to: EMAIL,
    subject: 'Your Drayside e-mail address was changed',
  });
});

test('an e-mail change needs a code sent to the new address', async () => {
  const ana = await server.createUser({ email: EMAIL });

  const { body } = await ana.put('/me/email', {
    email: NEW_EMAIL,
    code: await requestCode(server, EMAIL),
  });

  expect(body.error.fields).toEqual({ code: 'incorrect_code' });
});

test('an e-mail change needs the current password', async () => {
  const { body } = await changeEmail(await signUp(server), { currentPassword: 'not the password' });

  expect(body.error.fields).toEqual({ currentPassword: 'incorrect_password' });
});

test("an e-mail change to another account's address is refused", async () => {
  await server.createUser({ email: NEW_EMAIL });

  expect((await changeEmail(await signUp(server))).body.error.code).toBe('email_taken');
});
