// `npm run test:backend`: keeps the test backend running, for repeated runs of `npx jest`.
import { startBackend } from '../dev/backend/startBackend';
import { runSession, waitForSignal } from '../dev/process/session';
import { buildTestNetwork } from './testNetwork';

void runSession(async session => {
  await startBackend(session, { profile: 'test', buildNetwork: buildTestNetwork, isWatching: true });
  console.log(`The test backend is ready (process ${process.pid}). Run "npx jest PATH"; Ctrl-C stops the backend.`);
  return waitForSignal();
});
