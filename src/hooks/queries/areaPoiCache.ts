import { type Bounds, isWithinBounds } from '@keelway/domain/geo';
import { type AreaPois, areaPoisEndpoint, type PoiType } from '@keelway/domain/places';
import type { Query, QueryClient } from '@tanstack/react-query';

/** About 300 kB. The device cache has a fixed size, and panning the map must not evict the cached weather. */
const MAX_CACHED_ITEM_COUNT = 2000;

export interface AreaRequest {
  kind: 'area';
  bounds: Bounds;
  zoom: number;
  types: PoiType[];
}

interface CachedArea {
  data: AreaPois;
  dataUpdatedAt: number;
}

interface CacheEntry extends CachedArea {
  query: Query;
  request: AreaRequest;
}

function listCacheEntries(queryClient: QueryClient): CacheEntry[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [areaPoisEndpoint.name, { kind: 'area' }] });
  return queries.flatMap(query => {
    const data = query.state.data as AreaPois | undefined;
    const request = query.queryKey[1] as AreaRequest;
    return data ? [{ query, request, data, dataUpdatedAt: query.state.dataUpdatedAt }] : [];
  });
}

function containsBounds(outer: Bounds, { west, south, east, north }: Bounds): boolean {
  return isWithinBounds({ lat: south, lon: west }, outer) && isWithinBounds({ lat: north, lon: east }, outer);
}

/** Serves `request` from the most detailed cached response that covers its bounds and types; null if none does. */
export function findCoveringArea(queryClient: QueryClient, { bounds, types }: AreaRequest): CachedArea | null {
  const entry = listCacheEntries(queryClient)
    .filter(
      ({ request }) => containsBounds(request.bounds, bounds) && types.every(type => request.types.includes(type)),
    )
    .sort((first, second) => second.request.zoom - first.request.zoom)
    .at(0);
  if (!entry) {
    return null;
  }
  const pois = entry.data.pois.filter(poi => types.includes(poi.type) && isWithinBounds(poi, bounds));
  // A cluster's count holds only for the types that it was requested with.
  const clusters = entry.data.clusters.filter(
    cluster => entry.request.types.length === types.length && isWithinBounds(cluster, bounds),
  );
  return { data: { pois, clusters }, dataUpdatedAt: entry.dataUpdatedAt };
}

/** Removes the least recently fetched areas beyond MAX_CACHED_ITEM_COUNT, unless they are on screen. */
export function pruneCachedAreas(queryClient: QueryClient): void {
  const entries = listCacheEntries(queryClient).sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  let itemCount = 0;
  for (const { query, data } of entries) {
    // The key and state of a query take about as much space as three items.
    itemCount += 3 + data.pois.length + data.clusters.length;
    if (itemCount > MAX_CACHED_ITEM_COUNT && !query.isActive()) {
      queryClient.getQueryCache().remove(query);
    }
  }
}
