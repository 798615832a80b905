import { getCumulativeDistancesM, getPointAtDistance, type LatLng } from '@keelway/domain/geo';

import { COORDINATE_SCALE } from '../format/waterwayLayout';
import type { Waterways } from '../format/Waterways';
import type { LineStep, Step } from '../search/steps';
import { getSegmentLengthM, interpolateSegment } from '../snap/projectPoint';

/** A position on the line segment from `point` to the next point. */
interface SegmentPosition {
  point: number;
  position: LatLng;
}

/** Walks to an offset from the nearer end of the edge. */
function findSegmentPosition(waterways: Waterways, edge: number, offsetM: number): SegmentPosition {
  const { edgePointStarts, edgeLengthsM } = waterways.sections;
  const firstSegment = edgePointStarts[edge];
  const lastSegment = edgePointStarts[edge + 1] - 2;
  const isFromEnd = offsetM > edgeLengthsM[edge] / 2;
  let remainingM = isFromEnd ? edgeLengthsM[edge] - offsetM : offsetM;
  let point = isFromEnd ? lastSegment : firstSegment;
  if (remainingM === 0) {
    return { point, position: waterways.getPoint(point + Number(isFromEnd)) };
  }
  let lengthM = getSegmentLengthM(waterways, point);
  while (remainingM > lengthM && point !== (isFromEnd ? firstSegment : lastSegment)) {
    remainingM -= lengthM;
    point += isFromEnd ? -1 : 1;
    lengthM = getSegmentLengthM(waterways, point);
  }
  const fraction = Math.min(1, remainingM / lengthM);
  return { point, position: interpolateSegment(waterways, point, isFromEnd ? 1 - fraction : fraction) };
}

/** Returns the position `distanceM` after the start of the step, clamped to the step. */
export function getStepPosition(waterways: Waterways, step: Step, distanceM: number): LatLng {
  if (step.kind === 'openWater') {
    return getPointAtDistance(step.points, getCumulativeDistancesM(step.points), distanceM);
  }
  const { edge, fromM, toM } = step;
  const clampedM = Math.max(0, distanceM);
  const offsetM = toM > fromM ? Math.min(toM, fromM + clampedM) : Math.max(toM, fromM - clampedM);
  return findSegmentPosition(waterways, edge, offsetM).position;
}

/** Writes lat, lon pairs into an array that is allocated once; a long route has tens of thousands of points. */
class GeometryWriter {
  private readonly coordinates: Int32Array;
  private length = 0;

  constructor(
    private readonly waterways: Waterways,
    maxPointCount: number,
  ) {
    this.coordinates = new Int32Array(2 * maxPointCount);
  }

  addPosition({ lat, lon }: LatLng): void {
    this.coordinates[this.length] = Math.round(lat * COORDINATE_SCALE);
    this.coordinates[this.length + 1] = Math.round(lon * COORDINATE_SCALE);
    this.length += 2;
  }

  /** Adds the stored points from `startPoint` to `endPoint`, inclusive; they descend if `endPoint` is the lower. */
  addStoredPoints(startPoint: number, endPoint: number): void {
    const stored = this.waterways.loadCoordinates(Math.min(startPoint, endPoint), Math.max(startPoint, endPoint));
    const direction = endPoint < startPoint ? -1 : 1;
    const { coordinates } = this;
    let { length } = this;
    for (let point = startPoint; point !== endPoint + direction; point += direction) {
      coordinates[length] = stored[2 * point + 1];
      coordinates[length + 1] = stored[2 * point];
      length += 2;
    }
    this.length = length;
  }

  getCoordinates(): Int32Array {
    return this.coordinates.subarray(0, this.length);
  }
}

function getMaxPointCount({ sections: { edgePointStarts } }: Waterways, step: Step): number {
  return step.kind === 'line' ? edgePointStarts[step.edge + 1] - edgePointStarts[step.edge] : step.points.length;
}

function writeLineStep(waterways: Waterways, { edge, fromM, toM }: LineStep, writer: GeometryWriter): void {
  const from = findSegmentPosition(waterways, edge, fromM);
  const to = findSegmentPosition(waterways, edge, toM);
  if (from.point < to.point) {
    writer.addStoredPoints(from.point + 1, to.point);
  } else if (from.point > to.point) {
    writer.addStoredPoints(from.point, to.point + 1);
  }
  writer.addPosition(to.position);
}

/** Returns at least two points, from `start` along `steps`, as lat, lon pairs multiplied by `COORDINATE_SCALE`. */
export function buildGeometry(waterways: Waterways, start: LatLng, steps: readonly Step[]): Int32Array {
  const maxPointCount = steps.reduce((count, step) => count + getMaxPointCount(waterways, step), 2);
  const writer = new GeometryWriter(waterways, maxPointCount);
  writer.addPosition(start);
  for (const step of steps) {
    if (step.kind === 'line') {
      writeLineStep(waterways, step, writer);
    } else {
      step.points.slice(1).forEach(point => writer.addPosition(point));
    }
  }
  if (steps.length === 0) {
    writer.addPosition(start);
  }
  return writer.getCoordinates();
}
