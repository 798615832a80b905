import { ApiError } from '@keelway/domain/api';
import {
  getBounds,
  getCumulativeDistancesM,
  type LatLng,
  METERS_PER_KM,
  padBounds,
  projectOntoSegment,
} from '@keelway/domain/geo';
import { type CorridorPois, MAX_CORRIDOR_POI_COUNT, type PoiType } from '@keelway/domain/places';

import { projectBoundsToGrid } from '../format/places/grid';
import type { Places } from './Places';

const MAX_CORRIDOR_LENGTH_KM = 20_000;

interface CorridorQuery {
  radiusM: number;
  types: readonly PoiType[];
}

/** Returns the POIs within `radiusM` of the polyline `points`, each once, where the polyline comes nearest. */
export function findCorridorPois(
  places: Places,
  points: readonly LatLng[],
  { radiusM, types }: CorridorQuery,
): CorridorPois {
  const distancesM = getCumulativeDistancesM(points);
  const lengthKm = (distancesM.at(-1) ?? 0) / METERS_PER_KM;
  if (lengthKm > MAX_CORRIDOR_LENGTH_KM) {
    throw new ApiError(
      'INVALID_REQUEST',
      `The geometry is ${Math.round(lengthKm)} km long; the limit is ${MAX_CORRIDOR_LENGTH_KM} km`,
    );
  }

  const hasType = places.createTypeFilter(types);
  const approachesByEntry = new Map<number, { distanceKm: number; offsetM: number }>();
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    const box = projectBoundsToGrid(padBounds(getBounds([start, end]), radiusM));
    for (const entry of places.poiIndex?.search(...box, hasType) ?? []) {
      const { fraction, offsetM } = projectOntoSegment(places.getPosition(entry), start, end);
      if (offsetM < (approachesByEntry.get(entry)?.offsetM ?? radiusM)) {
        const distanceM = distancesM[index - 1] + fraction * (distancesM[index] - distancesM[index - 1]);
        approachesByEntry.set(entry, { distanceKm: Math.round(distanceM) / METERS_PER_KM, offsetM });
      }
    }
  }

  const pois = [...approachesByEntry]
    .sort(([, first], [, second]) => first.offsetM - second.offsetM)
    .slice(0, MAX_CORRIDOR_POI_COUNT)
    .map(([entry, { distanceKm, offsetM }]) => ({ ...places.getPoi(entry), distanceKm, offsetM: Math.round(offsetM) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return { pois, isTruncated: approachesByEntry.size > pois.length };
}
