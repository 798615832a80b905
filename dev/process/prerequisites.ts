import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const PREREQUISITES = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
};

/** Throws an error that names every prerequisite of the emulators that does not run from PATH. */
export function checkPrerequisites(environment: Record<string, string>): void {
  const messages = Object.entries(PREREQUISITES)
    .filter(([command]) => spawnSync(command, ['--version'], { env: { ...process.env, ...environment } }).status !== 0)
    .map(
      ([command, description]) => `The command "${command}" is not on PATH or does not run. Install ${description}.`,
    );
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}

/** Throws an error that names the first of `portByName` that cannot be bound on `host`. */
export async function checkPortsAreFree(portByName: Record<string, number>, host: string): Promise<void> {
  for (const [name, port] of Object.entries(portByName)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
        throw error;
      }
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that listens on it, or shift every port with ` +
          'KEELWAY_PORT_OFFSET, for example KEELWAY_PORT_OFFSET=100.',
      );
    }
    await once(server.close(), 'close');
  }
}
