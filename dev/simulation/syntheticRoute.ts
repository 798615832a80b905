import {
  encodePolyline,
  getBearingDeg,
  getCumulativeDistancesM,
  getDistanceM,
  getPointAtDistance,
  type LatLng,
} from '@keelway/domain/geo';
import type { Maneuver, RouteResponse, RouteSegment, RouteStop, RouteStructure } from '@keelway/domain/route';
import { formatInstant, MS_PER_DAY, MS_PER_MINUTE } from '@keelway/domain/time';

const SPEED_KMH = 10;

export interface SyntheticRouteOptions {
  /** Indexes into `points` of the via points. */
  viaIndexes?: number[];
  structures?: (Partial<RouteStructure> & { distanceKm: number })[];
  segment?: Partial<RouteSegment>;
  /** The requested start and destination, where they lie off the line. */
  requestedStart?: LatLng;
  requestedEnd?: LatLng;
  departureMs?: number;
}

/** Returns a passable route response along `points`, for tests and benchmarks that need no network. */
export function createSyntheticRoute(points: LatLng[], options: SyntheticRouteOptions = {}): RouteResponse {
  const { viaIndexes = [], structures = [], departureMs = 0 } = options;
  const distancesM = getCumulativeDistancesM(points);
  const lastIndex = points.length - 1;
  const distanceKm = distancesM[lastIndex] / 1000;
  const durationMin = (distanceKm / SPEED_KMH) * 60;

  const createStop = (index: number, requested = points[index]): RouteStop => ({
    requested,
    snapped: points[index],
    gapM: getDistanceM(requested, points[index]),
    distanceKm: distancesM[index] / 1000,
    waterwayName: null,
  });
  const createManeuver = (type: Maneuver['type'], index: number): Maneuver => ({
    type,
    position: points[index],
    distanceKm: distancesM[index] / 1000,
    lengthKm: 0,
    courseDeg: getBearingDeg(points[index], points[Math.min(index + 1, lastIndex)]),
    name: null,
  });

  return {
    encodedGeometry: encodePolyline(points),
    distanceKm,
    durationMin,
    lockCount: structures.filter(({ kind }) => kind === 'lock').length,
    openingCount: 0,
    waitMin: 0,
    departureAt: formatInstant(departureMs),
    departureUtcOffsetMin: 0,
    arrivalAt: formatInstant(departureMs + durationMin * MS_PER_MINUTE),
    arrivalUtcOffsetMin: 0,
    minClearanceM: null,
    navigability: 'passable',
    warnings: [],
    dataGaps: [],
    stops: [
      createStop(0, options.requestedStart),
      ...viaIndexes.map(index => createStop(index)),
      createStop(lastIndex, options.requestedEnd),
    ],
    segments: [
      {
        kind: 'waterway',
        name: null,
        startKm: 0,
        endKm: distanceKm,
        flowKmh: 0,
        flowSource: 'none',
        speedLimitKmh: null,
        effectiveSpeedKmh: SPEED_KMH,
        maxDraftM: null,
        isTidal: false,
        closures: [],
        restrictions: [],
        ...options.segment,
      },
    ],
    structures: structures.map((structure, index) => ({
      id: `structure-${index}`,
      kind: 'bridge',
      name: null,
      position: getPointAtDistance(points, distancesM, structure.distanceKm * 1000),
      segmentIndex: 0,
      passage: 'under',
      fit: 'passable',
      isMovable: false,
      clearanceM: 5,
      closedClearanceM: null,
      widthM: null,
      lengthM: null,
      vhf: null,
      serviceIntervals: null,
      serviceWindow: null,
      closures: [],
      restrictions: [],
      ...structure,
    })),
    maneuvers: [
      createManeuver('depart', 0),
      ...viaIndexes.map(index => createManeuver('reachVia', index)),
      createManeuver('arrive', lastIndex),
    ],
    scheduleWindow: { startMs: departureMs, endMs: departureMs + 7 * MS_PER_DAY },
    departureWindow: { startMs: departureMs, endMs: departureMs + 7 * MS_PER_DAY },
    timeZones: [{ startKm: 0, utcOffsets: [{ startMs: departureMs, offsetMin: 0 }] }],
    detour: null,
    passingDimensions: null,
    isSampleData: false,
  };
}
