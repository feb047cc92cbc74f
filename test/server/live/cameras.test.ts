import { beforeEach, expect, test } from 'vitest';
import { addCamera, addTerminal, setSnapshot } from '@/test/support/liveData';
import { TEST_NOW } from '@/test/support/parking';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const server = setUpTestServer();
let gateCamera, roadCamera;

beforeEach(async () => {
  const terminal = await addTerminal(server);
  gateCamera = await addCamera(server, { terminalId: terminal.id });
  roadCamera = await addCamera(server, { code: 'ROAD', kind: 'traffic', name: 'Harbor Freeway' });
  await setSnapshot(server, gateCamera, 'first');
});

const listCameras = async (query?) => (await server.guest.get('/cameras', query)).body.items;
const getImage = (url, headers?) => server.guest.get(url.slice('/api'.length), {}, headers);

test('a camera links to its snapshot and thumbnail', async () => {
  const [camera] = await listCameras();

  expect(camera.capturedAt).toBe(TEST_NOW);
  expect(String((await getImage(camera.imageUrl)).body)).toBe('first');
  expect(String((await getImage(camera.thumbnailUrl)).body)).toBe('first thumbnail');
});

test('the list filters by kind', async () => {
  expect(await listCameras({ kind: 'traffic' })).toMatchObject([{ id: roadCamera.id }]);
});

test('a camera without a snapshot has no image', async () => {
  const [, camera] = await listCameras();

  expect(camera).toMatchObject({ imageUrl: null, thumbnailUrl: null, capturedAt: null });
  expect((await server.guest.get(`/cameras/${camera.id}/image`)).status).toBe(404);
});

test('a current image URL is cacheable and embeddable from another origin', async () => {
  const [camera] = await listCameras();

  const { headers } = await getImage(camera.imageUrl);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'public, max-age=86400, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('an unchanged snapshot is a 304', async () => {
  const [camera] = await listCameras();
  const { headers } = await getImage(camera.imageUrl);

  const response = await getImage(camera.imageUrl, { 'if-none-match': headers.get('etag') });

  expect(response.status).toBe(304);
});

test('an outdated image URL serves the new snapshot without caching it', async () => {
  const [camera] = await listCameras();
  await setSnapshot(server, gateCamera, 'second');

  const { body, headers } = await getImage(camera.imageUrl);

  expect([String(body), headers.get('cache-control')]).toEqual(['second', 'no-cache']);
});
