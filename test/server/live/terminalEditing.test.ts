import { beforeEach, expect, test } from 'vitest';
import { staffActions } from '@/server/features/staff-actions/tables';
import { addReadings, addTerminal, buildShifts, getListedTerminal } from '@/test/support/liveData';
import { parsePortTime } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

// The clock starts on Monday 2027-05-31 at 12:00.
const server = setUpTestServer();
let staff, terminal;

beforeEach(async () => {
  staff = await server.createUser({ role: 'staff' });
  const gateHours = buildShifts([1, 2], '07:00', '17:00');
  terminal = await addTerminal(server, { code: 'P300', gateHours });
  await addReadings(server, terminal, [['2027-05-31 11:58', 10, 30]]);
});

function postNotice(fields, expiry = '2027-05-31 14:00') {
  const notice = { ...fields, expiresAt: parsePortTime(expiry) };
  return staff.put(`/terminals/${terminal.id}/notice`, notice);
}

test('a name alone creates a terminal with the default thresholds', async () => {
  const { status, body } = await staff.post('/terminals', { name: ' West  Basin ' });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    name: 'West Basin',
    gateHours: null,
    busyAboveMin: 60,
    severeAboveMin: 120,
  });
});

test('an edit changes only the given fields', async () => {
  const { body } = await staff.patch(`/terminals/${terminal.id}`, { busyAboveMin: 30 });

  expect(body).toMatchObject({ status: 'busy', code: 'P300', hours: 'Mon–Tue 07:00–17:00' });
});

test('an empty edit succeeds', async () => {
  expect((await staff.patch(`/terminals/${terminal.id}`, {})).status).toBe(200);
});

test.each([
  [{}, { name: 'required' }],
  [{ name: '--' }, { name: 'invalid' }],
  [{ name: 'PIER-300' }, { name: 'terminal_exists' }],
  [{ name: 'West', code: 'p300' }, { code: 'terminal_exists' }],
  [{ name: 'West', busyAboveMin: 120 }, { severeAboveMin: 'thresholds_out_of_order' }],
  [
    { name: 'West', gateHours: buildShifts([1], '07:00', '25:00') },
    { 'gateHours.0.closes': 'invalid' },
  ],
])('creating %j is refused with %j', async (input, expectedFields) => {
  const { body } = await staff.post('/terminals', input);

  expect(body.error.fields).toEqual(expectedFields);
  expect((await staff.get('/terminals')).body.items).toHaveLength(1);
});

test('a notice without a status keeps the measured status', async () => {
  await postNotice({ text: 'Lane 3 closed', textEs: 'Carril 3 cerrado' });

  expect(await getListedTerminal(server.guest)).toMatchObject({
    status: 'normal',
    notice: { text: 'Lane 3 closed', textEs: 'Carril 3 cerrado' },
  });
});

test('an override replaces the measured status', async () => {
  expect((await postNotice({ status: 'severe' })).body.status).toBe('severe');
});

test('an override does not open a gate outside its hours', async () => {
  await postNotice({ status: 'busy' }, '2027-05-31 22:00');
  await server.setClock(parsePortTime('2027-05-31 18:00'));

  expect((await getListedTerminal(server.guest)).status).toBe('closed');
});

test.each([
  ['2027-05-31 14:00', '2027-05-31 14:00'],
  ['2027-05-31 20:00', '2027-06-01 07:00'],
  ['2027-06-23 12:00', '2027-06-28 07:00'],
])('a closure until %s reopens at %s', async (expiry, opening) => {
  const { body } = await postNotice({ status: 'closed' }, expiry);

  expect(body).toMatchObject({ status: 'closed', opensAt: parsePortTime(opening) });
  expect(body.forecast.hours[0].start).toBe(parsePortTime(opening));
});

test('clearing a notice restores the measured status', async () => {
  await postNotice({ text: 'High winds', status: 'closed' });

  await staff.delete(`/terminals/${terminal.id}/notice`);

  expect(await getListedTerminal(server.guest)).toMatchObject({ status: 'normal', notice: null });
});

test('a notice needs a text or a status', async () => {
  expect((await postNotice({ text: ' ' })).body.error.fields).toEqual({ text: 'required' });
});

test.each(['2027-05-31 12:00', '2027-07-01 12:00'])(
  'an expiry of %s is refused',
  async (expiry) => {
    const { body } = await postNotice({ text: 'High winds' }, expiry);

    expect(body.error.fields).toEqual({ expiresAt: 'notice_expiry_out_of_range' });
  },
);

async function sendEveryChange(client) {
  const path = `/terminals/${terminal.id}`;
  const notice = { text: 'High winds', expiresAt: parsePortTime('2027-05-31 14:00') };
  return [
    await client.post('/terminals', { name: 'West Basin' }),
    await client.patch(path, { code: '' }),
    await client.put(`${path}/notice`, notice),
    await client.delete(`${path}/notice`),
  ];
}

test('each change is recorded as a staff action', async () => {
  await sendEveryChange(staff);

  const actions = await server.context.db.select().from(staffActions);

  expect(actions).toMatchObject(
    ['created', 'updated', 'notice_posted', 'notice_cleared'].map((change) => ({
      action: `terminal_${change}`,
      staffId: staff.user.id,
    })),
  );
});

test('a driver cannot change terminals', async () => {
  const responses = await sendEveryChange(await server.createUser());

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});
