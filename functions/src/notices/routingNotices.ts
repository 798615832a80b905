import type { Notice } from '@keelway/domain/notice';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@keelway/domain/time';
import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';

const CACHE_TTL_MS = MS_PER_MINUTE;
const MAX_CACHED_DAY_COUNT = 4;
/** The Firestore SDK retries an unreachable server for longer than a route may take. */
const READ_TIMEOUT_MS = 8 * MS_PER_SECOND;

/**
 * Resolves to the notices that can affect a trip from `fromMs` on, or to null when they cannot be read.
 * The array instance stays the same until the cache expires, so the router can memoise on it.
 */
type GetRoutingNotices = (fromMs: number) => Promise<readonly Notice[] | null>;

export function createRoutingNoticeGetter(
  listNotices: (fromMs: number) => Promise<Notice[]>,
  timeoutMs = READ_TIMEOUT_MS,
): GetRoutingNotices {
  const noticesByDayStart = new LRUCache<number, Notice[]>({
    max: MAX_CACHED_DAY_COUNT,
    ttl: CACHE_TTL_MS,
    fetchMethod: dayStartMs => listNotices(dayStartMs),
  });

  return async fromMs => {
    const dayStartMs = Math.floor(fromMs / MS_PER_DAY) * MS_PER_DAY;
    try {
      return await noticesByDayStart.forceFetch(dayStartMs, { signal: AbortSignal.timeout(timeoutMs) });
    } catch (error) {
      logger.error('The notices could not be read', error);
      return null;
    }
  };
}
