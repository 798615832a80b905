import { getTileBounds, listTiles } from '@keelway/domain/geo';
import { type AreaPois, areaPoisEndpoint, type PoiType, UNCLUSTERED_ZOOM } from '@keelway/domain/places';
import { MS_PER_HOUR, MS_PER_SECOND } from '@keelway/domain/time';
import { type Query, type QueryClient, useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { MapViewport } from '../../services/map';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryPersistence';
import { useServices } from '../../services/ServicesContext';
import { type AreaRequest, findCoveringArea, pruneCachedAreas } from './areaPoiCache';

/** One request covers a tile this many levels above the map's zoom, which is 1024 points wide. */
const TILE_ZOOM_OFFSET = 2;
const RETRY_INTERVAL_MS = 15 * MS_PER_SECOND;

interface AreaPoisResult {
  /** Undefined when no part of the viewport has data. */
  data: AreaPois | undefined;
  /** When the oldest part of `data` was fetched. */
  dataUpdatedAt: number;
  isPending: boolean;
  isError: boolean;
  /** A part of the viewport has neither fresh nor cached data. */
  isIncomplete: boolean;
}

/** Requests are aligned to tiles, so that panning reuses them. */
function listAreaRequests(viewport: MapViewport, types: PoiType[]): AreaRequest[] {
  const zoom = Math.max(0, Math.min(UNCLUSTERED_ZOOM, Math.round(viewport.zoom)));
  const tiles = types.length === 0 ? [] : listTiles(viewport.bounds, Math.max(0, zoom - TILE_ZOOM_OFFSET));
  return tiles.map(tile => ({ kind: 'area', bounds: getTileBounds(tile), zoom, types }));
}

function combineAreas(
  queryClient: QueryClient,
  requests: AreaRequest[],
  results: UseQueryResult<AreaPois>[],
): AreaPoisResult {
  const areas = results.flatMap(({ data, dataUpdatedAt, isError }, index) => {
    const fallback = !data && isError ? findCoveringArea(queryClient, requests[index]) : null;
    return data ? [{ data, dataUpdatedAt }] : (fallback ?? []);
  });
  const pois = areas.flatMap(area => area.data.pois);
  const clusters = areas.flatMap(area => area.data.clusters);
  const isPending = results.some(result => result.isPending);
  return {
    data: areas.length === 0 ? undefined : { pois, clusters },
    dataUpdatedAt: Math.min(...areas.map(area => area.dataUpdatedAt)),
    isPending,
    isError: results.some(result => result.isError),
    isIncomplete: !isPending && areas.length < results.length,
  };
}

/** The POIs of `types` around the viewport. The previous result stays until the next is complete. */
export function useAreaPois(viewport: MapViewport | null, types: PoiType[]): AreaPoisResult & { refetch(): void } {
  const { api } = useServices().backend;
  const queryClient = useQueryClient();
  const requests = useMemo(() => (viewport ? listAreaRequests(viewport, types) : []), [viewport, types]);
  const result = useQueries({
    queries: requests.map(request => ({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: [areaPoisEndpoint.name, request],
      queryFn: ({ signal }: { signal: AbortSignal }) => api.call(areaPoisEndpoint, request, { signal }),
      staleTime: MS_PER_HOUR,
      refetchInterval: (query: Query<AreaPois>) => query.state.status === 'error' && RETRY_INTERVAL_MS,
    })),
    combine: useCallback(
      (results: UseQueryResult<AreaPois>[]) => combineAreas(queryClient, requests, results),
      [queryClient, requests],
    ),
  });

  const [settledResult, setSettledResult] = useState(result);
  if (!result.isPending && result !== settledResult) {
    setSettledResult(result);
  }
  useEffect(() => pruneCachedAreas(queryClient), [queryClient, settledResult]);

  return {
    ...settledResult,
    refetch: () =>
      void queryClient.refetchQueries({ queryKey: [areaPoisEndpoint.name, { kind: 'area' }], type: 'active' }),
  };
}
