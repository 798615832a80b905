import { getNavigability } from '../navigability';
import type { DataGap, RouteResponse } from '../route';
import { createPositionLookup, createRouteTimer, type RetimedRoute } from '../timing';
import { type DayStage, type DayStageOptions, planDayStages } from './dayStages';

export interface Trip extends RetimedRoute {
  /** Empty when the trip is not split into days. */
  stages: DayStage[];
}

export type StageSettings = Omit<DayStageOptions, 'departureMs'>;

/**
 * The server checks closures for a trip without overnight stops. When the stops move the boat into other closures, or
 * past the period that the response covers, that verdict no longer holds, and the route says so.
 */
function markStagesUnchecked(route: RouteResponse): RouteResponse {
  const gap: DataGap = {
    kind: 'stageClosures',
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
    dataGaps: [...route.dataGaps, gap],
    navigability: getNavigability(route.navigability === 'blocked', true),
  };
}

/** Returns a function that times `route` for a departure, in day stages when `stageSettings` is given. */
export function createTripTimer(
  route: RouteResponse,
): (departureMs: number, stageSettings: StageSettings | null) => Trip {
  const getPosition = createPositionLookup(route.encodedGeometry);
  const retime = createRouteTimer(route, getPosition);
  return (departureMs, stageSettings) => {
    const stages = stageSettings ? planDayStages(route, getPosition, { ...stageSettings, departureMs }) : [];
    const pauses = stages.slice(1).map(stage => ({ distanceKm: stage.startKm, resumeMs: stage.departureMs }));
    const retimed = retime({ departureMs, pauses });
    const isUnchecked = pauses.length > 0 && retimed.needsNewRoute;
    return { ...retimed, stages, route: isUnchecked ? markStagesUnchecked(retimed.route) : retimed.route };
  };
}
