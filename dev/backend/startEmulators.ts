import { createWriteStream } from 'node:fs';
import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import { PROJECT_ROOT } from '../../scripts/projectRoot';
import type { BackendPorts } from '../ports';
import type { Session } from '../process/session';
import { startServerProcess } from '../process/startServerProcess';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { OFFLINE_ENVIRONMENT } from './admin';
import { getDevSettings } from './standIns';

const DISCOVERY_TIMEOUT_SEC = 120;
/** The emulator starts a process for each concurrent call; its default of 50 exhausts a workstation. Others queue. */
const MAX_CONCURRENT_CALL_COUNT = 8;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
/** The lines that are printed as well as logged: reloads, emulator errors and the functions' own error logs. */
const PRINTED_LINE_PATTERN = /Loaded functions definitions|^⬢|"severity":"ERROR"/;

interface EmulatorOptions {
  /** Receives the generated firebase.json and the logs. */
  projectDirectory: string;
  functionsDirectory: string;
  ports: BackendPorts;
  host: string;
}

function createEmulatorConfig({ projectDirectory, functionsDirectory, ports, host }: EmulatorOptions): object {
  return {
    functions: { ...firebaseConfig.functions, source: path.relative(projectDirectory, functionsDirectory) },
    firestore: { rules: firebaseConfig.firestore.rules },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use a project id of their own.
      singleProjectMode: false,
    },
  };
}

/** Starts the Auth, Firestore and Functions emulators. They reload the rules and the bundle when those change. */
export async function startEmulators(session: Session, options: EmulatorOptions): Promise<void> {
  const { projectDirectory, ports } = options;
  const rulesFile = firebaseConfig.firestore.rules;
  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify(createEmulatorConfig(options)));
  await symlink(path.join(PROJECT_ROOT, rulesFile), path.join(projectDirectory, rulesFile));

  // The CLI writes one locator file per project id to the temporary directory, so each backend needs its own.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'keelway-'));
  session.defer(() => rm(temporaryDirectory, { recursive: true, force: true }));

  const log = createWriteStream(path.join(projectDirectory, 'emulators.log'));
  let isReady = false;
  await startServerProcess(session, {
    name: 'Firebase CLI',
    command: 'firebase',
    commandArguments: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    workingDirectory: projectDirectory,
    environment: {
      ...OFFLINE_ENVIRONMENT,
      ...getDevSettings(ports),
      TMPDIR: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SEC),
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_CALL_COUNT),
      // Discovery through a file; the default takes a random port, which can be another server's.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
    readyPattern: /All emulators ready/,
    onLine: line => {
      log.write(`${line}\n`);
      if (!isReady && LOAD_FAILURE_PATTERN.test(line)) {
        session.fail(new Error(`${line}\nSee ${log.path}`));
      } else if (isReady && PRINTED_LINE_PATTERN.test(line)) {
        console.log(line);
      }
    },
  });
  isReady = true;
}
