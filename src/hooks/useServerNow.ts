import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '@/src/store/hooks';
import { selectClockOffsetMs } from '@/src/store/serverClockSlice';

/** The server's current time. The component re-renders every `intervalMs`. */
export function useServerNow(intervalMs = 15_000): Date {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  const [deviceNowMs, setDeviceNowMs] = useState(() => Date.now());

  useEffect(() => {
    const readClock = () => setDeviceNowMs(Date.now());
    // A new offset was measured against the current reading, not the one in state.
    readClock();
    const timer = setInterval(readClock, intervalMs);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs, offsetMs]);

  return useMemo(() => new Date(deviceNowMs + offsetMs), [deviceNowMs, offsetMs]);
}
