import { fireEventAsync, screen } from '@testing-library/react-native';
import { TERMINAL, TERMINAL_DETAIL, toJuneInstant } from '@/test/mock/replies/live';
import { STAFF } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

describe('the terminal editor', () => {
  beforeEach(() =>
    renderApp({ path: `/staff/terminals/edit?terminalId=${TERMINAL.id}`, user: STAFF }),
  );

  async function getSavedBody() {
    await pressButton('Save');
    await screen.findByText('Terminal saved.');
    return mockApi.getRequests('updateTerminal')[0].body;
  }

  test('saves a changed threshold and keeps the other fields', async () => {
    await fillField('Busy above', ' 45 ');

    const { name, code, lat, lon, gateHours, severeAboveMin } = TERMINAL_DETAIL;
    const unchangedFields = { name, code, lat, lon, gateHours, severeAboveMin };
    expect(await getSavedBody()).toEqual({ ...unchangedFields, busyAboveMin: 45 });
  });

  test('saves unknown hours once the last shift is removed', async () => {
    await pressButton('Remove shift 1');

    expect((await getSavedBody()).gateHours).toBeNull();
  });

  test('explains a position with swapped coordinates', async () => {
    await fillField('Latitude, longitude (optional)', '-118.26, 33.74');

    await pressButton('Save');

    expect(await screen.findByText(/^Enter latitude and longitude/)).toBeOnTheScreen();
  });

  test('keeps a name that the server refuses, and shows why', async () => {
    mockApi.setError('updateTerminal', 'validation_failed', {
      fields: { name: 'terminal_exists' },
    });
    await fillField('Name', 'Pier 400');

    await pressButton('Save');

    expect(await screen.findByText('Another terminal already uses this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pier 400');
  });
});

describe('the notice editor', () => {
  beforeEach(() => renderApp({ path: `/staff/terminals/${TERMINAL.id}/notice`, user: STAFF }));

  test('sends the expiry in port time', async () => {
    await fillField('Message', 'High winds');
    await fillField('Expires at', '14:00');

    await pressButton('Post notice');

    await screen.findByText('Notice posted.');
    expect(mockApi.getRequests('postTerminalNotice')[0].body.expiresAt).toBe(
      toJuneInstant('14:00'),
    );
  });

  test('refuses a notice with neither a message nor a status', async () => {
    await pressButton('Post notice');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(mockApi.getRequests('postTerminalNotice')).toEqual([]);
  });
});

test('feed health shows the last delivery and the last error', async () => {
  await renderApp({ path: '/staff/feeds', user: STAFF });

  for (const text of ['Failing', '2 h ago', 'The gateIn column is missing']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
