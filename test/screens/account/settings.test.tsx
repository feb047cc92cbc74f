import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { mockApi, renderApp } from '../support';
import { getRequestBodies, pressTopButton, PROFILE, renderSignedIn } from './support';

function getRemindersSwitch() {
  return screen.getByRole('switch', { name: 'Reminders' });
}

test('a guest gets language, units and theme, and no notice switches', async () => {
  await renderApp({ path: '/settings' });

  for (const name of ['Español', '°C, kilometers', 'Dark']) {
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a chosen language is saved to the account', async () => {
  await renderSignedIn('/settings');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Español' }));

  await waitFor(() => expect(getRequestBodies('updateProfile')).toEqual([{ language: 'es' }]));
});

test('a language chosen offline is saved on reconnection', async () => {
  const { device } = await renderSignedIn('/settings');
  await device.emitNetworkState(false);
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Español' }));

  await device.emitNetworkState(true);

  await waitFor(() => expect(getRequestBodies('updateProfile')).toEqual([{ language: 'es' }]));
});

test("a phone with no chosen language takes the account's", async () => {
  await renderSignedIn('/settings', { profile: { ...PROFILE, language: 'es' } });

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('a notice switch moves before the reply, and sends only its own kind', async () => {
  mockApi.holdReplies('updateProfile');
  await renderSignedIn('/settings');

  await fireEventAsync(getRemindersSwitch(), 'valueChange', false);

  expect(getRemindersSwitch()).not.toBeChecked();
  await waitFor(() =>
    expect(getRequestBodies('updateProfile')).toEqual([{ notifyPrefs: { reminders: false } }]),
  );
});

test('a notice switch moves back when its save fails', async () => {
  await renderSignedIn('/settings');
  mockApi.setError('updateProfile', 'rate_limited');

  await fireEventAsync(getRemindersSwitch(), 'valueChange', false);

  await screen.findByText(/Too many tries/);
  await waitFor(() => expect(getRemindersSwitch()).toBeChecked());
});

test('refusing the push prompt shows how to allow it later', async () => {
  const { device } = await renderSignedIn('/settings');
  device.push.requestPermission.mockResolvedValue('denied');

  await pressTopButton(/Turn on/);
  await pressTopButton('Open phone settings');

  expect(device.openSettings).toHaveBeenCalled();
});
