import { type App, initializeApp } from 'firebase-admin/app';

import { getBackendPorts, type Profile } from '../ports';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses';

/** Keeps the Google libraries and the Firebase CLI from probing the cloud metadata server and checking for updates. */
export const OFFLINE_ENVIRONMENT = { METADATA_SERVER_DETECTION: 'none', NO_UPDATE_NOTIFIER: '1' };

/** The environment variables that direct the Admin SDK, and so the operator commands, to the profile's emulators. */
export function getAdminEnvironment(profile: Profile, host = LOOPBACK_HOST): Record<string, string> {
  const ports = getBackendPorts(profile);
  return {
    ...OFFLINE_ENVIRONMENT,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  };
}

/** Sets this process's environment, which is the Admin SDK's only switch for emulators, and returns an app. */
export function connectAdminApp(profile: Profile, host = LOOPBACK_HOST): App {
  Object.assign(process.env, getAdminEnvironment(profile, host));
  return initializeApp({ projectId: PROJECT_ID }, profile);
}
