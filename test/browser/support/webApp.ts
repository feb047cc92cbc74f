import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '@/dev/expoServer';
import { startListening } from '@/server/http/listen';

// Expo resolves its default output against the working directory, not the project.
const EXPORT_DIRECTORY = path.resolve('dev/web/dist');

async function exportWebApp(): Promise<string> {
  await promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      EXPORT_DIRECTORY,
      'dev/web',
    ],
    { env: EXPO_ENVIRONMENT },
  );
  return EXPORT_DIRECTORY;
}

/** Exports the browser build and serves it. Set `APP_EXPORT_DIRECTORY` to reuse an export. */
export async function serveWebApp() {
  const root = path.resolve(process.env.APP_EXPORT_DIRECTORY ?? (await exportWebApp()));
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  const listener = await startListening(app, 0, '127.0.0.1');
  return { url: `http://127.0.0.1:${listener.port}`, stop: () => listener.close(0) };
}
