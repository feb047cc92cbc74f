import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { addTerminal, createFeed, listItems } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const NOW = '2027-06-01T15:00:00.000Z';
const CAMERA = { id: 'gate', name: 'Entry gate', terminal: 'Pier A', lat: 33.75, lon: -118.2 };

const server = setUpTestServer({ now: NOW });
const listCameras = () => listItems(server, '/cameras');
let cameraFeed, snapshotFeed;

beforeEach(async () => {
  await addTerminal(server);
  cameraFeed = await createFeed(server, 'cameras');
  snapshotFeed = await createFeed(server, 'snapshots');
  await cameraFeed.deliver(CAMERA);
});

function createImage({ width = 64, height = 36, background = 'teal', format = 'jpeg' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } })
    .toFormat(format)
    .toBuffer();
}

test('a camera without a terminal is a traffic camera', async () => {
  await cameraFeed.deliver('ID;Name;Terminal;Latitude;Longitude\nroad;I-710;;33,781;-118,207');
  expect(await listItems(server, '/cameras?kind=traffic')).toMatchObject([
    { name: 'I-710', terminalId: null, lat: 33.781, lon: -118.207 },
  ]);
});

test("a terminal's complete list leaves traffic cameras alone", async () => {
  await cameraFeed.deliver({ ...CAMERA, id: 'road', name: 'I-710', terminal: null });
  await (
    await createFeed(server, 'cameras', { replace: true })
  ).deliver({ ...CAMERA, id: 'yard', name: 'Yard' });
  expect((await listCameras()).map(({ name }) => name).sort()).toEqual(['I-710', 'Yard']);
});

test("a terminal's key cannot take over another terminal's camera", async () => {
  const { id } = await addTerminal(server, 'Pier B');
  const feed = await createFeed(server, 'cameras', {}, id);
  const { body } = await feed.deliver({ ...CAMERA, terminal: 'Pier B' });
  expect(body.error.message).toContain("outside this feed's terminal");
});

test("a terminal's key cannot upload to another terminal's camera", async () => {
  const { id } = await addTerminal(server, 'Pier B');
  const feed = await createFeed(server, 'snapshots', {}, id);
  expect((await feed.deliver(await createImage(), { camera: 'gate' })).status).toBe(404);
});

test.each([
  ['image', 1600],
  ['thumbnail', 480],
])("a large snapshot's %s is %d pixels wide", async (route, width) => {
  await snapshotFeed.deliver(await createImage({ width: 1920, height: 1080 }), { camera: 'gate' });
  const [camera] = await listCameras();
  const { body } = await server.guest.get(`/cameras/${camera.id}/${route}`);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width });
});

test('a repeated image keeps its first capture time', async () => {
  await snapshotFeed.deliver(await createImage(), { camera: 'gate' });
  await server.setClock('2027-06-01T15:30:00Z');
  await snapshotFeed.deliver(await createImage(), { camera: 'gate' });
  expect(await listCameras()).toMatchObject([{ capturedAt: NOW }]);
});

test('an older snapshot does not replace a newer one', async () => {
  await snapshotFeed.deliver(await createImage(), { camera: 'gate' });
  const query = { camera: 'gate', capturedAt: '2027-06-01T14:00:00Z' };
  const { body } = await snapshotFeed.deliver(await createImage({ background: 'red' }), query);
  expect(body.changedCount).toBe(0);
});

test.each([
  ['a PNG', () => createImage({ format: 'png' }), {}, 400],
  [
    'a truncated JPEG',
    async () => (await createImage({ width: 800, height: 800 })).subarray(0, 1500),
    {},
    400,
  ],
  ['too many pixels', () => createImage({ width: 4100, height: 4000 }), {}, 413],
  ['a future capture time', createImage, { capturedAt: '2027-06-01T16:00:00Z' }, 400],
  ['no camera', createImage, { camera: undefined }, 400],
  ['an unknown camera', createImage, { camera: 'roof' }, 404],
])('an upload with %s is refused', async (_description, createBody, query, status) => {
  expect(
    (await snapshotFeed.deliver(await createBody(), { camera: 'gate', ...query })).status,
  ).toBe(status);
});
