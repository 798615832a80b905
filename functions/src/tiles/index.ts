import { createTileTokenEndpoint, TILE_FUNCTION_NAME } from '@keelway/domain/places';
import { formatInstant } from '@keelway/domain/time';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { createLazyLoader } from '../lazyLoader';
import { createTileFunction } from './tileFunction';
import { signTileToken } from './tileToken';

export function createTileFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const { getNowMs, getSetting, networkDirectory } = dependencies;
  const loadManifest = createLazyLoader(async () =>
    (await import('@keelway/router/format')).readManifest(networkDirectory),
  );
  return {
    [createTileTokenEndpoint.name]: createCallable({
      endpoint: createTileTokenEndpoint,
      accessLevel: 'guest',
      handleRequest: async () => {
        const { credits, isSample } = await loadManifest();
        const { token, expiresAtMs } = signTileToken(getSetting('HASH_SECRET'), getNowMs());
        return { token, expiresAt: formatInstant(expiresAtMs), credits, isSampleData: isSample };
      },
    }),
    [TILE_FUNCTION_NAME]: createTileFunction(dependencies),
  };
}
