import { fireEventAsync, screen } from '@testing-library/react-native';
import { ROSTER } from '@/test/mock/replies/fleet';
import { DISPATCHER, DRIVER } from '@/test/mock/users';
import { mockApi, renderApp } from '../support';

const renderRoster = (user = DISPATCHER) => renderApp({ path: '/fleet', user });
const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const typeText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const openDriversTab = () => fireEventAsync.press(screen.getByRole('tab', { name: /Drivers/ }));

test('a driver account is not allowed', async () => {
  await renderRoster(DRIVER);

  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});

test("a search finds a truck by its driver's name without accents", async () => {
  await renderRoster();

  await typeText('Search plate or driver', 'pena');

  expect(screen.getByText('9G41027')).toBeOnTheScreen();
  expect(screen.queryByText('YP30871')).toBeNull();
});

test('a duplicate plate is shown beside its field, which keeps the text', async () => {
  mockApi.setError('createRosterTruck', 'validation_failed', {
    fields: { plate: 'plate_in_roster' },
  });
  await renderRoster();
  await pressButton('Add truck');
  await typeText('Truck plate', '9g4-1027');

  await pressButton('Save');

  expect(await screen.findByText('This truck is already on your roster.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9g4-1027')).toBeOnTheScreen();
});

test('a closed sheet reopens with its draft', async () => {
  await renderRoster();
  await pressButton('Add truck');
  await typeText('Truck plate', '7NEW');

  await pressButton('Close');
  await pressButton('Add truck');

  expect(screen.getByDisplayValue('7NEW')).toBeOnTheScreen();
});

test('the sheet is empty again after a truck is added', async () => {
  await renderRoster();
  await pressButton('Add truck');
  await typeText('Truck plate', '7NEW');
  await pressButton('Save');
  await screen.findByText('7NEW saved.');

  await pressButton('Add truck');

  expect(screen.getByLabelText('Truck plate')).toHaveDisplayValue('');
});

test("renaming a driver keeps the driver's phone number", async () => {
  await renderRoster();
  await openDriversTab();
  await pressButton(/^José Peña/);
  await typeText('Name', 'José A. Peña');

  await pressButton('Save');

  await screen.findByText('José A. Peña saved.');
  expect(mockApi.getRequests('updateRosterDriver')).toMatchObject([
    { params: { id: ROSTER.drivers[1].id }, body: { name: 'José A. Peña', phone: '+13105550123' } },
  ]);
});

test('a truck is removed only after confirmation', async () => {
  await renderRoster();
  await pressButton(/9G41027/);
  await pressButton('Remove from roster');
  expect(mockApi.getRequests('deleteRosterTruck')).toEqual([]);

  await pressButton('Remove');

  expect(await screen.findByText('9G41027 removed.')).toBeOnTheScreen();
});

test('the call button dials the driver', async () => {
  const { device } = await renderRoster();
  await openDriversTab();

  await pressButton('Call José Peña');

  expect(device.openUrl).toHaveBeenCalledWith('tel:+13105550123');
});
