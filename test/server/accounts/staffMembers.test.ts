import { expect, test } from 'vitest';
import { EMAIL, isSignedIn, signInAgain, signUp } from '@/test/support/accounts';
import { TEST_NOW } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();

function createStaffMember(name = 'Leilani Park') {
  return server.createUser({ role: 'staff', name });
}

async function listStaffNames(staff) {
  return (await staff.get('/staff/members')).body.items.map(({ name }) => name).sort();
}

test('an appointed account is signed out, and is staff on its next sign-in', async () => {
  const ana = await signUp(server);

  await (await createStaffMember()).post('/staff/members', { email: 'Ana@Example.com' });

  expect(await isSignedIn(ana)).toBe(false);
  expect(await listStaffNames(await signInAgain(server))).toEqual(['Ana Reyes', 'Leilani Park']);
});

test('an address without an account cannot be appointed', async () => {
  const { body } = await (await createStaffMember()).post('/staff/members', { email: EMAIL });

  expect(body.error.code).toBe('account_not_found');
});

test('a driver cannot appoint anyone', async () => {
  const ana = await server.createUser({ email: EMAIL });

  expect((await ana.post('/staff/members', { email: EMAIL })).status).toBe(403);
});

test('appointing a staff member again records nothing', async () => {
  const staff = await createStaffMember();

  await staff.post('/staff/members', { email: staff.user.email });

  expect((await staff.get('/staff/actions')).body.items).toEqual([]);
});

test('a removed member is signed out and returns to their earlier role', async () => {
  const staff = await createStaffMember();
  const { user } = await signUp(server, { role: 'dispatcher' });
  await staff.post('/staff/members', { email: EMAIL });
  const member = await signInAgain(server);

  await staff.delete(`/staff/members/${user.id}`);

  expect(await isSignedIn(member)).toBe(false);
  expect((await (await signInAgain(server)).get('/me')).body.role).toBe('dispatcher');
});

test('the last staff member cannot be removed', async () => {
  const staff = await createStaffMember();

  const { body } = await staff.delete(`/staff/members/${staff.user.id}`);

  expect(body.error.code).toBe('last_staff_member');
});

test('when all staff members leave at once, one stays', async () => {
  const members = await Promise.all(['A', 'B', 'C', 'D'].map((name) => createStaffMember(name)));

  const responses = await Promise.all(
    members.map((member, index) =>
      member.delete(index % 2 ? '/me' : `/staff/members/${member.user.id}`),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 409]);
});

test('the action log says who did what and when, newest first, in pages', async () => {
  const staff = await createStaffMember();
  await server.createZone();
  await server.createUser({ email: EMAIL });
  await staff.post('/staff/members', { email: EMAIL });

  const firstPage = (await staff.get('/staff/actions', { limit: 1 })).body;
  const lastPage = (await staff.get('/staff/actions', { cursor: firstPage.nextCursor })).body;

  expect(firstPage.items).toMatchObject([
    {
      action: 'staff_appointed',
      staffName: 'Leilani Park',
      subjectLabel: 'Ana Reyes',
      at: TEST_NOW,
    },
  ]);
  expect(lastPage.items).toMatchObject([
    { action: 'zone_created', staffName: null, subjectLabel: 'Pier Lot' },
  ]);
});
