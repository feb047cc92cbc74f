import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { revokeFeedKey } from '@/server/features/feeds/keys';
import {
  MAX_CONCURRENT_DELIVERIES,
  MAX_DELIVERIES_PER_MINUTE,
  MAX_REQUEST_BYTES,
} from '@/server/features/feeds/limits';
import { runWithinRateLimits } from '@/server/features/feeds/rateLimits';
import { feeds } from '@/server/features/feeds/tables';
import { rateLimits } from '@/server/http/tables';
import { addTerminal, createFeed, listItems } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const NOW = '2027-06-01T15:00:00.000Z';
const OBSERVATION = { observedAt: NOW, tempC: 18 };

const server = setUpTestServer({ now: NOW });

describe('keys', () => {
  test('a delivery without a key is refused', async () => {
    const { status, body } = await server.guest.post('/feeds/weather', OBSERVATION);
    expect([status, body.error.code]).toEqual([401, 'invalid_feed_key']);
  });

  test('a revoked key is refused', async () => {
    const feed = await createFeed(server, 'weather');
    await revokeFeedKey(server.context, feed.id);
    expect((await feed.deliver(OBSERVATION)).status).toBe(401);
  });

  test('a key is limited to its kind', async () => {
    const feed = await createFeed(server, 'traffic');
    expect((await feed.client.post('/feeds/weather', OBSERVATION)).status).toBe(403);
  });

  test('a key is not stored', async () => {
    const { key } = await createFeed(server, 'weather');
    expect(JSON.stringify(await server.context.db.select().from(feeds))).not.toContain(
      key.slice(-20),
    );
  });

  test("a terminal's key fills in its terminal and rejects rows for another", async () => {
    const terminal = await addTerminal(server, 'Pier A');
    await addTerminal(server, 'Pier B');
    const feed = await createFeed(server, 'terminal-times', {}, terminal.id);

    const { body } = await feed.deliver([
      { observedAt: NOW, wait: 10 },
      { terminal: 'Pier B', observedAt: NOW, wait: 99 },
    ]);

    expect(body.rejections).toEqual([{ item: 2, reason: expect.stringContaining('limited') }]);
    expect(await listItems(server, '/terminals')).toMatchObject([
      { pregateWaitMin: 10 },
      { pregateWaitMin: null },
    ]);
  });
});

describe('limits', () => {
  test('the size limit applies after decompression', async () => {
    const feed = await createFeed(server, 'weather');
    const body = gzipSync(Buffer.alloc(MAX_REQUEST_BYTES + 1, ' '));
    expect((await feed.deliver(body, {}, { 'content-encoding': 'gzip' })).status).toBe(413);
  });

  test('a key that exceeds its deliveries per minute gets 429', async () => {
    const feed = await createFeed(server, 'weather');
    await feed.deliver(OBSERVATION);
    await server.context.db.update(rateLimits).set({ points: MAX_DELIVERIES_PER_MINUTE });
    expect((await feed.deliver(OBSERVATION)).status).toBe(429);
  });

  test('a key with too many deliveries in progress gets 429 until they end', async () => {
    const feed = await createFeed(server, 'weather');
    const deliverDuring = (activeCount) =>
      activeCount === 0
        ? feed.deliver(OBSERVATION)
        : runWithinRateLimits(server.context, feed.id, () => deliverDuring(activeCount - 1));

    expect((await deliverDuring(MAX_CONCURRENT_DELIVERIES)).status).toBe(429);
    expect((await feed.deliver(OBSERVATION)).status).toBe(200);
  });

  test.each([
    '',
    '{"a":',
    '\0\0\0',
    '[1,null]',
    '{"observedAt":{"a":"\\u0000"},"tempC":1}',
    '{"\\ud800":"\\u0000"}',
    '{\0}',
  ])('the body %j gets 400', async (body) => {
    const feed = await createFeed(server, 'weather');
    expect((await feed.deliver(body)).status).toBe(400);
  });
});

describe('feed health', () => {
  async function getHealth() {
    const staff = await server.createUser({ role: 'staff' });
    return (await staff.get('/feeds')).body.items[0];
  }

  test('a driver cannot read it', async () => {
    const driver = await server.createUser();
    expect((await driver.get('/feeds')).status).toBe(403);
  });

  test('a new feed is waiting', async () => {
    await createFeed(server, 'weather');
    expect(await getHealth()).toMatchObject({
      status: 'waiting',
      lastDelivery: null,
      lastError: null,
    });
  });

  test('a delivery with a bad row is partial and shows that row', async () => {
    const feed = await createFeed(server, 'weather');
    await feed.deliver(`observedAt,tempC\n${NOW},18\nsoon,19`);
    expect(await getHealth()).toMatchObject({
      status: 'partial',
      lastDelivery: { at: NOW, acceptedCount: 1, rejectedCount: 1 },
      lastError: { at: NOW, message: 'line 3: observedAt "soon" is not a date and time' },
    });
  });

  test.each(['', 'observedAt,tempC\nsoon,19'])(
    'the refused body %j makes a feed failing',
    async (body) => {
      const feed = await createFeed(server, 'weather');
      await feed.deliver(OBSERVATION);
      await feed.deliver(body);
      expect(await getHealth()).toMatchObject({
        status: 'failing',
        lastDelivery: { acceptedCount: 1 },
      });
    },
  );

  test('a recovered feed keeps its last error', async () => {
    const feed = await createFeed(server, 'weather');
    await feed.deliver('');
    await feed.deliver(OBSERVATION);
    expect(await getHealth()).toMatchObject({
      status: 'ok',
      lastError: { message: 'The file is empty.' },
    });
  });

  test('a feed that stops delivering becomes stale', async () => {
    const feed = await createFeed(server, 'weather');
    await feed.deliver(OBSERVATION);
    await server.setClock('2027-06-01T17:01:00Z');
    expect((await getHealth()).status).toBe('stale');
  });
});
