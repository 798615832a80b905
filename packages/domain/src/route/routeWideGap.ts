import type { DataGap, DataGapKind } from './findings';
import type { RouteResponse } from './response';

/** Adds a data gap that covers the whole route, which is then no longer passable. */
export function addRouteWideGap(route: RouteResponse, kind: DataGapKind): RouteResponse {
  const gap: DataGap = {
    kind,
    segmentIndex: 0,
    structureIndex: null,
    startKm: 0,
    endKm: route.distanceKm,
    position: route.stops[0].snapped,
    name: null,
    noticeId: null,
  };
  return {
    ...route,
    dataGaps: [gap, ...route.dataGaps],
    navigability: route.navigability === 'blocked' ? 'blocked' : 'unverified',
  };
}
