import { isIPv4 } from 'node:net';

import { InvalidArgumentError, program } from 'commander';

import { PROJECT_ROOT } from '../scripts/projectRoot';
import { TEST_LOGINS } from './accounts/testLogins';
import { getConnectHost, LOOPBACK_HOST } from './backend/addresses';
import { startBackend } from './backend/startBackend';
import { startAisReceiver } from './feeds/aisReceiver';
import { buildDevNetwork } from './network/buildDevNetwork';
import { getBackendPorts, getMetroPort, getPreviewPort } from './ports';
import { startPreview } from './preview/startPreview';
import { checkPortsAreFree } from './process/prerequisites';
import { runSession, type Session, waitForSignal } from './process/session';
import { startServerProcess } from './process/startServerProcess';

function parseHost(value: string): string {
  if (!isIPv4(value)) {
    throw new InvalidArgumentError('Expected an IPv4 address of this machine, or 0.0.0.0.');
  }
  return value;
}

const { source, host } = program
  .name('npm run dev --')
  .description('Starts the emulators, the stand-ins, Metro and the browser preview.')
  .option('--source <file...>', 'waterway files to use in place of the sample region')
  .option(
    '--host <address>',
    'the address that the emulators and Metro bind; 0.0.0.0 admits phones',
    parseHost,
    LOOPBACK_HOST,
  )
  .parse()
  .opts<{ source?: string[]; host: string }>();

function startMetro(session: Session): Promise<void> {
  return startServerProcess(session, {
    name: 'Metro',
    command: process.execPath,
    commandArguments: ['node_modules/.bin/react-native', 'start', '--host', host, '--port', String(getMetroPort())],
    workingDirectory: PROJECT_ROOT,
    readyPattern: /Dev server ready/,
    onLine: line => /\b(BUNDLE|ERROR)\b/.test(line) && console.log(line),
  });
}

function printAddresses(functionsUrl: string): void {
  const logins = Object.values(TEST_LOGINS);
  console.log(`
Keelway is running. Ctrl-C stops it (process ${process.pid}).

  Preview      http://${LOOPBACK_HOST}:${getPreviewPort('dev')}
  Metro        http://${getConnectHost(host)}:${getMetroPort()}, for "npm run android" and "npm run ios"
  Functions    ${functionsUrl}
  Mailbox      http://${LOOPBACK_HOST}:${getBackendPorts('dev').mailbox}
  Test logins  ${logins.map(login => login.email).join(', ')}; password ${logins[0].password}
`);
}

void runSession(async session => {
  const previewPort = getPreviewPort('dev');
  await checkPortsAreFree({ metro: getMetroPort() }, host);
  await checkPortsAreFree({ preview: previewPort }, LOOPBACK_HOST);
  const backend = await startBackend(session, {
    profile: 'dev',
    buildNetwork: () => buildDevNetwork(source),
    host,
    isWatching: true,
  });
  session.defer(startAisReceiver(backend.addresses.functionsUrl));
  session.defer(await startPreview({ port: previewPort, ...backend }));
  await startMetro(session);
  printAddresses(backend.addresses.functionsUrl);
  return waitForSignal();
});
