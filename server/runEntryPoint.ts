import { serializeError } from './logger';
import { OperatorError } from './OperatorError';

/** Runs `main` and exits with status 1 if it rejects. */
export function runEntryPoint(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : serializeError(error));
    process.exit(1);
  });
}

/** The listeners stay, because npm and tsx forward a terminal's signal so that it arrives twice. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
