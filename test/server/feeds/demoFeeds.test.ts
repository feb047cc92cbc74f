import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { updateDemoFeeds } from '@/dev/demo/feeds/demoFeeds';
import { listFeedHealth } from '@/server/features/feeds/health';
import { listItems } from '@/test/support/feeds';
import { startTestServer } from '@/test/support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe.each([
  ['the first seed', '2027-06-01T15:00:00.000Z'],
  ['the clock moves back to a Sunday at 04:00', '2027-05-30T11:00:00.000Z'],
])('after %s', (_description, now) => {
  const isFresh = (instant) => instant <= now && Date.parse(now) - Date.parse(instant) < 600_000;

  beforeAll(async () => {
    await server.setClock(now);
    await updateDemoFeeds(server.context);
  });

  test('every feed has delivered without a rejected row', async () => {
    const statuses = (await listFeedHealth(server.context)).map(({ status }) => status);
    expect(statuses).toEqual(Array(7).fill('ok'));
  });

  test('an open terminal has fresh times and a forecast', async () => {
    const { id } = (await listItems(server, '/terminals')).find(
      ({ status }) => status !== 'closed',
    );
    const { body } = await server.guest.get(`/terminals/${id}`);
    expect(body.updatedAt).toSatisfy(isFresh);
    expect(body.forecast.bestStart).not.toBeNull();
  });

  test('vessels are in all four phases', async () => {
    expect(new Set((await listItems(server, '/vessels')).map(({ phase }) => phase)).size).toBe(4);
  });

  test('traffic and weather are fresh', async () => {
    expect((await server.guest.get('/traffic')).body.updatedAt).toSatisfy(isFresh);
    expect((await server.guest.get('/weather')).body.observedAt).toSatisfy(isFresh);
  });

  test('all cameras but one have a fresh snapshot', async () => {
    const cameras = await listItems(server, '/cameras');
    expect(cameras.filter(({ capturedAt }) => !isFresh(capturedAt))).toMatchObject([
      { imageUrl: null },
    ]);
  });
});
