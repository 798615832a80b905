import { getDistanceM, getPointAtDistance, getTurnAngleDeg } from '../geo';
import type { LocationFix } from './fix';
import { type EdgeProjection, type GuidanceRoute, projectOntoEdges } from './guidanceRoute';
import { type GuidanceState, isGoingWrongWay, OFF_ROUTE_DISTANCE_M } from './state';

/** Progress may change by this much, plus twice the distance from the boat to its previous route point. */
const BASE_WINDOW_M = 2 * OFF_ROUTE_DISTANCE_M;
/** Progress still follows a boat this far from the line, as on a wide river or a long tack. */
const FOLLOW_RADIUS_M = 3700;
const REJOIN_RADIUS_M = 50;
const MAX_REJOIN_ANGLE_DEG = 60;
/** An edge that runs against the boat's heading counts as this much further away. */
const OPPOSING_EDGE_COST_M = 40;
/** Breaks the tie between passes that share the same water in favour of the smaller change of progress. */
const PROGRESS_CHANGE_COST_FACTOR = 0.02;

interface RouteMatch {
  progressM: number;
  /** The boat was found on another part of the route, not by following its progress. */
  isRejoin: boolean;
}

function getHeadingErrorDeg(fix: LocationFix, projection: EdgeProjection): number {
  return fix.headingDeg === null ? 0 : Math.abs(getTurnAngleDeg(fix.headingDeg, projection.courseDeg));
}

function findCheapest(
  projections: EdgeProjection[],
  getCost: (projection: EdgeProjection) => number,
): EdgeProjection | null {
  let cheapest: EdgeProjection | null = null;
  let lowestCost = Infinity;
  for (const projection of projections) {
    const cost = getCost(projection);
    if (cost < lowestCost) {
      cheapest = projection;
      lowestCost = cost;
    }
  }
  return cheapest;
}

/**
 * Finds the boat's distance along the route. A route may cross or retrace itself, so the nearest edge is not enough:
 * an edge near the previous progress comes first, and another pass counts only for a boat that follows it closely.
 * Progress never exceeds `maxProgressM` for a boat on the line, or `maxFollowProgressM` for a boat off it.
 */
export function matchFix(
  route: GuidanceRoute,
  state: GuidanceState,
  fix: LocationFix,
  { maxProgressM, maxFollowProgressM }: { maxProgressM: number; maxFollowProgressM: number },
): RouteMatch {
  const previousPoint = getPointAtDistance(route.points, route.distancesM, state.progressM);
  const previousPointDistanceM = getDistanceM(fix.position, previousPoint);
  const windowM = BASE_WINDOW_M + 2 * previousPointDistanceM;
  const getChangeM = (projection: EdgeProjection): number => Math.abs(projection.progressM - state.progressM);
  const isInWindow = (projection: EdgeProjection): boolean => getChangeM(projection) <= windowM;
  const getCost = (projection: EdgeProjection): number =>
    projection.offsetM +
    PROGRESS_CHANGE_COST_FACTOR * getChangeM(projection) +
    (getHeadingErrorDeg(fix, projection) > 90 ? OPPOSING_EDGE_COST_M : 0);

  const nearby = projectOntoEdges(route, fix.position, OFF_ROUTE_DISTANCE_M).filter(
    projection => projection.progressM <= maxProgressM,
  );
  const continuation = findCheapest(nearby.filter(isInWindow), getCost);

  if (continuation === null || (isGoingWrongWay(state) && fix.headingDeg !== null)) {
    const followed = nearby.filter(
      projection =>
        projection.offsetM <= REJOIN_RADIUS_M && getHeadingErrorDeg(fix, projection) <= MAX_REJOIN_ANGLE_DEG,
    );
    const rejoin = findCheapest(followed, getCost);
    if (rejoin) {
      return { progressM: rejoin.progressM, isRejoin: true };
    }
  }
  if (continuation) {
    return { progressM: continuation.progressM, isRejoin: false };
  }

  // Far from the line the heading says nothing about the pass, so only the distance counts.
  const radiusM = Math.min(FOLLOW_RADIUS_M, previousPointDistanceM);
  const distant = projectOntoEdges(route, fix.position, radiusM).filter(isInWindow);
  const abeam = findCheapest(distant, projection => projection.offsetM);
  return { progressM: Math.min(abeam?.progressM ?? state.progressM, maxFollowProgressM), isRejoin: false };
}
