import type { BoatProfile } from '../boat';
import { assessCurrent } from '../navigability';
import type { RouteResponse } from '../route';

const DIMENSIONS = ['lengthM', 'beamM', 'draftM', 'airDraftM'] as const;

/**
 * Returns `response` at the speed of `boat`, or null when only the router can tell whether `boat` passes. A response
 * holds just the spans and access rules that applied to `plannedBoat`, so its verdict carries over only to a boat of
 * the same type that is no larger in any dimension and makes headway everywhere.
 */
export function adaptRouteToBoat(
  response: RouteResponse,
  plannedBoat: BoatProfile,
  boat: BoatProfile,
): RouteResponse | null {
  if (boat.type !== plannedBoat.type || DIMENSIONS.some(dimension => boat[dimension] > plannedBoat[dimension])) {
    return null;
  }
  const currents = response.segments.map(({ speedLimitKmh, flowKmh }) =>
    assessCurrent(boat.cruiseKmh, speedLimitKmh, flowKmh),
  );
  if (currents.some(({ headway }) => headway === 'none')) {
    return null;
  }
  const segments = response.segments.map((segment, index) => ({
    ...segment,
    effectiveSpeedKmh: currents[index].effectiveSpeedKmh,
  }));
  return { ...response, segments };
}
