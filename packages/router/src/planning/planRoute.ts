import { ApiError } from '@keelway/domain/api';
import type { Notice } from '@keelway/domain/notice';
import type { RouteRequest, RouteResponse } from '@keelway/domain/route';

import type { Network } from '../network';
import { explainDetour } from './detour';
import { describeRoute } from './response';
import { RoutePlanner } from './RoutePlanner';
import { getDepartureWindow } from './schedule';
import type { TimedRoute } from './timeDraft';

const NO_NOTICES: readonly Notice[] = [];

interface PlanOptions {
  /** The departure of a request that names none. */
  nowMs: number;
  /** Positions are resolved once for each array, so pass the same array until the notices change. */
  notices?: readonly Notice[];
}

function countObstacles({ warnings }: TimedRoute): number {
  return warnings.filter(warning => warning.isBlocking).length;
}

/** Plans a validated request. Throws `ApiError` with INVALID_REQUEST, POINT_OFF_WATERWAY or NO_ROUTE. */
export function planRoute(
  network: Network,
  { start, vias, end, boat, departureAt }: RouteRequest,
  { nowMs, notices = NO_NOTICES }: PlanOptions,
): RouteResponse {
  if (vias.length === 0 && start.lat === end.lat && start.lon === end.lon) {
    throw new ApiError('INVALID_REQUEST', 'end: must differ from start unless there are via points');
  }
  const stops = [start, ...vias, end];
  const departureMs = departureAt === undefined ? nowMs : Date.parse(departureAt);
  const planner = new RoutePlanner(network, boat, network.getNoticeIndex(notices));
  const attempts = planner.tryRoutes(planner.findPath(stops), departureMs);
  // Each attempt avoids more than the one before, so the earliest of the least blocked is also the cheapest.
  const chosen = attempts.reduce((best, attempt) => (countObstacles(attempt) < countObstacles(best) ? attempt : best));
  const route = describeRoute(chosen, stops);
  const closures = attempts.flatMap(attempt => attempt.closures);
  return {
    ...route,
    departureWindow: getDepartureWindow(route.scheduleWindow, departureMs, closures),
    detour: explainDetour(chosen, attempts[0], planner.findDirectRoute(attempts[0])),
    isSampleData: network.manifest.isSample,
  };
}
