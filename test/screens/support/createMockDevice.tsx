import { act } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';

function MockMap({ label, pins = [] }) {
  return (
    <View aria-label={label}>
      {pins.map(({ id, title, onPress }) => (
        <Pressable key={id} role="button" aria-label={title} onPress={onPress} />
      ))}
    </View>
  );
}

function MockDateTimePicker({ label, value, onChange, children }) {
  return (
    <>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </>
  );
}

function createEmitter() {
  const listeners = new Set<(value: unknown) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => act(async () => listeners.forEach((listener) => listener(value))),
  };
}

/** A `Device` of Jest mock functions, with `emit…` methods that raise its events. */
export function createMockDevice() {
  const [network, tap, receive, pushToken] = Array.from({ length: 4 }, createEmitter);
  let storedToken = null;

  return {
    Map: MockMap,
    DateTimePicker: MockDateTimePicker,
    push: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getToken: jest.fn(async () => ({ platform: 'ios', token: 'ab'.repeat(32) })),
      unregister: jest.fn(async () => {}),
      addTokenListener: pushToken.addListener,
      addTapListener: tap.addListener,
      addReceiveListener: receive.addListener,
    },
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async (token) => void (storedToken = token),
      deleteToken: async () => void (storedToken = null),
    },
    shareText: jest.fn(async () => {}),
    getLocation: jest.fn(async () => null),
    openUrl: jest.fn(async () => {}),
    openInMaps: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    addNetworkListener: network.addListener,

    emitNetworkState: network.emit,
    emitPushTap: tap.emit,
    emitPushReceipt: receive.emit,
    emitPushToken: pushToken.emit,
  };
}
