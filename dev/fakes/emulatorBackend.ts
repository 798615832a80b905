import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import type { Backend, BackendConfig } from '../../src/services/backend';
import type { BackendAddresses } from '../backend/addresses';

export function getEmulatorBackendConfig({ projectId, apiKey, functionsUrl }: BackendAddresses): BackendConfig {
  return { firebaseOptions: { projectId, apiKey }, functionsUrl };
}

/** Must be called synchronously after the backend is created, before Auth or Firestore sends a request. */
export function connectEmulators(
  { auth, firestore }: Pick<Backend, 'auth' | 'firestore'>,
  addresses: BackendAddresses,
): void {
  connectAuthEmulator(auth, addresses.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firestore, addresses.firestoreHost, addresses.firestorePort);
}
