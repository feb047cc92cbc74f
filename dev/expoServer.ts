import { spawn, type ChildProcess } from 'node:child_process';
import { startListening } from '@/server/http/listen';
import { OperatorError } from '@/server/OperatorError';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Lets the Expo CLI run without a network or an Expo account. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Expo would prompt for another port, or exit without saying what to do. */
export async function assertAppPortFree(port: number): Promise<void> {
  const listener = await startListening(() => undefined, port).catch(() => {
    throw new OperatorError(
      `Port ${port} is in use. Stop the other program, or set APP_PORT to a free port.`,
    );
  });
  await listener.close(0);
}

export function startExpoServer(
  target: 'web' | 'phone',
  port: number,
  apiUrl: string,
): ChildProcess {
  const targetArguments = target === 'web' ? ['dev/web', '--web', '--localhost'] : ['--lan'];
  // The web target needs no terminal interface; the phone target shows its QR code there.
  const webEnvironment = { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', ...targetArguments, '--port', String(port)],
    {
      stdio: [target === 'web' ? 'ignore' : 'inherit', 'inherit', 'inherit'],
      env: {
        ...EXPO_ENVIRONMENT,
        ...(target === 'web' && webEnvironment),
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
}
