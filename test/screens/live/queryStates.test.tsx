import { fireEventAsync, screen } from '@testing-library/react-native';
import { TERMINAL } from '@/test/mock/replies/live';
import { STAFF } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

describe.each([
  ['/terminals', 'listTerminals', 'Pier 300'],
  [`/terminals/${TERMINAL.id}`, 'getTerminal', 'When to go'],
  ['/vessels', 'listVessels', 'North Star'],
  ['/traffic', 'getTraffic', 'Jammed'],
  ['/traffic', 'getWeather', '68°F'],
  ['/staff/feeds', 'listFeedHealth', 'Gate visits'],
])('%s', (path, operation, expectedText) => {
  test(`shows a loading state until ${operation} answers`, async () => {
    const releaseReplies = mockApi.holdReplies(operation);
    await renderApp({ path, user: STAFF });
    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();

    releaseReplies();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test(`offers a retry when ${operation} fails`, async () => {
    mockApi.setError(operation, 'internal_error');
    await renderApp({ path, user: STAFF });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    mockApi.restoreReply(operation);
    await fireEventAsync.press(retryButton);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test.each([
  ['/terminals', 'listTerminals', 'No terminals yet'],
  ['/vessels', 'listVessels', "The port hasn't published a vessel schedule yet."],
  ['/traffic', 'getTraffic', 'No road speeds reported yet'],
  ['/staff/feeds', 'listFeedHealth', 'No feeds yet'],
])('%s explains an empty %s', async (path, operation, expectedText) => {
  mockApi.setReply(operation, { items: [], updatedAt: null });

  await renderApp({ path, user: STAFF });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
