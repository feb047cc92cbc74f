import './nativeModuleMocks';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { createApp } from '@/app/createApp';
import { DateField, PortMap, Screen, TimeField } from '@/src/components/common';
import { phoneDevice } from '@/src/device/phone';
import { mockApi, renderScreen } from '../support';

// Under jest-expo the native side of these two returns a promise of undefined.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

function renderOnPhone(element) {
  return renderScreen(() => <Screen title="Subject">{element}</Screen>, { device: phoneDevice });
}

/** Opens the field's native picker and confirms `date`, which is in the phone's zone. */
async function pickDate(label, date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await fireEventAsync.press(screen.getByRole('button', { name: label }));
  if (Platform.OS === 'android') {
    await act(async () => openDialog.mock.lastCall[0].onValueChange({}, date));
  } else {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
    await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test('the app starts with the phone services', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  const App = createApp(phoneDevice, { apiOrigin: mockApi.origin });
  render(<App />);
  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

test('the map draws a pin as a stock marker', async () => {
  const pin = {
    id: 'gate',
    title: 'Gate',
    color: '#1E42A6',
    coordinate: { lat: 33.7, lon: -118.2 },
  };
  await renderOnPhone(<PortMap label="Map" pins={[pin]} />);
  // MapView mounts its children once the native map is ready.
  await fireEventAsync(screen.getByLabelText('Map'), 'mapReady');

  const { props } = screen.UNSAFE_getByType(Marker);

  expect(props.coordinate).toEqual({ latitude: 33.7, longitude: -118.2 });
  expect(props.children).toBeUndefined();
});

test('the date picker returns the displayed calendar date', async () => {
  const onChange = jest.fn();
  await renderOnPhone(<DateField label="Date" value="2027-06-01" onChange={onChange} />);
  await pickDate('Date', new Date(2027, 5, 3, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-06-03');
});

test('the time picker returns the displayed wall-clock time', async () => {
  const onChange = jest.fn();
  await renderOnPhone(<TimeField label="Start" value="08:00" onChange={onChange} />);
  await pickDate('Start', new Date(2020, 0, 15, 18, 45));
  expect(onChange).toHaveBeenCalledWith('18:45');
});

test("a destination opens in the platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await phoneDevice.openInMaps({ lat: 33.7, lon: -118.2, name: 'Lot A (north)' });
  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=33.7,-118.2&q=Lot%20A%20north',
      android: 'geo:33.7,-118.2?q=33.7,-118.2(Lot%20A%20north)',
    }),
  );
});
