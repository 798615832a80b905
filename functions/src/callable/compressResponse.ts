import compression from 'compression';
import type { Request } from 'firebase-functions/https';

const compressionMiddleware = compression();

/** Makes the response to `request` compress its body. A callable takes no middleware, so its handler calls this. */
export function compressResponse(request: Request): void {
  if (request.res) {
    compressionMiddleware(request, request.res, () => {});
  }
}
