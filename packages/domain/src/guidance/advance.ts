import { getDistanceM, getPointAtDistance, METERS_PER_KM } from '../geo';
import { MS_PER_SECOND } from '../time';
import { findDueAlerts, transferAlerts } from './alerts';
import type { LocationFix } from './fix';
import type { GuidanceRoute } from './guidanceRoute';
import { matchFix } from './matching';
import {
  createGuidanceState,
  type GuidanceEvent,
  type GuidanceState,
  isGoingWrongWay,
  OFF_ROUTE_DELAY_MS,
  OFF_ROUTE_DISTANCE_M,
  SIGNAL_TIMEOUT_MS,
  WRONG_WAY_DISTANCE_M,
} from './state';
import { findNextStopIndex, isAtDestination, isInStopGap } from './stops';

const MAX_FIX_ACCURACY_M = 50;
const RECALCULATION_RETRY_MS = 30 * MS_PER_SECOND;
/** A boat that no recalculation has brought back within this time may rejoin the route beyond a via point. */
const VIA_SKIP_DELAY_MS = 60 * MS_PER_SECOND;
const JOINED_ROUTE_DISTANCE_M = 50;
/** Exceeds WRONG_WAY_DISTANCE_M by enough that GPS noise does not toggle the wrong-way state. */
const MAX_BACKTRACK_M = WRONG_WAY_DISTANCE_M + 50;

interface GuidanceStep {
  state: GuidanceState;
  events: GuidanceEvent[];
}

/** iOS marks an invalid position with a negative accuracy. */
function isAccurate(fix: LocationFix): boolean {
  return fix.accuracyM >= 0 && fix.accuracyM <= MAX_FIX_ACCURACY_M;
}

function updateProgress(route: GuidanceRoute, state: GuidanceState, fix: LocationFix, nowMs: number): GuidanceState {
  const { stops } = route.response;
  const nextStopM = stops[state.nextStopIndex].distanceKm * METERS_PER_KM;
  const maySkipVia =
    state.signal !== 'ok' || isGoingWrongWay(state) || nowMs - (state.offRouteSinceMs ?? nowMs) >= VIA_SKIP_DELAY_MS;
  const isLastLeg = state.nextStopIndex === stops.length - 1;
  const { progressM, isRejoin } = matchFix(route, state, fix, {
    maxProgressM: maySkipVia || isLastLeg ? Infinity : nextStopM + OFF_ROUTE_DISTANCE_M,
    maxFollowProgressM: nextStopM,
  });

  const changeM = progressM - state.progressM;
  const offsetM = getDistanceM(fix.position, getPointAtDistance(route.points, route.distancesM, progressM));
  // A jump back to an earlier pass restores the via points that a jump forward left behind.
  const firstStopIndex = isRejoin && changeM < -WRONG_WAY_DISTANCE_M ? 1 : state.nextStopIndex;
  return {
    ...state,
    signal: 'ok',
    fix,
    signalAtMs: nowMs,
    progressM,
    offsetM,
    backtrackM: isRejoin ? 0 : Math.min(MAX_BACKTRACK_M, Math.max(0, state.backtrackM - changeM)),
    hasJoinedRoute: state.hasJoinedRoute || offsetM <= JOINED_ROUTE_DISTANCE_M,
    nextStopIndex: findNextStopIndex(stops, firstStopIndex, fix.position, progressM),
  };
}

function isOffRoute(route: GuidanceRoute, state: GuidanceState, fix: LocationFix): boolean {
  const { stops } = route.response;
  // A route calculated from beside the line, as on a wide river, must not be left again at once.
  const startAllowanceM = state.hasJoinedRoute ? 0 : Math.max(0, stops[0].gapM - JOINED_ROUTE_DISTANCE_M);
  return (
    state.offsetM > OFF_ROUTE_DISTANCE_M + startAllowanceM &&
    !isInStopGap(stops[state.nextStopIndex - 1], fix.position) &&
    !isInStopGap(stops[state.nextStopIndex], fix.position)
  );
}

function updateDeviation(route: GuidanceRoute, state: GuidanceState, fix: LocationFix, nowMs: number): GuidanceStep {
  const { recalculationDueAtMs } = state;
  const isRepeat = recalculationDueAtMs !== null;
  if (!isOffRoute(route, state, fix)) {
    return {
      state: { ...state, offRouteSinceMs: null, recalculationDueAtMs: null },
      events: isRepeat ? [{ type: 'routeRejoined' }] : [],
    };
  }
  const offRouteSinceMs = state.offRouteSinceMs ?? nowMs;
  const isDue =
    nowMs - offRouteSinceMs >= OFF_ROUTE_DELAY_MS &&
    (!isRepeat || nowMs - recalculationDueAtMs >= RECALCULATION_RETRY_MS);
  return {
    state: { ...state, offRouteSinceMs, recalculationDueAtMs: isDue ? nowMs : recalculationDueAtMs },
    events: isDue ? [{ type: 'recalculationDue', isRepeat }] : [],
  };
}

function applyFix(route: GuidanceRoute, previous: GuidanceState, fix: LocationFix, nowMs: number): GuidanceStep {
  const { stops } = route.response;
  const signalEvents: GuidanceEvent[] = previous.signal === 'lost' ? [{ type: 'signalRestored' }] : [];
  const moved = updateProgress(route, previous, fix, nowMs);

  const lastStopIndex = stops.length - 1;
  if (moved.nextStopIndex === lastStopIndex && isAtDestination(stops[lastStopIndex], fix.position, moved.progressM)) {
    return {
      state: { ...moved, progressM: route.lengthM, offRouteSinceMs: null, hasArrived: true },
      events: [...signalEvents, { type: 'arrived' }],
    };
  }

  const { state, events } = updateDeviation(route, moved, fix, nowMs);
  const alerts = findDueAlerts(route, state, fix);
  const alertedStructureIndexes =
    alerts.length === 0
      ? state.alertedStructureIndexes
      : [...state.alertedStructureIndexes, ...alerts.map(alert => alert.structureIndex)];
  return { state: { ...state, alertedStructureIndexes }, events: [...signalEvents, ...events, ...alerts] };
}

function checkSignal(state: GuidanceState, nowMs: number): GuidanceStep {
  if (state.signal === 'lost' || nowMs - state.signalAtMs < SIGNAL_TIMEOUT_MS) {
    return { state, events: [] };
  }
  // Time without a position is not time off route.
  return { state: { ...state, signal: 'lost', offRouteSinceMs: null }, events: [{ type: 'signalLost' }] };
}

/** Advances guidance to `nowMs`. `fix` is null when only time has passed. */
export function advanceGuidance(
  route: GuidanceRoute,
  state: GuidanceState,
  fix: LocationFix | null,
  nowMs: number,
): GuidanceStep {
  if (state.hasArrived) {
    return { state, events: [] };
  }
  return fix && isAccurate(fix) ? applyFix(route, state, fix, nowMs) : checkSignal(state, nowMs);
}

/** Returns the state in which guidance continues on `nextRoute`, which starts at the boat. */
export function switchGuidanceRoute(
  previousRoute: GuidanceRoute,
  state: GuidanceState,
  nextRoute: GuidanceRoute,
): GuidanceState {
  return {
    ...createGuidanceState(state.signalAtMs),
    signal: state.signal,
    fix: state.fix,
    alertedStructureIndexes: transferAlerts(previousRoute, state, nextRoute),
  };
}
