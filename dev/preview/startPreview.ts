import path from 'node:path';

import type { BackendAddresses } from '../backend/addresses';
import type { Stop } from '../process/session';
import { createViteConfig } from './viteConfig';

interface PreviewOptions {
  port: number;
  addresses: BackendAddresses;
  networkDirectory: string;
}

/** Serves the app to a browser through react-native-web, with a base map drawn from `networkDirectory`. */
export async function startPreview({ port, addresses, networkDirectory }: PreviewOptions): Promise<Stop> {
  // Vite is an ES module, and this file is loaded as CommonJS.
  const { createServer } = await import('vite');
  const server = await createServer({
    ...(await createViteConfig(addresses, networkDirectory)),
    cacheDir: path.resolve('node_modules/.vite'),
    server: { host: '127.0.0.1', port, strictPort: true, warmup: { clientFiles: ['./main.tsx'] } },
  });
  await server.listen();
  return () => server.close();
}
