import { createHash, timingSafeEqual } from 'node:crypto';

import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import type { Dependencies } from '../dependencies';
import { createLazyLoader } from '../lazyLoader';
import { storeTargets } from './aisStore';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Compares hashes, because `timingSafeEqual` needs equal lengths. */
function hasBearerSecret(authorization: string | undefined, secret: string): boolean {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  return token !== undefined && timingSafeEqual(hashText(token), hashText(secret));
}

export function createIngestFunction({ getSetting, getFirestore, getNowMs }: Dependencies): HttpsFunction {
  const loadIngester = createLazyLoader(async () => {
    const [{ createBatchIngester }, firestore] = await Promise.all([import('./batchIngester'), getFirestore()]);
    return createBatchIngester((targets, nowMs) => storeTargets(firestore, targets, nowMs));
  });

  // One instance sees every batch, and so every vessel's name.
  return onRequest({ maxInstances: 1 }, async (request, response) => {
    const secret = getSetting('AIS_INGEST_SECRET');
    // A heartbeat has no body.
    const body: Buffer = request.rawBody ?? Buffer.alloc(0);
    if (secret === undefined) {
      response.status(503).json({ error: 'The setting AIS_INGEST_SECRET is missing' });
    } else if (!hasBearerSecret(request.get('Authorization'), secret)) {
      response.status(401).set('WWW-Authenticate', 'Bearer').json({ error: 'The bearer secret is missing or wrong' });
    } else if (request.method !== 'POST') {
      response.status(405).set('Allow', 'POST').json({ error: 'The method must be POST' });
    } else if (body.length > MAX_BODY_BYTES) {
      response.status(413).json({ error: `The body has ${body.length} bytes; the limit is ${MAX_BODY_BYTES}` });
    } else {
      const ingestBatch = await loadIngester();
      response.json({ targetCount: await ingestBatch(body.toString(), getNowMs()) });
    }
  });
}
