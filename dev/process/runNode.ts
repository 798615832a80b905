import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from '../../scripts/projectRoot';
import type { Session } from './session';

/** Runs Node in the project root on this terminal, and resolves with its exit code. It stops with `session`. */
export async function runNode(session: Session, nodeArguments: string[], environment = {}): Promise<number> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  session.defer(() => {
    child.kill('SIGTERM');
    return exited;
  });
  await exited;
  return child.exitCode ?? 1;
}
