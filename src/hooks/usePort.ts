import type { Port } from '@/contract/port';
import { portApi } from '@/src/api/port';
import { useAppSelector } from '@/src/store/hooks';

const selectPortQuery = portApi.endpoints.getPort.select();

/** The app mounts no screen until the port is cached, so this never returns undefined. */
export function usePort(): Port {
  const port = useAppSelector((state) => selectPortQuery(state).data);
  if (!port) throw new Error('usePort was called outside PortGate.');
  return port;
}
