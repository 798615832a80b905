import { LRUCache } from 'lru-cache';

/** Caches `load` by key, and shares one load among concurrent callers. A failed load is not cached. */
export function createCachedLoader<Value extends object>(
  { ttlMs, maxEntryCount }: { ttlMs: number; maxEntryCount: number },
  load: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
  const cache = new LRUCache<string, Value>({
    max: maxEntryCount,
    ttl: ttlMs,
    // Without this, evicting an entry that is still loading would reject its callers.
    ignoreFetchAbort: true,
    fetchMethod: key => load(key),
  });
  return key => cache.forceFetch(key);
}
