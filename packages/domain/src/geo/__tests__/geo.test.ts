import { encode } from '@googlemaps/polyline-codec';

import {
  decodePolyline,
  encodePolyline,
  getBearingDeg,
  getCumulativeDistancesM,
  getDestinationPoint,
  getDistanceM,
  getPointAtDistance,
  getTurnAngleDeg,
  METERS_PER_DEGREE,
  slicePolyline,
} from '..';

const meridian = [0, 1, 2, 3].map(lat => ({ lat, lon: 0 }));
const meridianDistancesM = getCumulativeDistancesM(meridian);

test('one minute of latitude is about one nautical mile', () => {
  expect(getDistanceM({ lat: 54, lon: 10 }, { lat: 54 + 1 / 60, lon: 10 })).toBeCloseTo(1853.25, 1);
});

test('the bearing due west on the equator is 270 degrees', () => {
  expect(getBearingDeg({ lat: 0, lon: 1 }, { lat: 0, lon: 0 })).toBeCloseTo(270);
});

test('a turn across north takes the short way', () => {
  expect(getTurnAngleDeg(350, 20)).toBe(30);
});

test('a destination point lies at the given distance', () => {
  const origin = { lat: 54.3, lon: 10.1 };
  expect(getDistanceM(origin, getDestinationPoint(origin, 37, 12_000))).toBeCloseTo(12_000, 3);
});

test('a polyline keeps five decimals through encoding', () => {
  expect(decodePolyline(encodePolyline([{ lat: 38.500004, lon: -120.20001 }]))).toEqual([
    { lat: 38.5, lon: -120.20001 },
  ]);
});

test("a long polyline in all four hemispheres is encoded as the format's reference encoder does", () => {
  const pairs = Array.from({ length: 5000 }, (_, index) => [
    90 * Math.sin(index ** 2 / 1e6),
    180 * Math.cos(index / 7),
  ]);
  expect(encodePolyline(pairs.map(([lat, lon]) => ({ lat, lon })))).toBe(encode(pairs, 5));
});

test('a distance past the end of a polyline gives its last point', () => {
  expect(getPointAtDistance(meridian, meridianDistancesM, 9 * METERS_PER_DEGREE)).toEqual({ lat: 3, lon: 0 });
});

test('a slice has interpolated ends and the vertices between them', () => {
  const slice = slicePolyline(meridian, meridianDistancesM, 0.5 * METERS_PER_DEGREE, 2.5 * METERS_PER_DEGREE);
  expect(slice.map(point => Number(point.lat.toFixed(6)))).toEqual([0.5, 1, 2, 2.5]);
});
