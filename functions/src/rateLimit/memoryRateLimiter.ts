import { countCall, type RateLimit, type RateWindow } from './rateLimit';

/** Returns a function that counts one call for a key, or throws RATE_LIMITED. The counts are per instance. */
export function createMemoryRateLimiter(limit: RateLimit): (key: string, nowMs: number) => void {
  const windowByKey = new Map<string, RateWindow>();

  // A Map iterates in insertion order, which here is ascending order of endMs.
  function deleteExpiredWindows(nowMs: number): void {
    for (const [key, window] of windowByKey) {
      if (window.endMs > nowMs) {
        return;
      }
      windowByKey.delete(key);
    }
  }

  return (key, nowMs) => {
    deleteExpiredWindows(nowMs);
    windowByKey.set(key, countCall(limit, windowByKey.get(key), nowMs));
  };
}
