import { type Boat, type BoatProfile, boatProfileSchema } from '../boat';
import type { SavedRoute } from './savedRoute';

/** What became of the boat that a route was planned with. A preset boat never changes. */
export type PlannedBoatStatus = 'unchanged' | 'changed' | 'deleted';

const PROFILE_FIELDS = boatProfileSchema.keyof().options;

export function isSameBoatProfile(first: BoatProfile, second: BoatProfile): boolean {
  return PROFILE_FIELDS.every(field => first[field] === second[field]);
}

/** Compares a route's boat with the user's `boats`. The route's verdict holds only for `unchanged`. */
export function getPlannedBoatStatus(
  route: Pick<SavedRoute, 'boatId' | 'boatProfile'>,
  boats: readonly Boat[],
): PlannedBoatStatus {
  if (route.boatId === null) {
    return 'unchanged';
  }
  const boat = boats.find(({ id }) => id === route.boatId);
  if (!boat) {
    return 'deleted';
  }
  return isSameBoatProfile(boat, route.boatProfile) ? 'unchanged' : 'changed';
}
