import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import type { Backend, BackendConfig } from '../../src/services/backend';

export interface EmulatorAddresses {
  projectId: string;
  apiKey: string;
  authUrl: string;
  firestoreHost: string;
  firestorePort: number;
  functionsUrl: string;
}

export function getEmulatorBackendConfig({ projectId, apiKey, functionsUrl }: EmulatorAddresses): BackendConfig {
  return { firebaseOptions: { projectId, apiKey }, functionsUrl };
}

/** Must be called synchronously after the backend is created, before Auth or Firestore sends a request. */
export function connectEmulators(
  { auth, firestore }: Pick<Backend, 'auth' | 'firestore'>,
  addresses: EmulatorAddresses,
): void {
  connectAuthEmulator(auth, addresses.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firestore, addresses.firestoreHost, addresses.firestorePort);
}
