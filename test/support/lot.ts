import { beforeEach, expect } from 'vitest';
import { ERROR_STATUS } from '@/contract/errors';
import { buildCardPayment, getBooking, parsePortTime, postWaitlistEntry } from './parking';
import { createProcessorFaults } from './processorFaults';
import { setUpTestServer } from './setUpTestServer';

export const REASON = { reason: 'Zone full' };

/** `setUpTestServer` with two drivers, a staff member and a zone, all new for each test. */
export function setUpLot(zoneFields = {}, serverOptions = {}) {
  const faults = createProcessorFaults();
  const server = setUpTestServer({ ...serverOptions, replaceAdapters: faults.replaceAdapters });
  type Client = Awaited<ReturnType<typeof server.createUser>>;
  const [driver, otherDriver, staff] = [{}, {}, {}] as Client[];
  const zone = {} as Awaited<ReturnType<typeof server.createZone>>;
  beforeEach(async () => {
    faults.reset();
    Object.assign(driver, await server.createUser());
    Object.assign(otherDriver, await server.createUser());
    Object.assign(staff, await server.createUser({ role: 'staff' }));
    Object.assign(zone, await server.createZone(zoneFields));
  });
  /** Moves the clock to `YYYY-MM-DD HH:mm` in port time and runs the due work. */
  const setPortTime = (text) => server.setClock(parsePortTime(text));
  return { server, faults, driver, otherDriver, staff, zone, setPortTime };
}

export function expectError(response, code, extras = {}) {
  expect(response.body).toMatchObject({ error: { code, ...extras } });
  expect(response.status).toBe(ERROR_STATUS[code]);
}

export async function queryRows(server, text, values = []) {
  return (await server.context.db.$client.query(text, values)).rows;
}

/** The payloads of the user's notices of one kind, oldest first. */
export async function listNoticePayloads(server, client, kind) {
  const rows = await queryRows(
    server,
    `select payload from notices where user_id = $1 and payload->>'kind' = $2 order by sequence`,
    [client.user.id, kind],
  );
  return rows.map(({ payload }) => payload);
}

/** Charges less refunds, by the processor's books. */
export async function getNetChargedCents(server) {
  return (await server.processor.listBookEntries())
    .filter(({ status }) => status === 'succeeded' || status === 'processing')
    .reduce((sum, entry) => sum + entry.amountCents - entry.refundedCents, 0);
}

export function listStatuses(client, bookings) {
  return Promise.all(bookings.map(async (booking) => (await getBooking(client, booking)).status));
}

export function postCancellation(client, booking, scope = 'one') {
  return client.post(`/bookings/${booking.id}/cancel`, { scope });
}

export function postApproval(staff, booking) {
  return staff.post(`/approvals/${booking.id}/approve`);
}

export function postRejection(staff, booking) {
  return staff.post(`/approvals/${booking.id}/reject`, REASON);
}

export function postStaffCancellation(staff, booking) {
  return staff.post(`/staff/bookings/${booking.id}/cancel`, REASON);
}

export function postCheckIn(staff, booking) {
  return staff.post(`/gate/bookings/${booking.id}/check-in`);
}

export function postCheckOut(staff, booking) {
  return staff.post(`/gate/bookings/${booking.id}/check-out`);
}

export function postClosure(staff, zone, window, spaces = 1) {
  return staff.post(`/zones/${zone.id}/closures`, { ...window, spaces, reason: 'Repaving' });
}

/** `portEnd` is `YYYY-MM-DD HH:mm` in port time. */
export function postExtension(client, booking, portEnd, fields = {}, headers = {}) {
  const body = { end: parsePortTime(portEnd), payment: buildCardPayment(), ...fields };
  return client.post(`/bookings/${booking.id}/extend`, body, headers);
}

export function postRepayment(client, booking, fields = {}) {
  return client.post(`/bookings/${booking.id}/pay`, { payment: buildCardPayment(), ...fields });
}

/** `postWaitlistEntry` that must succeed. Resolves with the entry. */
export async function joinWaitlist(client, zone, fields = {}) {
  const { status, body } = await postWaitlistEntry(client, zone, fields);
  if (status !== 201) throw new Error(`Joining failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function getEntry(client, entry) {
  return (await client.get('/waitlist')).body.items.find(({ id }) => id === entry.id);
}
