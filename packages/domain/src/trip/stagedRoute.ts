import { addRouteWideGap, type RouteResponse } from '../route';
import { createPositionLookup, createRouteTimer, type RetimedRoute } from '../timing';
import { type DayStage, type DayStageOptions, planDayStages } from './dayStages';

export interface Trip extends RetimedRoute {
  /** Empty when the trip is not split into days. */
  stages: DayStage[];
}

type StageSettings = Omit<DayStageOptions, 'departureMs'>;

/** Returns a function that times `route` for a departure, in day stages when `stageSettings` is given. */
export function createTripTimer(
  route: RouteResponse,
): (departureMs: number, stageSettings: StageSettings | null) => Trip {
  const getPosition = createPositionLookup(route.encodedGeometry);
  const retime = createRouteTimer(route);
  return (departureMs, stageSettings) => {
    const stages = stageSettings ? planDayStages(route, getPosition, { ...stageSettings, departureMs }) : [];
    const pauses = stages.slice(1).map(stage => ({ distanceKm: stage.startKm, resumeMs: stage.departureMs }));
    const retimed = retime({ departureMs, pauses });
    // The server's verdict is for a trip without overnight stops, and these can move the boat into other closures.
    const isUnchecked = pauses.length > 0 && retimed.needsNewRoute;
    return { ...retimed, stages, route: isUnchecked ? addRouteWideGap(retimed.route, 'stageClosures') : retimed.route };
  };
}
