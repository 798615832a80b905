import { getDistanceM, METERS_PER_KM } from '../geo';
import type { LocationFix } from './fix';
import { findIndexAhead, type GuidanceRoute } from './guidanceRoute';
import type { GuidanceEvent, GuidanceState } from './state';

const MIN_ALERT_DISTANCE_M = 500;
const MAX_ALERT_DISTANCE_M = 3000;
const ALERT_LEAD_HOURS = 3 / 60;
/** A new route can start just before a structure that the boat has already passed. */
const RECENTLY_PASSED_DISTANCE_M = 200;

type StructureAheadEvent = Extract<GuidanceEvent, { type: 'structureAhead' }>;

/** Returns an event for each structure that the boat approaches and that had no alert yet. */
export function findDueAlerts(route: GuidanceRoute, state: GuidanceState, fix: LocationFix): StructureAheadEvent[] {
  const { structures } = route.response;
  const leadDistanceM = (fix.speedKmh ?? 0) * ALERT_LEAD_HOURS * METERS_PER_KM;
  const alertDistanceM = Math.min(MAX_ALERT_DISTANCE_M, Math.max(MIN_ALERT_DISTANCE_M, leadDistanceM));
  const endIndex = findIndexAhead(structures, state.progressM + alertDistanceM);
  const events: StructureAheadEvent[] = [];
  for (let index = findIndexAhead(structures, state.progressM); index < endIndex; index += 1) {
    const { position, distanceKm } = structures[index];
    const isInRange = getDistanceM(fix.position, position) <= alertDistanceM;
    if (isInRange && !state.alertedStructureIndexes.includes(index)) {
      const distanceM = distanceKm * METERS_PER_KM - state.progressM;
      events.push({ type: 'structureAhead', structureIndex: index, distanceM });
    }
  }
  return events;
}

/** Returns the indexes in `nextRoute` of the nearby structures whose alert was given on `previousRoute`. */
export function transferAlerts(previousRoute: GuidanceRoute, state: GuidanceState, nextRoute: GuidanceRoute): number[] {
  const nextStructures = nextRoute.response.structures;
  const nearbyStructures = nextStructures.slice(0, findIndexAhead(nextStructures, MAX_ALERT_DISTANCE_M));
  return state.alertedStructureIndexes
    .map(index => previousRoute.response.structures[index])
    .filter(structure => structure.distanceKm * METERS_PER_KM >= state.progressM - RECENTLY_PASSED_DISTANCE_M)
    .map(structure => nearbyStructures.findIndex(({ id }) => id === structure.id))
    .filter(index => index >= 0);
}
