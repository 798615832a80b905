import { getDestinationPoint } from '@keelway/domain/geo';
import type { RouteResponse } from '@keelway/domain/route';
import { MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';

import { createSyntheticRoute } from './syntheticRoute';

const EDGE_COUNT = 102_000;
const EDGE_LENGTH_M = 50;
const STRUCTURE_COUNT = 5000;
const SCHEDULE_DAY_COUNT = 30;

/** Returns a winding route of about 5,100 km with 5,000 structures; every fifth is a lock with a month of hours. */
export function createLongRoute(): RouteResponse {
  const points = [{ lat: 48, lon: -2 }];
  for (let index = 0; index < EDGE_COUNT; index += 1) {
    points.push(getDestinationPoint(points[index], 90 + 80 * Math.sin(index * index), EDGE_LENGTH_M));
  }
  const structures = Array.from({ length: STRUCTURE_COUNT }, (_, index) => {
    const common = { distanceKm: index + 0.5, name: `Structure ${index}` };
    if (index % 5 !== 0) {
      return { ...common, clearanceM: 4 + (index % 37) / 10 };
    }
    const serviceIntervals = Array.from({ length: SCHEDULE_DAY_COUNT }, (_, day) => {
      const startMs = day * MS_PER_DAY + index * 7919;
      return { startMs, endMs: startMs + 12 * MS_PER_HOUR };
    });
    return { ...common, kind: 'lock' as const, passage: 'lock' as const, serviceIntervals };
  });
  return createSyntheticRoute(points, { structures });
}
