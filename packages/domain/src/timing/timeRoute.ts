import type { RouteResponse, RouteStructure } from '../route';
import { findFirstIndex, sliceByDistance } from '../sorted';
import { type Interval, MS_PER_HOUR, MS_PER_MINUTE } from '../time';
import { getTravelMin, LOCK_DURATION_MIN, OPENING_WAIT_MIN } from './duration';

/** A structure that does not operate within this time of the boat's arrival is closed. */
export const MAX_SERVICE_WAIT_MS = 72 * MS_PER_HOUR;

export type TimeableRoute = Pick<RouteResponse, 'distanceKm' | 'segments' | 'structures'>;

/** A planned stop, such as a night at a marina. A boat that arrives after `resumeMs` does not stop. */
export interface Pause {
  distanceKm: number;
  resumeMs: number;
}

export interface TimingOptions {
  /** When the boat leaves `startKm`. */
  departureMs: number;
  /** Defaults to the start. A structure exactly here is passed. */
  startKm?: number;
  /** Defaults to the destination. A structure exactly here is not passed. */
  endKm?: number;
  /** In ascending order of `distanceKm`. A pause at a structure comes before it. */
  pauses?: readonly Pause[];
}

/** Travel at a constant speed within one segment, without a stop. */
export interface Move extends Interval {
  segmentIndex: number;
  startKm: number;
  endKm: number;
}

export interface StructureTiming {
  structureIndex: number;
  arrivalMs: number;
  /** When the structure starts to operate for the boat; `arrivalMs` if it need not wait for service hours. */
  passageMs: number;
  /** The wait for service hours, plus 5 minutes for an opening. Locking is part of the duration instead. */
  waitMin: number;
  /** The structure must operate, and does not within 72 hours. */
  isOutOfService: boolean;
}

/** A segment without headway takes no time here, so the times after it are lower bounds. */
export interface RouteTiming {
  departureMs: number;
  /** Null when a segment has no headway. */
  arrivalMs: number | null;
  /** Excludes pauses. */
  waitMin: number;
  moves: Move[];
  structures: StructureTiming[];
  /** The pauses in route order, with the times at which the boat stops and leaves. */
  pauses: (Pause & { arrivalMs: number })[];
}

/** Returns a structure's operating periods in order, covering at least 72 hours from `arrivalMs`; null if unknown. */
type ServiceLookup = (structureIndex: number, arrivalMs: number) => readonly Interval[] | null;

function timeStructure(
  { passage }: RouteStructure,
  structureIndex: number,
  arrivalMs: number,
  getServiceIntervals: ServiceLookup,
): StructureTiming {
  const intervals = passage === 'under' ? null : getServiceIntervals(structureIndex, arrivalMs);
  const serviceStartMs =
    intervals === null ? arrivalMs : (intervals.find(({ endMs }) => endMs > arrivalMs)?.startMs ?? Infinity);
  const isOutOfService = serviceStartMs - arrivalMs > MAX_SERVICE_WAIT_MS;
  const passageMs = isOutOfService ? arrivalMs : Math.max(arrivalMs, serviceStartMs);
  const waitMin = (passageMs - arrivalMs) / MS_PER_MINUTE + (passage === 'open' ? OPENING_WAIT_MIN : 0);
  return { structureIndex, arrivalMs, passageMs, waitMin, isOutOfService };
}

/** Follows the route from one departure time, through locks, openings, service hours and pauses. */
export function timeRoute(
  route: TimeableRoute,
  { departureMs, startKm = 0, endKm = route.distanceKm, pauses = [] }: TimingOptions,
  getServiceIntervals: ServiceLookup = structureIndex => route.structures[structureIndex].serviceIntervals,
): RouteTiming {
  const timing: RouteTiming = { departureMs, arrivalMs: null, waitMin: 0, moves: [], structures: [], pauses: [] };
  let clockMs = departureMs;
  let positionKm = startKm;
  let segmentIndex = findFirstIndex(route.segments, segment => segment.endKm > startKm);
  let structureIndex = findFirstIndex(route.structures, structure => structure.distanceKm >= startKm);
  let hasHeadway = true;

  function travelTo(targetKm: number): void {
    while (positionKm < targetKm && segmentIndex < route.segments.length) {
      const segment = route.segments[segmentIndex];
      if (segment.endKm <= positionKm) {
        segmentIndex += 1;
        continue;
      }
      const moveEndKm = Math.min(segment.endKm, targetKm);
      hasHeadway &&= segment.effectiveSpeedKmh > 0;
      const travelMin =
        segment.effectiveSpeedKmh > 0 ? getTravelMin(moveEndKm - positionKm, segment.effectiveSpeedKmh) : 0;
      const endMs = clockMs + Math.round(travelMin * MS_PER_MINUTE);
      timing.moves.push({ segmentIndex, startKm: positionKm, endKm: moveEndKm, startMs: clockMs, endMs });
      positionKm = moveEndKm;
      clockMs = endMs;
    }
  }

  function passStructuresBefore(targetKm: number): void {
    while (structureIndex < route.structures.length && route.structures[structureIndex].distanceKm < targetKm) {
      const structure = route.structures[structureIndex];
      travelTo(structure.distanceKm);
      const structureTiming = timeStructure(structure, structureIndex, clockMs, getServiceIntervals);
      const lockMin = structure.passage === 'lock' ? LOCK_DURATION_MIN : 0;
      timing.structures.push(structureTiming);
      timing.waitMin += structureTiming.waitMin;
      clockMs += Math.round((structureTiming.waitMin + lockMin) * MS_PER_MINUTE);
      structureIndex += 1;
    }
  }

  for (const pause of sliceByDistance(pauses, startKm, endKm)) {
    passStructuresBefore(pause.distanceKm);
    travelTo(pause.distanceKm);
    const resumeMs = Math.max(clockMs, pause.resumeMs);
    timing.pauses.push({ distanceKm: pause.distanceKm, arrivalMs: clockMs, resumeMs });
    clockMs = resumeMs;
  }
  passStructuresBefore(endKm);
  travelTo(endKm);
  timing.arrivalMs = hasHeadway ? clockMs : null;
  return timing;
}

/** Returns when the boat first reaches `distanceKm`, clamped to the timed part of the route. */
export function getTimeAtDistance({ moves, departureMs }: RouteTiming, distanceKm: number): number {
  const move = moves.at(findFirstIndex(moves, ({ endKm }) => endKm >= distanceKm));
  if (move === undefined) {
    return moves[moves.length - 1]?.endMs ?? departureMs;
  }
  const fraction = Math.max(0, (distanceKm - move.startKm) / (move.endKm - move.startKm));
  return move.startMs + fraction * (move.endMs - move.startMs);
}
