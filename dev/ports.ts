// The debug build imports this file too, and is type-checked without Node's types.
declare const process: { env: Record<string, string | undefined> };

/** Each profile has its own backend ports, so that all of them can run at once. */
const FIRST_PORT_BY_PROFILE = { dev: 9400, test: 9420, screenshots: 9440 };
export const DEFAULT_METRO_PORT = 8081;
const MAX_PORT_OFFSET = 20_000;

const BACKEND_PORT_NAMES = [
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'smtp',
  'mailbox',
  'feeds',
] as const;

export type Profile = keyof typeof FIRST_PORT_BY_PROFILE;
export type BackendPorts = Record<(typeof BACKEND_PORT_NAMES)[number], number>;

function getPortOffset(): number {
  const value = process.env.KEELWAY_PORT_OFFSET;
  const offset = Number(value ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(`The setting KEELWAY_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, not "${value}"`);
  }
  return offset;
}

export function getBackendPorts(profile: Profile, portOffset = getPortOffset()): BackendPorts {
  const firstPort = FIRST_PORT_BY_PROFILE[profile] + portOffset;
  return Object.fromEntries(BACKEND_PORT_NAMES.map((name, index) => [name, firstPort + index])) as BackendPorts;
}

/** The last of the profile's 20 ports. */
export function getPreviewPort(profile: Profile): number {
  return FIRST_PORT_BY_PROFILE[profile] + getPortOffset() + 19;
}

export function getMetroPort(): number {
  return DEFAULT_METRO_PORT + getPortOffset();
}
