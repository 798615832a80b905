import { ApiError } from '@keelway/domain/api';
import { MS_PER_SECOND } from '@keelway/domain/time';

/** At most `maxCount` calls per key in a window of `windowMs`, which starts with the key's first call. */
export interface RateLimit {
  /** Separates the counters of different limits. */
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateWindow {
  count: number;
  endMs: number;
}

/** Returns `window` with one more call counted, or throws RATE_LIMITED when it is full. */
export function countCall(limit: RateLimit, window: RateWindow | undefined, nowMs: number): RateWindow {
  if (!window || window.endMs <= nowMs) {
    return { count: 1, endMs: nowMs + limit.windowMs };
  }
  if (window.count >= limit.maxCount) {
    throw new ApiError(
      'RATE_LIMITED',
      `The rate limit ${limit.name} allows ${limit.maxCount} calls in ${limit.windowMs / MS_PER_SECOND} s`,
      { retryAfterSec: Math.ceil((window.endMs - nowMs) / MS_PER_SECOND) },
    );
  }
  return { count: window.count + 1, endMs: window.endMs };
}
