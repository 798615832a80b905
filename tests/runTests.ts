// `npm test [-- JEST_ARGUMENT...]`: runs Jest against a backend that starts and stops with the run.
import { startBackend } from '../dev/backend/startBackend';
import { runNode } from '../dev/process/runNode';
import { runSession } from '../dev/process/session';
import { buildTestNetwork } from './testNetwork';

void runSession(async session => {
  await startBackend(session, { profile: 'test', buildNetwork: buildTestNetwork });
  return runNode(session, [require.resolve('jest/bin/jest'), ...process.argv.slice(2)]);
});
