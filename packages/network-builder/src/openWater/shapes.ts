import {
  getGridBox,
  getGridDistanceM,
  getUnitsPerMeter,
  type GridPoint,
  projectToGrid,
  type WaterMesh,
} from '@keelway/router/format';
import { EndType, inflatePaths, JoinType, pointInPolygon, PointInPolygonResult } from 'clipper2-ts';
import type { Position } from 'geojson';

/** OpenStreetMap's bound between an islet and an island. */
export const MAX_ISLET_AREA_M2 = 1e6;

/** A GeoJSON edge is straight in degrees; up to this length it is also straight on the grid, to within 0.2 m. */
const MAX_EDGE_DEGREES = 0.02;

/** Projects a GeoJSON line or ring, and subdivides its long edges. */
export function projectLine(positions: readonly Position[]): GridPoint[] {
  const points: GridPoint[] = [];
  positions.forEach((position, index) => {
    const next = positions[index + 1] ?? position;
    const lonDelta = next[0] - position[0];
    const latDelta = next[1] - position[1];
    const stepCount = Math.ceil(Math.max(Math.abs(lonDelta), Math.abs(latDelta)) / MAX_EDGE_DEGREES) || 1;
    for (let step = 0; step < stepCount; step += 1) {
      const fraction = step / stepCount;
      points.push(projectToGrid({ lat: position[1] + latDelta * fraction, lon: position[0] + lonDelta * fraction }));
    }
  });
  return points;
}

export function roundPoint({ x, y }: GridPoint): GridPoint {
  return { x: Math.round(x), y: Math.round(y) };
}

/** Positive for a counterclockwise ring. */
function getSignedArea(ring: readonly GridPoint[]): number {
  const [origin] = ring;
  return ring.reduce((sum, point, index) => {
    const next = ring[index + 1] ?? origin;
    return sum + ((point.x - origin.x) * (next.y - origin.y) - (point.y - origin.y) * (next.x - origin.x)) / 2;
  }, 0);
}

export function isCounterclockwise(ring: readonly GridPoint[]): boolean {
  return getSignedArea(ring) > 0;
}

/** Returns the outer ring counterclockwise and the holes clockwise, whatever their order in the source. */
export function projectPolygon(rings: readonly Position[][]): GridPoint[][] {
  return rings.map((positions, index) => {
    const ring = projectLine(positions).map(roundPoint);
    return isCounterclockwise(ring) === (index === 0) ? ring : ring.reverse();
  });
}

export function getRingAreaM2(ring: GridPoint[]): number {
  return Math.abs(getSignedArea(ring)) / getUnitsPerMeter(ring[0].y) ** 2;
}

export function getRingPerimeterM(ring: GridPoint[]): number {
  return ring.reduce((sum, point, index) => sum + getGridDistanceM(point, ring[index + 1] ?? ring[0]), 0);
}

/** Returns the rings of the area within `distanceM` of a line or of a single point. */
export function bufferLine(points: readonly GridPoint[], distanceM: number): GridPoint[][] {
  const distance = distanceM * getUnitsPerMeter(points[0].y);
  return inflatePaths([points.map(roundPoint)], distance, JoinType.Square, EndType.Square);
}

/** Returns the triangles whose centroid is inside `ring`. */
export function listTrianglesInside(mesh: WaterMesh, ring: GridPoint[]): number[] {
  return mesh
    .findTriangles(getGridBox(ring))
    .filter(triangle => pointInPolygon(roundPoint(mesh.getCentroid(triangle)), ring) === PointInPolygonResult.IsInside);
}
