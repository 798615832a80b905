import { PRESET_BOATS } from '@keelway/domain/boat';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@keelway/domain/geo';
import { routeResponseSchema } from '@keelway/domain/route';

import { planRoute } from '..';
import { UNKNOWN_EDGE_FACTS } from '../format/model';
import { Waterways } from '../format/Waterways';
import { buildWaterwaySections } from '../format/writeWaterways';
import { Network } from '../network';

// Test networks are drawn as [east, north] kilometres from an origin, by default near Frankfurt.

export const DEFAULT_ORIGIN = { lat: 50, lon: 8.5 };
/** A Tuesday, 09:00 in Central Europe. */
export const DEPARTURE_AT = '2027-06-15T07:00:00Z';
/** 10 m by 3.4 m, draft 1 m, air draft 2.8 m, 10 km/h. */
export const MOTORBOAT = PRESET_BOATS.motor;

export const VERIFIED_FACTS = {
  ...UNKNOWN_EDGE_FACTS,
  motorboatAccess: 'allowed',
  canoeAccess: 'allowed',
  maxDraftM: 3,
};

export function toLatLng([eastKm, northKm], origin = DEFAULT_ORIGIN) {
  const degreesPerKm = 1000 / METERS_PER_DEGREE;
  return {
    lat: origin.lat + northKm * degreesPerKm,
    lon: origin.lon + (eastKm * degreesPerKm) / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

/** Lines join where their end points are equal. */
export function createLine(points, { name = null, structures = [], ...facts } = {}) {
  return { points, name, structures, facts: { ...VERIFIED_FACTS, ...facts } };
}

/** A line due east along the origin's latitude. */
export function createCanal(fromKm, toKm, options) {
  return createLine(
    [
      [fromKm, 0],
      [toKm, 0],
    ],
    options,
  );
}

/** A line that leaves and rejoins the origin's latitude, and is `2 * northKm` longer than the direct one. */
export function createBypass(fromKm, toKm, northKm, options) {
  return createLine(
    [
      [fromKm, 0],
      [fromKm, northKm],
      [toKm, northKm],
      [toKm, 0],
    ],
    options,
  );
}

/** `atKm` is the distance along the structure's line. */
export function createBridge(atKm, { name = null, hours = null, ...span } = {}) {
  const spans = [{ type: 'fixed', clearanceM: null, openClearanceM: null, widthM: null, ...span }];
  const limits = { kind: 'bridge', spans, chamberLengthM: null, chamberWidthM: null };
  return { startKm: atKm, endKm: atKm, name, hours, limits };
}

/** Locks with the same name are one structure. */
export function createLock(startKm, endKm, { name = null, hours = null, lengthM = 40, widthM = 6 } = {}) {
  const limits = { kind: 'lock', spans: [], chamberLengthM: lengthM, chamberWidthM: widthM };
  return { startKm, endKm, name, hours, limits };
}

export function createModel(lines, origin = DEFAULT_ORIGIN) {
  const nodesByKey = new Map();
  const getNode = point => {
    nodesByKey.set(String(point), nodesByKey.get(String(point)) ?? nodesByKey.size);
    return nodesByKey.get(String(point));
  };
  const edges = lines.map(({ points, name, facts }) => ({
    fromNode: getNode(points[0]),
    toNode: getNode(points.at(-1)),
    coordinates: points.map(point => toLatLng(point, origin)).flatMap(({ lat, lon }) => [lon, lat]),
    name,
    facts,
  }));
  const structuresByKey = new Map();
  lines.forEach((line, edgeIndex) => {
    for (const { startKm, endKm, name, hours, limits } of line.structures) {
      const key = name ?? structuresByKey.size;
      const position = toLatLng([line.points[0][0] + startKm, line.points[0][1]], origin);
      const structure = structuresByKey.get(key) ?? { limits, name, position, hours, vhf: null, extents: [] };
      structure.extents.push({ edgeIndex, startM: startKm * 1000, endM: endKm * 1000 });
      structuresByKey.set(key, structure);
    }
  });
  return { nodeCount: nodesByKey.size, edges, structures: [...structuresByKey.values()] };
}

export function createNetwork(lines, origin) {
  const waterways = new Waterways(buildWaterwaySections(createModel(lines, origin)));
  return new Network({ builtAt: DEPARTURE_AT, isSample: false }, waterways);
}

/** Plans through `stops`, each a point or a distance east of the origin, and checks the response against its schema. */
export function planTrip(lines, stops, { boat, departureAt = DEPARTURE_AT, notices, origin } = {}) {
  const points = stops.map(stop => toLatLng(Array.isArray(stop) ? stop : [stop, 0], origin));
  const request = {
    start: points[0],
    vias: points.slice(1, -1),
    end: points.at(-1),
    boat: { ...MOTORBOAT, ...boat },
    departureAt,
  };
  const response = planRoute(createNetwork(lines, origin), request, { nowMs: 0, notices });
  return routeResponseSchema.parse(JSON.parse(JSON.stringify(response)));
}

export function listReasons(route) {
  return route.warnings.map(warning => warning.reason);
}

/** Matches `expect.toThrow` against an `ApiError`. */
export function matchApiError(code, context = {}) {
  return expect.objectContaining({ code, context });
}
