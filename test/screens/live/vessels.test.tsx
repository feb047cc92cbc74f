import { fireEventAsync, screen } from '@testing-library/react-native';
import { mockApi, renderApp } from '../support';

beforeEach(async () => {
  await renderApp({ path: '/vessels' });
  await screen.findByText('North Star');
});

function typeSearch(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Search vessel or voyage'), text);
}

test('a row shows the voyage, terminal, berth and ETD', () => {
  for (const text of ['Voyage 627E', 'Pier 300', 'Berth 302', 'Thu, Jun 3, 18:00']) {
    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  }
});

test('a segment lists only its own phase', async () => {
  await fireEventAsync.press(screen.getByRole('button', { name: 'En route' }));

  expect(screen.getByText('São Paulo Express')).toBeOnTheScreen();
  expect(screen.queryByText('North Star')).toBeNull();
});

test('search works offline, across phases and without accents', async () => {
  mockApi.dropConnection('*');

  await typeSearch('SAO pau');

  expect(await screen.findByText('São Paulo Express')).toBeOnTheScreen();
  expect(screen.queryByText('North Star')).toBeNull();
});

test('a search without a match says so', async () => {
  await typeSearch('Kestrel');

  expect(await screen.findByText('No vessel matches “Kestrel”')).toBeOnTheScreen();
});
