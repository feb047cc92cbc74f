import type { ReactNode } from 'react';
import { useGetPortQuery } from '@/src/api/port';
import { ErrorState, Spinner } from '@/src/components/common';

/** No time can be displayed without the port's zone, so the first launch waits for it. */
export function PortGate({ children }: { children: ReactNode }) {
  const { data: port, error, isFetching, refetch } = useGetPortQuery();
  if (port) return children;
  if (!error) return <Spinner />;
  return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
}
