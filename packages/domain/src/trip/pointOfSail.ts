import { getTurnAngleDeg } from '../geo';
import type { Maneuver, RouteResponse } from '../route';
import type { RouteTiming } from '../timing';
import { getRouteConditions, isOnOpenWater, type RouteForecast } from './routeWind';

/** 4 knots. */
const MIN_SAILING_WIND_KMH = 7.4;
/** A shorter leg is a turn into a harbour or round a headland. */
const MIN_LEG_KM = 0.5;

/** Each point of sail holds for true wind angles below its limit. */
const POINTS_OF_SAIL = [
  { name: 'tooClose', maxAngleDeg: 45 },
  { name: 'closeHauled', maxAngleDeg: 60 },
  { name: 'closeReach', maxAngleDeg: 80 },
  { name: 'beamReach', maxAngleDeg: 110 },
  { name: 'broadReach', maxAngleDeg: 160 },
] as const;

export type PointOfSail = (typeof POINTS_OF_SAIL)[number]['name'] | 'run' | 'tooCalm';

interface SailingLeg extends Pick<Maneuver, 'position' | 'distanceKm' | 'lengthKm' | 'courseDeg'> {
  /** Null when the wind is unknown. */
  pointOfSail: PointOfSail | null;
}

export function getPointOfSail(courseDeg: number, windFromDeg: number, windKmh: number): PointOfSail {
  if (windKmh < MIN_SAILING_WIND_KMH) {
    return 'tooCalm';
  }
  const windAngleDeg = Math.abs(getTurnAngleDeg(courseDeg, windFromDeg));
  return POINTS_OF_SAIL.find(({ maxAngleDeg }) => windAngleDeg < maxAngleDeg)?.name ?? 'run';
}

/** Returns each open-water leg, with its point of sail in the wind that the boat meets half-way along it. */
export function listSailingLegs(
  route: RouteResponse,
  forecasts: readonly RouteForecast[],
  timing: RouteTiming,
): SailingLeg[] {
  return route.maneuvers.flatMap(({ position, distanceKm, lengthKm, courseDeg }) => {
    const middleKm = distanceKm + lengthKm / 2;
    if (lengthKm < MIN_LEG_KM || !isOnOpenWater(route.segments, middleKm)) {
      return [];
    }
    const { windFromDeg = null, windKmh = null } = getRouteConditions(forecasts, timing, middleKm).conditions ?? {};
    const pointOfSail =
      windFromDeg === null || windKmh === null ? null : getPointOfSail(courseDeg, windFromDeg, windKmh);
    return [{ position, distanceKm, lengthKm, courseDeg, pointOfSail }];
  });
}
