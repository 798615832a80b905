import { execFileSync } from 'node:child_process';

import { OFFLINE_ENVIRONMENT } from '../../dev/backend/admin';
import { PROJECT_ROOT } from '../../scripts/projectRoot';

/** Returns the command's stdout, or throws with its stderr. */
export function runCommand(command: string, commandArguments: string[], workingDirectory = PROJECT_ROOT): string {
  return execFileSync(command, commandArguments, {
    cwd: workingDirectory,
    // Jest sets NODE_ENV to "test", which changes Babel's output.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: undefined },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 28,
  });
}

export function runReactNative(commandArguments: string[]): string {
  return runCommand('npx', ['--no', 'react-native', ...commandArguments]);
}
