import {
  getBearingDeg,
  getCumulativeDistancesM,
  getDestinationPoint,
  getDistanceM,
  getPointAtDistance,
  type LatLng,
} from '@keelway/domain/geo';
import type { Feature, Geometry, Position } from 'geojson';

export type Tags = Record<string, string>;

/** Control points as `lat lon, lat lon`, or one control point with the tags of what stands there. */
type CoursePart = string | [string, Tags];

const CURVE_STEP_M = 150;
const MAX_CURVE_STEP_COUNT = 8;

function parsePoints(text: string): LatLng[] {
  return text.split(',').map(pair => {
    const [lat, lon] = pair.trim().split(' ').map(Number);
    return { lat, lon };
  });
}

function getPosition({ lat, lon }: LatLng): Position {
  return [Number(lon.toFixed(6)), Number(lat.toFixed(6))];
}

function createFeature(properties: Tags, geometry: Geometry): Feature {
  return { type: 'Feature', properties, geometry };
}

/** Returns a cubic Bézier curve from `start` up to `end` that continues the courses from `previous` and to `next`. */
function interpolateCurve(previous: LatLng, start: LatLng, end: LatLng, next: LatLng): LatLng[] {
  const lengthM = getDistanceM(start, end);
  const controls = [
    start,
    getDestinationPoint(start, getBearingDeg(previous, end), lengthM / 3),
    getDestinationPoint(end, getBearingDeg(next, start), lengthM / 3),
    end,
  ];
  const stepCount = Math.min(MAX_CURVE_STEP_COUNT, Math.ceil(lengthM / CURVE_STEP_M));
  return Array.from({ length: stepCount }, (_, step) => {
    const [done, left] = [step / stepCount, 1 - step / stepCount];
    const weights = [left ** 3, 3 * left ** 2 * done, 3 * left * done ** 2, done ** 3];
    const blend = (axis: keyof LatLng): number =>
      controls.reduce((sum, control, index) => sum + control[axis] * weights[index], 0);
    return { lat: blend('lat'), lon: blend('lon') };
  });
}

/** Returns a smooth line through every one of `points`. */
function smoothLine(points: LatLng[]): LatLng[] {
  const curves = points
    .slice(1)
    .flatMap((end, index) =>
      interpolateCurve(points[index - 1] ?? points[index], points[index], end, points[index + 2] ?? end),
    );
  return [...curves, points[points.length - 1]];
}

export function drawPoint(point: string, tags: Tags): Feature {
  return createFeature(tags, { type: 'Point', coordinates: getPosition(parsePoints(point)[0]) });
}

export function drawLine(points: string, tags: Tags): Feature {
  return createFeature(tags, { type: 'LineString', coordinates: parsePoints(points).map(getPosition) });
}

export function drawArea(points: string, tags: Tags): Feature {
  const ring = parsePoints(points);
  return createFeature(tags, { type: 'Polygon', coordinates: [[...ring, ring[0]].map(getPosition)] });
}

/** Returns a smooth line through the control points, and a point feature on its vertex for each tagged one. */
export function drawWaterway(tags: Tags, ...course: CoursePart[]): Feature[] {
  const points = course.flatMap(part => parsePoints(typeof part === 'string' ? part : part[0]));
  return [
    createFeature(tags, { type: 'LineString', coordinates: smoothLine(points).map(getPosition) }),
    ...course.flatMap(part => (typeof part === 'string' ? [] : drawPoint(...part))),
  ];
}

/** Returns pairs of lit buoys along a course that is given from seaward: green and odd to starboard (IALA region A). */
export function drawLateralBuoys(course: string, spacingM: number, offsetM: number, firstNumber: number): Feature[] {
  const points = smoothLine(parsePoints(course));
  const distancesM = getCumulativeDistancesM(points);
  const sides = [
    { category: 'starboard', colour: 'green', shape: 'conical', turnDeg: 90 },
    { category: 'port', colour: 'red', shape: 'can', turnDeg: -90 },
  ];
  return Array.from({ length: Math.ceil(distancesM[points.length - 1] / spacingM) }).flatMap((_, pairIndex) => {
    const [center, ahead] = [0, 1].map(stepM => getPointAtDistance(points, distancesM, pairIndex * spacingM + stepM));
    return sides.map(({ category, colour, shape, turnDeg }, sideIndex) =>
      createFeature(
        {
          'seamark:type': 'buoy_lateral',
          'seamark:name': String(firstNumber + 2 * pairIndex + sideIndex),
          'seamark:buoy_lateral:category': category,
          'seamark:buoy_lateral:colour': colour,
          'seamark:buoy_lateral:shape': shape,
          'seamark:light:colour': colour,
        },
        {
          type: 'Point',
          coordinates: getPosition(getDestinationPoint(center, getBearingDeg(center, ahead) + turnDeg, offsetM)),
        },
      ),
    );
  });
}
