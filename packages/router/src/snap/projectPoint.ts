import { getHaversineM, type LatLng, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@keelway/domain/geo';

import { COORDINATE_SCALE, OFFSET_TOLERANCE_M } from '../format/waterwayLayout';
import type { Chunk, Waterways } from '../format/Waterways';
import type { EdgePosition } from '../search/links';

/** The point of one edge that is nearest to a given point. */
export interface Projection {
  edge: number;
  /** The line segment from this point to the next holds the projection, at `fraction` of its length. */
  point: number;
  fraction: number;
  gapM: number;
}

export interface LinePosition extends EdgePosition {
  position: LatLng;
}

/** Projects in a plane that touches the earth at `origin`, which is accurate within a few kilometres. */
function projectOntoChunk(waterways: Waterways, origin: LatLng, { edge, firstPoint, lastPoint }: Chunk): Projection {
  const coordinates = waterways.loadCoordinates(firstPoint, lastPoint);
  const northScale = METERS_PER_DEGREE / COORDINATE_SCALE;
  const eastScale = northScale * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const nearest = { edge, point: firstPoint, fraction: 0, gapM: Infinity };
  for (let point = firstPoint; point < lastPoint; point += 1) {
    const startX = (coordinates[2 * point] - origin.lon * COORDINATE_SCALE) * eastScale;
    const startY = (coordinates[2 * point + 1] - origin.lat * COORDINATE_SCALE) * northScale;
    const deltaX = (coordinates[2 * point + 2] - coordinates[2 * point]) * eastScale;
    const deltaY = (coordinates[2 * point + 3] - coordinates[2 * point + 1]) * northScale;
    const squaredLength = deltaX ** 2 + deltaY ** 2;
    const fraction =
      squaredLength === 0 ? 0 : Math.min(1, Math.max(0, -(startX * deltaX + startY * deltaY) / squaredLength));
    const gapM = Math.sqrt((startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2);
    if (gapM < nearest.gapM) {
      nearest.point = point;
      nearest.fraction = fraction;
      nearest.gapM = gapM;
    }
  }
  return nearest;
}

/** Projects `origin` onto each edge within `maxGapM`, nearest first. */
export function projectPoint(waterways: Waterways, origin: LatLng, maxGapM: number): Projection[] {
  const latRadius = maxGapM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const chunks = waterways.findChunks({
    west: origin.lon - lonRadius,
    south: origin.lat - latRadius,
    east: origin.lon + lonRadius,
    north: origin.lat + latRadius,
  });
  const projectionsByEdge = new Map<number, Projection>();
  for (const chunk of chunks) {
    const projection = projectOntoChunk(waterways, origin, chunk);
    if (projection.gapM <= (projectionsByEdge.get(chunk.edge)?.gapM ?? maxGapM)) {
      projectionsByEdge.set(chunk.edge, projection);
    }
  }
  return [...projectionsByEdge.values()].sort((first, second) => first.gapM - second.gapM || first.edge - second.edge);
}

/** Returns the length of the line segment from `point` to the next point. */
export function getSegmentLengthM(waterways: Waterways, point: number): number {
  const coordinates = waterways.loadCoordinates(point, point + 1);
  return getHaversineM(
    coordinates[2 * point + 1] / COORDINATE_SCALE,
    coordinates[2 * point] / COORDINATE_SCALE,
    coordinates[2 * point + 3] / COORDINATE_SCALE,
    coordinates[2 * point + 2] / COORDINATE_SCALE,
  );
}

/** Returns the position at `fraction` of the line segment from `point` to the next point. */
export function interpolateSegment(waterways: Waterways, point: number, fraction: number): LatLng {
  const start = waterways.getPoint(point);
  const end = waterways.getPoint(point + 1);
  return { lat: start.lat + (end.lat - start.lat) * fraction, lon: start.lon + (end.lon - start.lon) * fraction };
}

/** Measures a projection's offset along its edge; one within the tolerance of a node is moved onto it. */
export function locateProjection(waterways: Waterways, { edge, point, fraction }: Projection): LinePosition {
  const { edgePointStarts, edgeLengthsM } = waterways.sections;
  let offsetM = fraction * getSegmentLengthM(waterways, point);
  for (let earlierPoint = edgePointStarts[edge]; earlierPoint < point; earlierPoint += 1) {
    offsetM += getSegmentLengthM(waterways, earlierPoint);
  }
  if (offsetM <= OFFSET_TOLERANCE_M) {
    return { edge, offsetM: 0, position: waterways.getPoint(edgePointStarts[edge]) };
  }
  if (offsetM >= edgeLengthsM[edge] - OFFSET_TOLERANCE_M) {
    return { edge, offsetM: edgeLengthsM[edge], position: waterways.getPoint(edgePointStarts[edge + 1] - 1) };
  }
  return { edge, offsetM, position: interpolateSegment(waterways, point, fraction) };
}
