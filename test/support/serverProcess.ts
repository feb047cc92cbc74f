import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts a bundled server and resolves once it logs the port that it listens on. */
export async function startServerProcess(bundlePath, environment) {
  const child = spawn(process.execPath, [bundlePath], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port);
    });
    child.on('exit', (status) => reject(new Error(`The server exited with status ${status}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    /** Resolves with the exit status. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
