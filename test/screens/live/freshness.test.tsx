import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TERMINAL, toJuneInstant } from '@/test/mock/replies/live';
import { PORT } from '@/test/mock/replies/port';
import { mockApi, renderApp } from '../support';

const readDeviceClock = Date.now;

afterEach(() => {
  Date.now = readDeviceClock;
});

async function closeAppOnceCached(text) {
  await renderApp();
  await waitFor(async () => expect(await AsyncStorage.getItem('drayside.cache')).toContain(text));
  screen.unmount();
}

function setTerminalReply(fields) {
  mockApi.setReply('listTerminals', { items: [{ ...TERMINAL, ...fields }] });
}

test('data from 10:00, reopened offline at 10:16, has the banner and the stale label', async () => {
  mockApi.setTime(toJuneInstant('10:00:05'));
  setTerminalReply({ updatedAt: toJuneInstant('10:00') });
  await closeAppOnceCached(TERMINAL.name);
  mockApi.dropConnection('*');
  Date.now = () => readDeviceClock() + 16 * 60_000;

  await renderApp();

  expect(await screen.findByText('Offline — updated 10:00')).toBeOnTheScreen();
  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

test('data observed at 10:00 and served at 10:20 is stale but not offline', async () => {
  mockApi.setTime(toJuneInstant('10:20'));
  setTerminalReply({ updatedAt: toJuneInstant('10:00') });

  await renderApp();

  expect(await screen.findByText('Stale')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('an app that closed during its first fetch fetches when it reopens', async () => {
  const releaseReplies = mockApi.holdReplies('listTerminals');
  await closeAppOnceCached(PORT.name);

  await renderApp();
  releaseReplies();

  expect(await screen.findByText('55 min')).toBeOnTheScreen();
});

test("a cached total of 20 is shown first, then replaced by the server's 55", async () => {
  setTerminalReply({ totalMin: 20 });
  await closeAppOnceCached(TERMINAL.name);
  mockApi.restoreReply('listTerminals');
  const releaseReplies = mockApi.holdReplies('*');

  await renderApp();
  expect(screen.getByText('20 min')).toBeOnTheScreen();

  releaseReplies();
  expect(await screen.findByText('55 min')).toBeOnTheScreen();
});

test('a terminal that was never opened shows its listed times while offline', async () => {
  await renderApp();
  const card = await screen.findByRole('button', { name: /Pier 300/ });
  mockApi.dropConnection('*');

  await fireEventAsync.press(card);

  await screen.findByText(/Can't reach the port/);
  expect(screen.getByText('55 min')).toBeOnTheScreen();
});
