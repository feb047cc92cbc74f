import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError } from '@/server/OperatorError';

export interface HttpListener {
  port: number;
  /** Stops accepting, and gives requests in flight `graceMs` to finish. */
  close(graceMs: number): Promise<void>;
}

// Longer than the 60 s after which common reverse proxies drop an idle upstream connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startListening(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(server.listen({ port, host, backlog: 2048 }), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${port} is in use. Stop the other program, or set PORT to a free port.`,
    );
  }
  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs) {
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const graceTimer = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(graceTimer);
    },
  };
}
