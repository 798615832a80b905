import Flatbush from 'flatbush';

import {
  getBearingDeg,
  getBounds,
  getRouteLine,
  type LatLng,
  METERS_PER_DEGREE,
  METERS_PER_KM,
  projectOntoSegment,
  RADIANS_PER_DEGREE,
} from '../geo';
import type { RouteResponse } from '../route';
import { findFirstIndex } from '../sorted';

/** Indexing runs of edges, not single edges, keeps the start of a long trip quick. */
const EDGES_PER_INDEX_ITEM = 16;

/** A route prepared for guidance, once for each route response. */
export interface GuidanceRoute {
  response: RouteResponse;
  points: LatLng[];
  /** The distance along the route of each point, on the scale of the response's `...Km` values. */
  distancesM: Float64Array;
  lengthM: number;
  edgeIndex: Flatbush;
}

/** The point of one route edge that is nearest to a position. */
export interface EdgeProjection {
  progressM: number;
  offsetM: number;
  courseDeg: number;
}

/** A point of the route, such as a structure, or a stretch, which lies ahead until its end. */
type RouteItem = { distanceKm: number } | { endKm: number };

export function createGuidanceRoute(response: RouteResponse): GuidanceRoute {
  const { points, distancesM: decodedDistancesM } = getRouteLine(response.encodedGeometry);
  const lengthM = response.distanceKm * METERS_PER_KM;
  // Rounding in the encoded polyline changes its length slightly.
  const scale = lengthM / (decodedDistancesM[points.length - 1] || 1);
  const distancesM = decodedDistancesM.map(distanceM => distanceM * scale);

  const itemCount = Math.max(1, Math.ceil((points.length - 1) / EDGES_PER_INDEX_ITEM));
  const edgeIndex = new Flatbush(itemCount);
  for (let item = 0; item < itemCount; item += 1) {
    const firstPoint = item * EDGES_PER_INDEX_ITEM;
    const { west, south, east, north } = getBounds(points.slice(firstPoint, firstPoint + EDGES_PER_INDEX_ITEM + 1));
    edgeIndex.add(west, south, east, north);
  }
  edgeIndex.finish();
  return { response, points, distancesM, lengthM, edgeIndex };
}

/** Projects `position` onto every edge within `radiusM`. */
export function projectOntoEdges(route: GuidanceRoute, position: LatLng, radiusM: number): EdgeProjection[] {
  const { points, distancesM, edgeIndex } = route;
  const { lat, lon } = position;
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  const projections: EdgeProjection[] = [];

  for (const item of edgeIndex.search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius)) {
    const endEdge = Math.min((item + 1) * EDGES_PER_INDEX_ITEM, points.length - 1);
    for (let edge = item * EDGES_PER_INDEX_ITEM; edge < endEdge; edge += 1) {
      const start = points[edge];
      const end = points[edge + 1];
      const { fraction, offsetM } = projectOntoSegment(position, start, end);
      if (offsetM <= radiusM) {
        projections.push({
          progressM: distancesM[edge] + fraction * (distancesM[edge + 1] - distancesM[edge]),
          offsetM,
          courseDeg: getBearingDeg(start, end),
        });
      }
    }
  }
  return projections;
}

/** Returns the index of the first of the ascending `items` that lies at or beyond `distanceM`, or `items.length`. */
export function findIndexAhead(items: readonly RouteItem[], distanceM: number): number {
  return findFirstIndex(items, item => ('endKm' in item ? item.endKm : item.distanceKm) * METERS_PER_KM >= distanceM);
}
