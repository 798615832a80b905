import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore/lite';

import { type ApiClient, createApiClient } from './apiClient';
import type { ConnectivityService } from './connectivity';
import { createIdTokenSource, type IdTokenSource } from './idToken';

export interface BackendConfig {
  firebaseOptions: FirebaseOptions;
  /** A function's address is `<functionsUrl>/<name>`. */
  functionsUrl: string;
}

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functionsUrl: string;
  getIdToken: IdTokenSource;
  api: ApiClient;
}

export function createBackend(
  { firebaseOptions, functionsUrl }: BackendConfig,
  authPersistence: Persistence,
  connectivity: ConnectivityService,
): Backend {
  const firebaseApp = initializeApp(firebaseOptions);
  const auth = initializeAuth(firebaseApp, { persistence: authPersistence });
  const getIdToken = createIdTokenSource(auth);
  return {
    auth,
    firestore: getFirestore(firebaseApp),
    functionsUrl,
    getIdToken,
    api: createApiClient({ functionsUrl, connectivity, getIdToken }),
  };
}
