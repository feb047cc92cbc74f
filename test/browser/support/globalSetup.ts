import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { findChromium } from './chromium';

async function exportWebApp(): Promise<string> {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', 'dev/web'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return 'dev/web/dist';
}

/**
 * Exports the browser build and serves it at `APP_URL`. Set `APP_EXPORT_DIRECTORY` to reuse an
 * export, or `APP_URL` to use a running Metro server.
 */
export default async function serveWebApp() {
  if (!findChromium()) {
    console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  if (process.env.APP_URL) return undefined;

  const root = path.resolve(process.env.APP_EXPORT_DIRECTORY ?? (await exportWebApp()));
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close().closeAllConnections();
}
