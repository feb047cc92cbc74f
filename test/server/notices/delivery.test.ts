import { jwtDecode } from 'jwt-decode';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { emailNotice, pushNotice } from '@/server/features/notices/delivery';
import { addNotices, createOffer, listMessagesTo, registerPushToken } from '@/test/support/notices';
import { bookStay, buildCardPayment, parsePortTime, STAY } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const TOKEN = 'phone-token';
let sendMail, sendPush, driver;

const server = setUpTestServer({
  replaceAdapters({ mail, push }) {
    sendMail = vi.fn(mail.sendMail);
    sendPush = vi.fn(push.sendPush);
    return { mail: { sendMail }, push: { sendPush } };
  },
});

async function signInOnPhone(fields = {}) {
  driver = await server.createUser(fields);
  await registerPushToken(driver, TOKEN);
}

function signInWithDisabledToggle(toggle) {
  return signInOnPhone({
    notifyPrefs: { waitlist: true, bookingStatus: true, reminders: true, [toggle]: false },
  });
}

async function listSubjects(recipient) {
  return (await listMessagesTo(server, recipient)).map(({ subject }) => subject);
}

/** Runs due work at `time` while push is down, which leaves its push jobs queued. */
async function setClockDuringPushOutage(time) {
  sendPush.mockRejectedValue(new Error('Push is down'));
  await server.setClock(parsePortTime(time));
  sendPush.mockReset();
}

beforeEach(async () => {
  sendMail.mockReset();
  sendPush.mockReset();
  await signInOnPhone();
});

test('an offer is pushed with the data that opens it', async () => {
  const { zone, entry } = await createOffer(server, driver);

  await server.runDueWork();

  const target = { type: 'offer', zoneId: zone.id, waitlistEntryId: entry.id };
  expect(await listMessagesTo(server, TOKEN)).toMatchObject([
    { subject: 'A space opened up', data: { userId: driver.user.id, target } },
  ]);
});

test("an offer's push lives only as long as the hold", async () => {
  await createOffer(server, driver);

  await server.setClock(parsePortTime('2027-05-31 12:05'));

  expect(sendPush).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ ttlSeconds: 600 }));
});

test("both channels use the account's language", async () => {
  await signInOnPhone({ language: 'es' });
  await createOffer(server, driver);

  await server.runDueWork();

  expect(await listSubjects(TOKEN)).toEqual(['Se liberó un espacio']);
  expect(await listSubjects(driver.user.email)).toEqual(['Se liberó un espacio']);
});

test('staff are told of a new request', async () => {
  await signInOnPhone({ role: 'staff' });
  await bookStay(await server.createUser(), await server.createZone({ mode: 'approval' }));

  await server.runDueWork();

  expect(await listSubjects(TOKEN)).toEqual(['New request to review']);
});

test('a repeated job sends nothing more', async () => {
  await addNotices(server, driver);
  await server.runDueWork();
  const [{ id: noticeId }] = (await driver.get('/notices')).body.items;

  await emailNotice(server.context, { noticeId });
  await pushNotice(server.context, { noticeId, sessionId: jwtDecode(driver.token).sid });

  expect(sendMail).toHaveBeenCalledOnce();
  expect(sendPush).toHaveBeenCalledOnce();
});

test.each([
  ['token_invalid', 1],
  ['rejected', 2],
])('after a %s result, two notices make %i push calls', async (result, expectedCallCount) => {
  sendPush.mockResolvedValue(result);
  await addNotices(server, driver);
  await server.runDueWork();

  await addNotices(server, driver);
  await server.runDueWork();

  expect(sendPush).toHaveBeenCalledTimes(expectedCallCount);
});

describe('toggles', () => {
  test('with waitlist off, an offer reaches only the inbox', async () => {
    await signInWithDisabledToggle('waitlist');
    await createOffer(server, driver);

    await server.runDueWork();

    expect(await listSubjects(TOKEN)).toEqual([]);
    expect(await listSubjects(driver.user.email)).toEqual([]);
    expect((await driver.get('/notices')).body.items).toMatchObject([{ kind: 'waitlist_offer' }]);
  });

  test('with bookingStatus off, only the receipt e-mail is sent', async () => {
    await signInWithDisabledToggle('bookingStatus');
    await bookStay(driver, await server.createZone());

    await server.runDueWork();

    expect(await server.outbox.listMessages()).toMatchObject([
      { to: driver.user.email, attachments: [{ filename: expect.stringMatching(/\.pdf$/) }] },
    ]);
  });

  test.each([
    ['reminders', ['Park in space 1', 'Booking confirmed']],
    ['bookingStatus', ['Parking ends at 11:00', 'Parking starts at 08:00']],
  ])('with %s off, a stay pushes %j', async (toggle, expected) => {
    await signInWithDisabledToggle(toggle);
    await bookStay(driver, await server.createZone());

    for (const time of ['07:00', '08:00', '10:30'])
      await server.setClock(parsePortTime(`2027-06-01 ${time}`));

    expect(await listSubjects(TOKEN)).toEqual(expected);
  });
});

describe('outages', () => {
  const listChannels = async () =>
    (await server.outbox.listMessages()).map(({ channel }) => channel);

  test.each([
    ['email', 'push'],
    ['push', 'email'],
  ])('an outage of %s neither delays nor repeats %s', async (failingChannel, otherChannel) => {
    const failingSender = { email: sendMail, push: sendPush }[failingChannel];
    failingSender.mockRejectedValue(new Error('Service is down'));
    await bookStay(driver, await server.createZone());
    await server.runDueWork();
    expect(await listChannels()).toEqual([otherChannel]);

    failingSender.mockReset();
    await server.runDueWork();

    expect(await listChannels()).toEqual([failingChannel, otherChannel]);
  });

  test('an expired offer is not sent late', async () => {
    await createOffer(server, driver);

    await server.setClock(parsePortTime('2027-05-31 12:15'));

    expect(await listSubjects(TOKEN)).toEqual(['Offer expired']);
    expect(await listSubjects(driver.user.email)).toEqual(['Offer expired']);
  });

  test('a declined offer is not sent late', async () => {
    const { entry } = await createOffer(server, driver);
    await driver.delete(`/waitlist/${entry.id}`);

    await server.runDueWork();

    expect(await listSubjects(TOKEN)).toEqual([]);
  });

  test('a start reminder is not sent after the start', async () => {
    await bookStay(driver, await server.createZone());
    await server.runDueWork();
    await setClockDuringPushOutage('2027-06-01 07:00');

    await server.setClock(STAY.start);

    expect(await listSubjects(TOKEN)).toEqual(['Park in space 1', 'Booking confirmed']);
  });

  test('an end reminder is not sent after an extension', async () => {
    const { booking } = await bookStay(driver, await server.createZone());
    await server.setClock(STAY.start);
    await setClockDuringPushOutage('2027-06-01 10:30');
    await driver.post(`/bookings/${booking.id}/extend`, {
      end: parsePortTime('2027-06-01 13:00'),
      payment: buildCardPayment(),
    });

    await server.runDueWork();

    expect(sendPush).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ title: 'Stay extended' }),
    );
  });
});
