import {
  getGridDistance,
  getGridDistanceM,
  getProjectionFraction,
  getUnitsPerMeter,
  type GridPoint,
  interpolatePoint,
} from '../../format/mesh/grid';
import { MIN_SHORE_DISTANCE_M } from '../../format/mesh/locate';
import { findNearestShore, listShoreEdges, type ShoreEdge } from '../../format/mesh/shore';
import { reachPoint } from '../../format/mesh/trace';
import type { MeshPoint, WaterMesh } from '../../format/mesh/WaterMesh';
import {
  getDepartureDistanceM,
  getWaypointStandOffM,
  SHELTER_DISTANCE_M,
  STAND_OFF_M,
  WAYPOINT_STAND_OFF_M,
} from '../portal';

/** In a narrow passage, a route is in the middle while it keeps this fraction of the half width. */
const MIDDLE_FRACTION = 0.8;
/** The required stand-off for each metre from the start or the end; a little less than a waypoint gets. */
const DEPARTURE_SLOPE = 0.4;
const DEPARTURE_LENGTH_M = STAND_OFF_M / DEPARTURE_SLOPE;
const SEARCH_RADIUS_M = 2 * WAYPOINT_STAND_OFF_M;
const MAX_SHRINK_COUNT = 8;
const EXPOSURE_STEP_M = 200;

/** How well a point or the worst point of a leg keeps off the shore. */
interface Verdict {
  /** The distance from the shore divided by the required one, at most 1. */
  ratio: number;
  /** The worst point and the place to move it to; null if `ratio` is 1. */
  correction: { point: GridPoint; target: GridPoint } | null;
}

const CLEAR: Verdict = { ratio: 1, correction: null };

/** Returns the radius, up to `maxRadius`, of the largest circle without shore that touches `shore` towards `point`. */
function measureRoom(edges: readonly ShoreEdge[], shore: GridPoint, point: GridPoint, maxRadius: number): number {
  const distance = getGridDistance(shore, point);
  let radius = maxRadius;
  for (let count = 0; count < MAX_SHRINK_COUNT && radius > distance; count += 1) {
    const center = interpolatePoint(shore, point, radius / distance);
    const other = findNearestShore(edges, center) ?? shore;
    if (getGridDistance(other, center) > 0.99 * radius) {
      break;
    }
    radius = getGridDistance(shore, other) ** 2 / (2 * distance * getProjectionFraction(shore, point, other));
  }
  return Math.max(radius, distance);
}

/** Judges the points and legs of one way over open water by their distance from the shore. */
export class StandOff {
  private readonly verdictsByLeg = new Map<MeshPoint, Map<MeshPoint, Verdict | null>>();

  constructor(
    readonly mesh: WaterMesh,
    private readonly start: MeshPoint,
    private readonly end: MeshPoint,
    private readonly needsShelter: boolean,
  ) {}

  assessWaypoint(point: MeshPoint): Verdict {
    return this.assessPoint(listShoreEdges(this.mesh, point, point, SEARCH_RADIUS_M), point);
  }

  /** Judges the inside of the leg; returns null if it crosses land. */
  assessLeg(from: MeshPoint, to: MeshPoint): Verdict | null {
    const verdicts = this.verdictsByLeg.get(from) ?? new Map<MeshPoint, Verdict | null>();
    if (!verdicts.has(to)) {
      verdicts.set(to, reachPoint(this.mesh, from, to) && this.findWorstPoint(from, to));
      this.verdictsByLeg.set(from, verdicts);
    }
    return verdicts.get(to) ?? null;
  }

  /** Returns the least ratio of the legs of `path`; -1 if one crosses land. */
  getLeastRatio(path: readonly MeshPoint[]): number {
    return Math.min(...path.slice(1).map((point, index) => this.assessLeg(path[index], point)?.ratio ?? -1));
  }

  /** Returns the length of `path` that is out of shelter; 0 for a boat that needs none. */
  getExposedM(path: readonly MeshPoint[]): number {
    const legStarts = this.needsShelter ? path.slice(0, -1) : [];
    return legStarts.reduce((sumM, from, index) => sumM + this.measureExposureM(from, path[index + 1]), 0);
  }

  private measureExposureM(from: MeshPoint, to: MeshPoint): number {
    const edges = listShoreEdges(this.mesh, from, to, SHELTER_DISTANCE_M);
    const lengthM = getGridDistanceM(from, to);
    const stepCount = Math.ceil(lengthM / EXPOSURE_STEP_M);
    let exposedM = 0;
    for (let step = 0; step < stepCount; step += 1) {
      const point = interpolatePoint(from, to, (step + 0.5) / stepCount);
      const shore = findNearestShore(edges, point);
      exposedM += shore === null || getGridDistanceM(shore, point) > SHELTER_DISTANCE_M ? lengthM / stepCount : 0;
    }
    return exposedM;
  }

  /** A straight leg is nearest to the shore abeam of one of its corners, or else at an end of the leg. */
  private findWorstPoint(from: MeshPoint, to: MeshPoint): Verdict {
    const edges = listShoreEdges(this.mesh, from, to, SEARCH_RADIUS_M);
    const standOff = STAND_OFF_M * Math.max(getUnitsPerMeter(from.y), getUnitsPerMeter(to.y));
    const departureFraction = Math.min(0.5, DEPARTURE_LENGTH_M / getGridDistanceM(from, to));
    const fractions = [
      ...(from === this.start ? [departureFraction] : []),
      ...(to === this.end ? [1 - departureFraction] : []),
    ];
    for (const { start } of edges) {
      const fraction = getProjectionFraction(from, to, start);
      if (fraction > 0 && fraction < 1 && getGridDistance(start, interpolatePoint(from, to, fraction)) < standOff) {
        fractions.push(fraction);
      }
    }
    return fractions
      .map(fraction => this.assessPoint(edges, interpolatePoint(from, to, fraction)))
      .reduce((worst, verdict) => (verdict.ratio < worst.ratio ? verdict : worst), CLEAR);
  }

  private assessPoint(edges: readonly ShoreEdge[], point: GridPoint): Verdict {
    const shore = findNearestShore(edges, point);
    if (shore === null) {
      return CLEAR;
    }
    const unitsPerMeter = getUnitsPerMeter(point.y);
    const distanceM = getGridDistance(shore, point) / unitsPerMeter;
    const departureM = getDepartureDistanceM(point, [this.start, this.end]);
    const maxRequiredM = Math.max(MIN_SHORE_DISTANCE_M, Math.min(STAND_OFF_M, DEPARTURE_SLOPE * departureM));
    if (distanceM >= maxRequiredM || distanceM === 0) {
      return distanceM === 0 ? { ratio: 0, correction: null } : CLEAR;
    }
    const roomM = measureRoom(edges, shore, point, (STAND_OFF_M / MIDDLE_FRACTION) * unitsPerMeter) / unitsPerMeter;
    const ratio = distanceM / Math.min(maxRequiredM, MIDDLE_FRACTION * roomM);
    const target = interpolatePoint(shore, point, Math.min(getWaypointStandOffM(departureM), roomM) / distanceM);
    return ratio >= 1 ? CLEAR : { ratio, correction: { point, target } };
  }
}
