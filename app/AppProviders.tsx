import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceContext } from '@/src/device/DeviceContext';
import type { Device } from '@/src/device/types';
import { DialogProvider } from '@/src/providers/DialogProvider';
import { ErrorBoundary } from '@/src/providers/ErrorBoundary';
import { PortGate } from '@/src/providers/PortGate';
import { ThemeProvider } from '@/src/providers/ThemeProvider';
import { ToastProvider } from '@/src/providers/ToastProvider';
import { useStartup } from './useStartup';

export function AppProviders({ device, children }: { device: Device; children: ReactNode }) {
  const store = useStartup(device);
  if (!store) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <StoreProvider store={store}>
              <ThemeProvider>
                <ErrorBoundary>
                  <ToastProvider>
                    <DialogProvider>
                      <PortGate>{children}</PortGate>
                    </DialogProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </StoreProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
