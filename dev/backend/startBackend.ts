import { rm, symlink } from 'node:fs/promises';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import { BUNDLE_ROOT, createBundleDirectory, getBundleOptions } from '../../scripts/functions/bundle';
import { getBackendPorts, type Profile } from '../ports';
import { checkPortsAreFree, checkPrerequisites } from '../process/prerequisites';
import type { Session } from '../process/session';
import { type BackendAddresses, getBackendAddresses, getConnectHost, LOOPBACK_HOST } from './addresses';
import { connectAdminApp, OFFLINE_ENVIRONMENT } from './admin';
import { SEEDERS, SERVER_STARTERS } from './standIns';
import { startEmulators } from './startEmulators';
import { warmUpFunctions } from './warmUp';

interface BackendOptions {
  profile: Profile;
  /** Returns the network directory. It is called once the prerequisites and ports have been checked. */
  buildNetwork: () => string | Promise<string>;
  /** The address that the emulators bind. Defaults to loopback. */
  host?: string;
  /** Rebundles the functions when their source changes. */
  isWatching?: boolean;
}

interface Backend {
  addresses: BackendAddresses;
  networkDirectory: string;
}

/** Starts the loopback servers and the emulators with the dev functions, and seeds them. All stop with `session`. */
export async function startBackend(
  session: Session,
  { profile, buildNetwork, host = LOOPBACK_HOST, isWatching = false }: BackendOptions,
): Promise<Backend> {
  const ports = getBackendPorts(profile);
  checkPrerequisites(OFFLINE_ENVIRONMENT);
  await checkPortsAreFree(ports, host);
  const networkDirectory = await buildNetwork();

  const projectDirectory = path.join(BUNDLE_ROOT, profile);
  const functionsDirectory = path.join(projectDirectory, 'functions');
  await rm(projectDirectory, { recursive: true, force: true });
  await createBundleDirectory(functionsDirectory);
  await symlink(networkDirectory, path.join(functionsDirectory, 'network'));

  const bundler = await createBuildContext(getBundleOptions('dev/functions/index.ts', functionsDirectory));
  session.defer(() => bundler.dispose());
  await bundler.rebuild();
  if (isWatching) {
    await bundler.watch();
  }

  for (const startServer of SERVER_STARTERS) {
    session.defer(await startServer(ports));
  }
  console.log('Starting the Firebase emulators...');
  await startEmulators(session, { projectDirectory, functionsDirectory, ports, host });

  const addresses = getBackendAddresses(profile, getConnectHost(host));
  const adminApp = connectAdminApp(profile, getConnectHost(host));
  for (const seed of SEEDERS) {
    await seed({ adminApp, addresses, ports });
  }
  await warmUpFunctions(addresses);
  return { addresses, networkDirectory };
}
