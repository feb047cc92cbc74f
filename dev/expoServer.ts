import { spawn, type ChildProcess } from 'node:child_process';
import { startListening } from '@/server/http/listen';
import { OperatorError } from '@/server/OperatorError';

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
    [require.resolve('expo/bin/cli'), 'start', ...targetArguments, '--port', String(port)],
    {
      stdio: [target === 'web' ? 'ignore' : 'inherit', 'inherit', 'inherit'],
      env: {
        ...process.env,
        ...(target === 'web' && webEnvironment),
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}
