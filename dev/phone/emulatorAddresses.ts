import { type BackendAddresses, getBackendAddresses } from '../backend/addresses';
import { DEFAULT_METRO_PORT } from '../ports';

/** Locates the emulators from the URL of the bundle: they run on Metro's host, with Metro's port offset. */
export function getEmulatorAddresses(bundleUrl: string): BackendAddresses {
  const match = /^http:\/\/([^/]+):(\d+)\//.exec(bundleUrl);
  if (!match) {
    throw new Error(`The bundle came from ${bundleUrl}, not from Metro. Start "npm run dev" and reload the app.`);
  }
  const [, host, metroPort] = match;
  return getBackendAddresses('dev', host, Number(metroPort) - DEFAULT_METRO_PORT);
}
