import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import path from 'node:path';

import { type BackendAddresses, LOOPBACK_HOST } from '../backend/addresses';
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
  const httpServer = createHttpServer();
  const vite = await createServer({
    ...(await createViteConfig(addresses, networkDirectory)),
    cacheDir: path.resolve('node_modules/.vite'),
    // With a server of its own, Vite exits the process on SIGTERM, before the emulators have been stopped.
    server: { middlewareMode: true, hmr: { server: httpServer }, warmup: { clientFiles: ['./main.tsx'] } },
  });
  await once(httpServer.on('request', vite.middlewares).listen(port, LOOPBACK_HOST), 'listening');
  return async () => {
    await vite.close();
    httpServer.close().closeAllConnections();
  };
}
