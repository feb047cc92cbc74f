import { extractText } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { DOWNLOAD_LIMIT } from '@/server/features/downloads/sendUserFile';
import { buildReceiptAttachment } from '@/server/features/receipts/receiptAttachment';
import { addRateLimitPoints } from '@/server/http/rateLimits';
import { createApiClient } from '@/test/support/apiClient';
import { bookStay, parsePortTime, SERIES } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let zone;

beforeEach(async () => {
  zone = await server.createZone({ totalSpaces: 25 });
});

/** Resolves with the text of each page. */
async function readReceiptPages(userFields = {}, checkoutFields = {}) {
  const client = await server.createUser(userFields);
  const { payment } = await bookStay(client, zone, checkoutFields);
  const { body } = await client.get(`/payments/${payment.id}/receipt.pdf`);
  return (await extractText(new Uint8Array(body))).text;
}

async function createReceiptLink() {
  const driver = await server.createUser();
  const { payment } = await bookStay(driver, zone);
  const { url } = (await driver.post(`/payments/${payment.id}/receipt-link`)).body;
  return { driver, url, token: new URL(url).searchParams.get('token') };
}

test('the PDF shows the stay in port time with its totals', async () => {
  const pages = await readReceiptPages();

  expect(pages).toHaveLength(1);
  expect(pages[0]).toMatch(
    /Visa •••• 4242.*Tue, Jun 1, 08:00 – 11:00.*Tax \$1\.54\s+Total \$16\.54/s,
  );
});

test("the PDF is in the user's language", async () => {
  const [page] = await readReceiptPages({ language: 'es' });

  expect(page).toMatch(/Recibo.*mar 1 jun, 08:00.*Impuesto/s);
});

test.each(['José O’Neill (Jr.)', 'Nguyễn Văn Đức', 'Олександр', '김민준', '王伟', 'Արամ'])(
  'the PDF prints the name %s',
  async (name) => {
    const [page] = await readReceiptPages({ name });

    expect(page).toContain(name);
  },
);

test('a long order continues on numbered pages', async () => {
  const trucks = Array.from({ length: 10 }, (_, index) => ({
    plate: `TRK${index}`,
    driverName: 'Ana',
  }));

  const pages = await readReceiptPages(
    { role: 'dispatcher' },
    { ...SERIES, plate: undefined, trucks },
  );

  expect(pages.join().match(/TRK\d/g)).toHaveLength(40);
  expect(pages[1]).toMatch(new RegExp(`^Stay Truck Amount.*2 / ${pages.length}$`, 's'));
});

test('the attachment is a PDF named after the order', async () => {
  const { payment } = await bookStay(await server.createUser(), zone);

  const { content, ...attachment } = await buildReceiptAttachment(server.context, payment.id);

  expect(attachment).toEqual({
    filename: `receipt-${payment.orderNo}.pdf`,
    contentType: 'application/pdf',
  });
  expect(content.toString('latin1')).toMatch(/^%PDF-/);
});

test('a signed link opens the PDF without a token, and is not cached', async () => {
  const { headers } = await fetch((await createReceiptLink()).url);

  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a signed link expires after ten minutes', async () => {
  const { url } = await createReceiptLink();

  await server.setClock(parsePortTime('2027-05-31 12:10'));

  expect((await fetch(url)).status).toBe(403);
});

test("a link's token works on no other route", async () => {
  const { token } = await createReceiptLink();

  expect((await createApiClient(server.url, token).get('/payments')).status).toBe(401);
  expect((await server.guest.get('/downloads/statement.csv', { token })).status).toBe(403);
});

test('downloads are rate limited', async () => {
  const { driver, url } = await createReceiptLink();

  await addRateLimitPoints(server.context, DOWNLOAD_LIMIT, driver.user.id, DOWNLOAD_LIMIT.points);

  expect((await fetch(url)).status).toBe(429);
});

test('a session token is not a signed link', async () => {
  const { driver } = await createReceiptLink();

  expect((await server.guest.get('/downloads/receipt.pdf', { token: driver.token })).status).toBe(
    403,
  );
});
