import { ApiError } from '@keelway/domain/api';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@keelway/domain/time';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { toHttpsError } from '../callable/httpsError';
import { LOOKUP_INSTANCE } from '../callable/instanceSizes';
import type { Dependencies } from '../dependencies';
import { createLazyLoader } from '../lazyLoader';
import { createMemoryRateLimiter } from '../rateLimit';
import { parseTilePath } from './tileRequest';
import { getTokenLifetimeMs } from './tileToken';

const MAX_TILES_PER_MINUTE = 3000;

/** Map views send no headers, so this function checks a token from `createTileToken` instead of the ID token. */
export function createTileFunction({ getNowMs, getSetting, networkDirectory }: Dependencies): HttpsFunction {
  const loadRenderer = createLazyLoader(async () =>
    (await import('./tileRenderer')).createTileRenderer(networkDirectory),
  );
  const countAddressCall = createMemoryRateLimiter({
    name: 'tiles',
    maxCount: MAX_TILES_PER_MINUTE,
    windowMs: MS_PER_MINUTE,
  });

  return onRequest({ ...LOOKUP_INSTANCE, cors: true }, async (request, response) => {
    try {
      const token = typeof request.query.token === 'string' ? request.query.token : '';
      const lifetimeMs = getTokenLifetimeMs(getSetting('HASH_SECRET'), token, getNowMs());
      if (lifetimeMs === null) {
        throw new ApiError('UNAUTHENTICATED', 'The token parameter is missing, invalid or expired');
      }
      countAddressCall(request.ip ?? '', performance.now());
      const tileRequest = parseTilePath(request.path);
      const renderTile = await loadRenderer();
      const png = renderTile(tileRequest);
      response
        .type('png')
        .set('Cache-Control', `public, max-age=${Math.floor(lifetimeMs / MS_PER_SECOND)}`)
        .send(png);
    } catch (error) {
      const httpsError = toHttpsError(error);
      response.status(httpsError.httpErrorCode.status).json({ error: httpsError.toJSON() });
    }
  });
}
