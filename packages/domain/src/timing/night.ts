import type { LatLng } from '../geo';
import type { Warning } from '../route';
import { getSunElevationDeg, isSunDown } from '../sun';
import { MS_PER_MINUTE } from '../time';
import type { Move, RouteTiming, TimeableRoute } from './timeRoute';

/** The earth turns 0.25° a minute; the rest allows for the boat's own speed. */
const MAX_SUN_RATE_DEG_PER_MIN = 0.3;

/** Returns the position at a distance along the route. */
export type PositionLookup = (distanceKm: number) => LatLng;

/** A part of the route that the boat travels between sunset and sunrise. */
export interface DarkStretch {
  segmentIndex: number;
  startKm: number;
  endKm: number;
  /** Excludes waits and pauses. */
  durationMin: number;
}

function getDistanceAtTime({ startKm, endKm, startMs, endMs }: Move, epochMs: number): number {
  return startKm + ((endKm - startKm) * (epochMs - startMs)) / (endMs - startMs);
}

/** Finds the dark stretches to within a minute. */
export function findDarkStretches({ moves }: RouteTiming, getPosition: PositionLookup): DarkStretch[] {
  const stretches: DarkStretch[] = [];
  let openStretch: DarkStretch | null = null;
  let isDark = false;
  let nextSampleMs = -Infinity;
  for (const move of moves) {
    let clockMs = move.startMs;
    while (clockMs < move.endMs) {
      const startKm = getDistanceAtTime(move, clockMs);
      if (clockMs >= nextSampleMs) {
        // The sun cannot reach the horizon before the next sample.
        const elevationDeg = getSunElevationDeg(getPosition(startKm), clockMs);
        isDark = elevationDeg < 0;
        nextSampleMs = clockMs + Math.max(1, Math.abs(elevationDeg) / MAX_SUN_RATE_DEG_PER_MIN) * MS_PER_MINUTE;
      }
      const endMs = Math.min(move.endMs, nextSampleMs);
      if (!isDark) {
        openStretch = null;
      } else {
        if (openStretch === null) {
          openStretch = { segmentIndex: move.segmentIndex, startKm, endKm: startKm, durationMin: 0 };
          stretches.push(openStretch);
        }
        openStretch.endKm = endMs === move.endMs ? move.endKm : getDistanceAtTime(move, endMs);
        openStretch.durationMin += (endMs - clockMs) / MS_PER_MINUTE;
      }
      clockMs = endMs;
    }
  }
  return stretches;
}

const NIGHT_MESSAGES = {
  darkArrival: 'You will arrive after dark.',
  darkUnderway: 'You will be under way in the dark.',
};

/** Warns of the first dark stretch and of a dark arrival; a stretch that ends in a dark arrival is not named twice. */
export function listNightWarnings(
  route: TimeableRoute,
  { arrivalMs, moves }: RouteTiming,
  darkStretches: readonly DarkStretch[],
  getPosition: PositionLookup,
): Warning[] {
  if (arrivalMs === null) {
    return [];
  }

  function createWarning(
    reason: keyof typeof NIGHT_MESSAGES,
    { segmentIndex, startKm, endKm }: Omit<DarkStretch, 'durationMin'>,
  ): Warning {
    return {
      code: 'NIGHT',
      reason,
      message: NIGHT_MESSAGES[reason],
      isBlocking: false,
      segmentIndex,
      structureIndex: null,
      startKm,
      endKm,
      position: getPosition(startKm),
      name: route.segments[segmentIndex].name,
      required: null,
      available: null,
      noticeId: null,
    };
  }

  const { segmentIndex, endKm } = moves[moves.length - 1] ?? {
    segmentIndex: route.segments.length - 1,
    endKm: route.distanceKm,
  };
  const isArrivalDark = isSunDown(getPosition(endKm), arrivalMs);
  const firstStretch = darkStretches.find(stretch => !isArrivalDark || stretch.endKm < endKm);
  return [
    ...(firstStretch === undefined ? [] : [createWarning('darkUnderway', firstStretch)]),
    ...(isArrivalDark ? [createWarning('darkArrival', { segmentIndex, startKm: endKm, endKm })] : []),
  ];
}
