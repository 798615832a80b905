import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

import type { Session } from './session';

const REPORTED_LINE_COUNT = 30;
const START_TIMEOUT_MS = 120_000;

interface ServerProcessOptions {
  name: string;
  command: string;
  commandArguments: string[];
  workingDirectory: string;
  environment?: Record<string, string>;
  /** Matches the output line that says that the server is ready. */
  readyPattern: RegExp;
  /** Receives every output line, without colour codes. */
  onLine: (line: string) => void;
}

/** Starts a child process and resolves when it is ready. It stops with `session`, and its own exit fails `session`. */
export function startServerProcess(session: Session, options: ServerProcessOptions): Promise<void> {
  // Detached, so that Ctrl-C reaches the child only once: the Firebase CLI skips its cleanup on a second signal.
  const child = spawn(options.command, options.commandArguments, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = new Promise(resolve => child.once('exit', resolve).once('error', resolve));

  let recentLines: string[] = [];
  const ready = new Promise<void>(resolve => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', rawLine => {
        const line = stripVTControlCharacters(rawLine);
        recentLines = [...recentLines, line].slice(-REPORTED_LINE_COUNT);
        options.onLine(line);
        if (options.readyPattern.test(line)) {
          resolve();
        }
      });
    }
  });

  void exited.then(cause =>
    session.fail(new Error([...recentLines, `${options.name} exited unexpectedly (${cause})`].join('\n'))),
  );
  session.defer(async () => {
    console.log(`Stopping ${options.name}...`);
    // A Firebase CLI that is signalled while it starts can exit and leave the Firestore emulator running.
    await Promise.race([ready, exited, setTimeout(START_TIMEOUT_MS, undefined, { ref: false })]);
    child.kill('SIGTERM');
    await exited;
  });
  return ready;
}
