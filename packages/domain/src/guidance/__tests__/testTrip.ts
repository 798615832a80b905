import { createSyntheticRoute, type SyntheticRouteOptions } from '../../../../../dev/simulation/syntheticRoute';
import { getBearingDeg, METERS_PER_DEGREE } from '../../geo';
import { advanceGuidance, createGuidanceRoute, createGuidanceState, type GuidanceEvent, type LocationFix } from '..';

/** Metres east and north of a point on the equator. */
export type Point = [number, number];

const STEP_M = 5;

export function toPosition([eastM, northM]: Point) {
  return { lat: northM / METERS_PER_DEGREE, lon: eastM / METERS_PER_DEGREE };
}

export function createRoute(points: Point[], options?: SyntheticRouteOptions) {
  return createGuidanceRoute(createSyntheticRoute(points.map(toPosition), options));
}

/** Feeds guidance one fix a second and records its events. */
export class TestTrip {
  route;
  state = createGuidanceState(0);
  events: GuidanceEvent[] = [];
  progressHistoryM: number[] = [];
  nowMs = 0;
  point: Point;

  constructor(points: Point[], options?: SyntheticRouteOptions) {
    this.route = createRoute(points, options);
    this.point = points[0];
  }

  advance(fix: LocationFix | null) {
    this.nowMs += 1000;
    const step = advanceGuidance(this.route, this.state, fix, this.nowMs);
    this.state = step.state;
    this.events.push(...step.events);
    this.progressHistoryM.push(step.state.progressM);
    return this;
  }

  sendFix(point: Point, overrides: Partial<LocationFix> = {}) {
    this.point = point;
    const position = toPosition(point);
    return this.advance({ position, accuracyM: 5, headingDeg: null, speedKmh: 10, timestampMs: 0, ...overrides });
  }

  stayAt(point: Point, durationSec: number) {
    for (let second = 0; second <= durationSec; second += 1) {
      this.sendFix(point);
    }
    return this;
  }

  waitWithoutFix(durationSec: number) {
    for (let second = 0; second < durationSec; second += 1) {
      this.advance(null);
    }
    return this;
  }

  moveThrough(...targets: Point[]) {
    for (const target of targets) {
      const [startX, startY] = this.point;
      const headingDeg = getBearingDeg(toPosition(this.point), toPosition(target));
      const stepCount = Math.ceil(Math.hypot(target[0] - startX, target[1] - startY) / STEP_M);
      for (let step = 1; step <= stepCount; step += 1) {
        const fraction = step / stepCount;
        this.sendFix([startX + (target[0] - startX) * fraction, startY + (target[1] - startY) * fraction], {
          headingDeg,
        });
      }
    }
    return this;
  }

  getEvents(type: GuidanceEvent['type']) {
    return this.events.filter(event => event.type === type);
  }

  getLargestProgressChangeM() {
    const history = this.progressHistoryM;
    return Math.max(...history.slice(1).map((progressM, index) => Math.abs(progressM - history[index])));
  }
}

export const STRAIGHT: Point[] = [
  [0, 0],
  [5000, 0],
];
/** Out to a via point at index 1 and back on the same water. */
export const OUT_AND_BACK: Point[] = [
  [0, 0],
  [3000, 0],
  [0, 0],
];
