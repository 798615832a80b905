import { z } from 'zod';

import { MS_PER_SECOND } from '../time';
import { locationFixSchema } from './fix';

export const OFF_ROUTE_DISTANCE_M = 150;
export const OFF_ROUTE_DELAY_MS = 20 * MS_PER_SECOND;
export const SIGNAL_TIMEOUT_MS = 10 * MS_PER_SECOND;
/** A boat that has gone this far against the route's direction is going the wrong way. */
export const WRONG_WAY_DISTANCE_M = 300;

/** Everything that guidance remembers between fixes. It is stored, so that a trip can resume. */
export const guidanceStateSchema = z.object({
  /** `searching` lasts until the first accurate fix or the first timeout. */
  signal: z.enum(['searching', 'ok', 'lost']),
  /** The last accurate fix. */
  fix: locationFixSchema.nullable(),
  /** When `fix` was received, or when the search for a signal began. */
  signalAtMs: z.number(),
  /** The boat's distance along the route. */
  progressM: z.number(),
  /** The distance from the boat to the route point at `progressM`. */
  offsetM: z.number(),
  /** The recent net distance travelled against the route's direction. */
  backtrackM: z.number(),
  /** False while the boat is still on its way from a start that lies off the route line. */
  hasJoinedRoute: z.boolean(),
  /** Index into the response's `stops` of the first unvisited via point, or of the destination. */
  nextStopIndex: z.number().int(),
  offRouteSinceMs: z.number().nullable(),
  /** When the last `recalculationDue` event of the current deviation was raised. */
  recalculationDueAtMs: z.number().nullable(),
  /** Indexes into the response's `structures`. */
  alertedStructureIndexes: z.array(z.number().int()),
  hasArrived: z.boolean(),
});
export type GuidanceState = z.infer<typeof guidanceStateSchema>;

export type GuidanceEvent =
  | { type: 'structureAhead'; structureIndex: number; distanceM: number }
  /** Repeats while the boat stays off route, so that a failed or offline recalculation is tried again. */
  | { type: 'recalculationDue'; isRepeat: boolean }
  | { type: 'routeRejoined' }
  | { type: 'signalLost' }
  | { type: 'signalRestored' }
  | { type: 'arrived' };

export function createGuidanceState(nowMs: number): GuidanceState {
  return {
    signal: 'searching',
    fix: null,
    signalAtMs: nowMs,
    progressM: 0,
    offsetM: 0,
    backtrackM: 0,
    hasJoinedRoute: false,
    nextStopIndex: 1,
    offRouteSinceMs: null,
    recalculationDueAtMs: null,
    alertedStructureIndexes: [],
    hasArrived: false,
  };
}

/** Prepares a stored state for use after a pause of unknown length; progress and past alerts are kept. */
export function resumeGuidanceState(state: GuidanceState, nowMs: number): GuidanceState {
  return { ...state, signal: 'searching', signalAtMs: nowMs, offRouteSinceMs: null, recalculationDueAtMs: null };
}

export function isGoingWrongWay(state: GuidanceState): boolean {
  return state.backtrackM >= WRONG_WAY_DISTANCE_M;
}

/** Gives up the next via point, which must exist. A boat that is off route gets a route without it at once. */
export function skipNextVia(state: GuidanceState): GuidanceState {
  return { ...state, nextStopIndex: state.nextStopIndex + 1, recalculationDueAtMs: null };
}
