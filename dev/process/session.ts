import { constants } from 'node:os';

export type Stop = () => Promise<unknown>;

/** The lifetime of a command that starts servers. */
export interface Session {
  /** Registers `stop` to run when the session ends. Stops run in reverse order of registration. */
  defer: (stop: Stop) => void;
  /** Ends the session with exit code 1. */
  fail: (error: unknown) => void;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function printError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
}

/**
 * Runs `main`, then every deferred stop, then exits the process with the code that `main` returns. An error or a signal
 * ends the session early, with the same cleanup.
 */
export async function runSession(main: (session: Session) => Promise<number>): Promise<never> {
  const stops: Stop[] = [];
  const exitCode = await new Promise<number>((resolve, reject) => {
    STOP_SIGNALS.forEach(signal => process.on(signal, () => resolve(128 + constants.signals[signal])));
    process.on('uncaughtException', reject);
    main({ defer: stop => stops.push(stop), fail: reject }).then(resolve, reject);
  }).catch((error: unknown) => {
    printError(error);
    return 1;
  });
  for (let stop = stops.pop(); stop; stop = stops.pop()) {
    await stop().catch(printError);
  }
  process.exit(exitCode);
}

/** Never settles: a `main` that returns this runs until a signal or a failure ends its session. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => {});
}
