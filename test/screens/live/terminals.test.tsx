import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { TERMINAL, TERMINAL_DETAIL, toJuneInstant } from '@/test/mock/replies/live';
import { mockApi, renderApp } from '../support';

const NOTICE = {
  text: 'Lane 3 shut',
  textEs: 'Carril 3 cerrado',
  status: null,
  expiresAt: toJuneInstant('09:00'),
};

async function renderCard(fields, settings?) {
  mockApi.setReply('listTerminals', { items: [{ ...TERMINAL, ...fields }] });
  await renderApp({ settings });
  return screen.findByRole('button', { name: /Pier 300/ });
}

async function renderDetail(fields = {}) {
  mockApi.setReply('getTerminal', { ...TERMINAL_DETAIL, ...fields });
  await renderApp({ path: `/terminals/${TERMINAL.id}` });
  await screen.findByText('Gate hours');
}

describe('a terminal card', () => {
  test('distinguishes a missing value from zero', async () => {
    const card = await renderCard({ pregateWaitMin: 0, turnTimeMin: null, totalMin: null });

    expect(card).toHaveTextContent(/No dataTotal time0 minPre-gate waitNo dataTurn time/);
  });

  test.each([
    ['01', /Opens 07:00/],
    ['03', /Opens Thu 07:00/],
    ['28', /Opens Mon, Jun 28, 07:00/],
  ])('names an opening on %s June as %s', async (day, expected) => {
    const fields = { status: 'closed', closesAt: null, opensAt: toJuneInstant('07:00', day) };

    expect(await renderCard(fields)).toHaveTextContent(expected);
  });

  test("shows a notice in the user's language", async () => {
    const card = await renderCard({ notice: NOTICE }, { language: 'es' });

    expect(card).toHaveTextContent(/Carril 3 cerrado/);
  });

  test('does not show a status from before the gate closed', async () => {
    const card = await renderCard({ closesAt: toJuneInstant('03:00') });

    expect(card).not.toHaveTextContent(/Normal|Open|Closes/);
  });

  test('hides an expired notice', async () => {
    const card = await renderCard({ notice: { ...NOTICE, expiresAt: toJuneInstant('04:00') } });

    expect(card).not.toHaveTextContent(/Lane 3/);
  });

  test('updates on pull to refresh', async () => {
    await renderCard({ totalMin: 20 });
    mockApi.restoreReply('listTerminals');

    await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('55 min')).toBeOnTheScreen();
  });
});

describe('a terminal detail', () => {
  test('names the best hour with its typical and slow-day totals', async () => {
    await renderDetail();

    expect(screen.getByText('Best time: 06:00')).toBeOnTheScreen();
    expect(screen.getByText('Usually 45 min in total, 70 min on a slow day.')).toBeOnTheScreen();
  });

  test('does not recommend an hour that has passed', async () => {
    mockApi.setTime(toJuneInstant('07:10'));

    await renderDetail();

    expect(screen.queryByText(/^Best time/)).toBeNull();
  });

  test('says when there is too little history', async () => {
    const hours = [{ start: toJuneInstant('05:00'), typicalMin: null, slowMin: null }];

    await renderDetail({ forecast: { hours, bestStart: null } });

    expect(screen.getByText(/^Not enough history/)).toBeOnTheScreen();
  });

  test('says when the trend has no samples', async () => {
    await renderDetail({ samples: [] });

    expect(screen.getByText(/^No turn times were reported/)).toBeOnTheScreen();
  });

  test('marks a camera without a snapshot as unavailable', async () => {
    await renderDetail();

    expect(screen.getByRole('button', { name: /Yard/ })).toHaveTextContent(/Camera unavailable/);
  });

  test('opens a snapshot full screen with its capture time', async () => {
    await renderDetail();

    await fireEventAsync.press(screen.getByRole('button', { name: /Main gate/ }));

    expect(await screen.findByRole('heading', { name: 'Main gate' })).toBeOnTheScreen();
    expect(screen.getByText('Captured 04:56')).toBeOnTheScreen();
  });
});
