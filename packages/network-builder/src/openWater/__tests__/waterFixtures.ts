// Points are [east, north] in metres from the origin of the builder's fixtures.
import { PRESET_BOATS } from '@keelway/domain/boat';
import { decodePolyline } from '@keelway/domain/geo';
import { routeRequestSchema } from '@keelway/domain/route';
import { loadNetwork, planRoute } from '@keelway/router';

import { buildFeatures, getPosition } from '../../__tests__/fixtures';

export const LAKE = { natural: 'water', water: 'lake' };
export const FAIRWAY = { waterway: 'fairway', depth: '5' };

export function listCorners(westM, southM, eastM, northM) {
  return [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
  ];
}

export function createPolygon(properties, ...rings) {
  const coordinates = rings.map(ring => [...ring, ring[0]].map(getPosition));
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

export function createRectangle(properties, westM, southM, eastM, northM) {
  return createPolygon(properties, listCorners(westM, southM, eastM, northM));
}

/** 10 km from west to east, and 3 km wide. */
export const STRAIT = createRectangle(LAKE, -5000, -1500, 5000, 1500);
export const THROUGH = [
  [-4000, -800],
  [4000, -800],
];

export function createBridgeTags(clearanceM, tags = {}) {
  return {
    'seamark:type': 'bridge',
    'seamark:bridge:category': 'fixed',
    'seamark:bridge:clearance_height': String(clearanceM),
    ...tags,
  };
}

export async function loadFeatures(features, options?) {
  return loadNetwork((await buildFeatures(features, options)).outputDirectory);
}

export function planWaterRoute(network, stops, boat = PRESET_BOATS.sail) {
  const points = stops.map(getPosition).map(([lon, lat]) => ({ lat, lon }));
  const request = routeRequestSchema.parse({ start: points[0], vias: points.slice(1, -1), end: points.at(-1), boat });
  return planRoute(network, request, { nowMs: Date.parse('2027-06-15T05:00:00Z') });
}

/** Builds `features` and plans a route, by default for a sailboat with an air draft of 15 m. */
export async function routeOverWater(features, stops, boat?) {
  return planWaterRoute(await loadFeatures(features), stops, boat);
}

export function listWarningCodes(route) {
  return route.warnings.map(warning => warning.code);
}

/** Returns the route's encoded geometry in metres. */
export function decodeTrack(route) {
  const [originLon, originLat] = getPosition([0, 0]);
  const [unitLon, unitLat] = getPosition([1, 1]);
  return decodePolyline(route.encodedGeometry).map(({ lat, lon }) => [
    (lon - originLon) / (unitLon - originLon),
    (lat - originLat) / (unitLat - originLat),
  ]);
}
