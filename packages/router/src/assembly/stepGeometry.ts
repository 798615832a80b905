import { getCumulativeDistancesM, getPointAtDistance, type LatLng } from '@keelway/domain/geo';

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

function appendLinePoints(waterways: Waterways, { edge, fromM, toM }: LineStep, points: LatLng[]): void {
  const from = findSegmentPosition(waterways, edge, fromM);
  const to = findSegmentPosition(waterways, edge, toM);
  if (from.point < to.point) {
    waterways.appendPoints(from.point + 1, to.point, points);
  } else if (from.point > to.point) {
    waterways.appendPoints(from.point, to.point + 1, points);
  }
  points.push(to.position);
}

/** Returns the polyline from `start` along `steps`; it has at least two points. */
export function buildGeometry(waterways: Waterways, start: LatLng, steps: readonly Step[]): LatLng[] {
  const points = [start];
  for (const step of steps) {
    if (step.kind === 'line') {
      appendLinePoints(waterways, step, points);
    } else {
      points.push(...step.points.slice(1));
    }
  }
  return points.length > 1 ? points : [start, start];
}
