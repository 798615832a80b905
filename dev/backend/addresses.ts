import { FUNCTIONS_REGION } from '../../functions/src/region';
import { getBackendPorts, type Profile } from '../ports';

export const LOOPBACK_HOST = '127.0.0.1';
/** The Firebase CLI contacts no real service for a project id that starts with `demo-`. */
export const PROJECT_ID = 'demo-keelway';

/** Returns the address at which this machine reaches a server that binds `boundHost`. */
export function getConnectHost(boundHost: string): string {
  return boundHost === '0.0.0.0' ? LOOPBACK_HOST : boundHost;
}

export interface BackendAddresses {
  projectId: string;
  /** The Auth emulator accepts any key. */
  apiKey: string;
  authUrl: string;
  firestoreHost: string;
  firestorePort: number;
  /** A function's URL is `${functionsUrl}/${name}`. */
  functionsUrl: string;
}

export function getBackendAddresses(profile: Profile, host = LOOPBACK_HOST, portOffset?: number): BackendAddresses {
  const ports = getBackendPorts(profile, portOffset);
  return {
    projectId: PROJECT_ID,
    apiKey: 'demo-api-key',
    authUrl: `http://${host}:${ports.auth}`,
    firestoreHost: host,
    firestorePort: ports.firestore,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}
