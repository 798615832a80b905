import { createHmac } from 'node:crypto';

import { toDocument } from '@keelway/domain/storage';
import type { Timestamp } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { countCall, type RateLimit } from './rateLimit';

interface RateLimitDocument {
  count: number;
  /** The end of the window. A TTL policy in firestore.indexes.json deletes the document afterwards. */
  expiresAt: Timestamp;
}

/**
 * Counts one call for `key` across all instances, or throws RATE_LIMITED. Only an HMAC of `key` is stored, so the
 * counters hold no uid, e-mail address or IP address.
 */
export async function enforceRateLimit(
  { getFirestore, getNowMs, getSetting }: Pick<Dependencies, 'getFirestore' | 'getNowMs' | 'getSetting'>,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const firestore = await getFirestore();
  const documentId = createHmac('sha256', getSetting('HASH_SECRET')).update(`${limit.name}:${key}`).digest('hex');
  const reference = firestore.collection('rateLimits').doc(documentId);
  await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data() as RateLimitDocument | undefined;
    const window = stored && { count: stored.count, endMs: stored.expiresAt.toMillis() };
    const { count, endMs } = countCall(limit, window, getNowMs());
    transaction.set(reference, toDocument({ count, expiresAt: new Date(endMs) }));
  });
}
