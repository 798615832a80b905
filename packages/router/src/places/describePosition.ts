import { getBounds, getDistanceM, type LatLng, padBounds, projectOntoSegment } from '@keelway/domain/geo';
import type { PlaceKind, PositionDescription } from '@keelway/domain/places';

import { projectToGrid } from '../format/places/grid';
import type { Places } from './Places';

const MAX_POI_DISTANCE_M = 50;
const MAX_WATERWAY_DISTANCE_M = 300;
const MAX_LOCALITY_DISTANCE_M = 20_000;
const LOCALITY_CANDIDATE_COUNT = 16;

/** A settlement's distance is divided by its weight, so that a city names its outskirts. */
const SETTLEMENT_WEIGHTS: Partial<Record<PlaceKind, number>> = { city: 4, town: 2 };

interface Candidate {
  name: string | null;
  distanceM: number;
}

export function findLocality(places: Places, position: LatLng): string | null {
  const settlements = places.settlementIndex?.neighbors(...projectToGrid(position), LOCALITY_CANDIDATE_COUNT) ?? [];
  const candidates = settlements.flatMap(settlement => {
    const entry = places.poiCount + settlement;
    const { kind, name } = places.getLabel(entry);
    const distanceM = getDistanceM(position, places.getPosition(entry));
    return distanceM > MAX_LOCALITY_DISTANCE_M ? [] : { name, distanceM: distanceM / (SETTLEMENT_WEIGHTS[kind] ?? 1) };
  });
  return candidates.sort((first, second) => first.distanceM - second.distanceM).at(0)?.name ?? null;
}

/** Returns the name of the nearest line, or null when that line has none: a neighbour's name would be wrong. */
export function findWaterwayName(places: Places, position: LatLng): string | null {
  const waterways = places.getWaterways();
  let nearest: Candidate = { name: null, distanceM: MAX_WATERWAY_DISTANCE_M };
  for (const chunk of waterways.findChunks(padBounds(getBounds([position]), MAX_WATERWAY_DISTANCE_M))) {
    for (let point = chunk.firstPoint; point < chunk.lastPoint; point += 1) {
      const { offsetM } = projectOntoSegment(position, waterways.getPoint(point), waterways.getPoint(point + 1));
      if (offsetM < nearest.distanceM) {
        nearest = { name: waterways.getEdgeName(chunk.edge), distanceM: offsetM };
      }
    }
  }
  return nearest.name;
}

export function describePosition(places: Places, position: LatLng): PositionDescription {
  const waterwayName = findWaterwayName(places, position);
  const locality = findLocality(places, position);
  const areaName = [...new Set([waterwayName, locality])].filter(name => name !== null).join(', ') || null;
  const namedPoi = places.findPoisNear(position, MAX_POI_DISTANCE_M).find(poi => poi.name !== null);
  return { name: namedPoi?.name ?? areaName, waterwayName, locality };
}
