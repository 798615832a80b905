import { getBackendAddresses } from '../../dev/backend/addresses';

/** Jest's global setup for the projects that need the emulators. */
export default async function requireBackend() {
  const { authUrl } = getBackendAddresses('test');
  await fetch(authUrl).catch(() => {
    throw new Error(`No test backend responds at ${authUrl}. Use "npm test", or start "npm run test:backend" first.`);
  });
}
