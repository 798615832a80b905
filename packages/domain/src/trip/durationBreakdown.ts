import type { RouteResponse, RouteSegment } from '../route';
import { getTravelMin, LOCK_DURATION_MIN } from '../timing';

/** The first four add up to the route's duration. */
interface DurationBreakdown {
  /** The whole distance at cruise speed in still water. */
  cruisingMin: number;
  speedLimitMin: number;
  /** Negative when the current saves time. */
  currentMin: number;
  lockMin: number;
  waitMin: number;
}

function getStillWaterMin({ startKm, endKm, effectiveSpeedKmh, flowKmh }: RouteSegment): number {
  return getTravelMin(endKm - startKm, effectiveSpeedKmh - flowKmh);
}

/** The time that the current costs on a segment with headway; negative when it saves time. */
export function getCurrentDelayMin(segment: RouteSegment): number {
  return getTravelMin(segment.endKm - segment.startKm, segment.effectiveSpeedKmh) - getStillWaterMin(segment);
}

/** Returns null for a route without a duration. */
export function getDurationBreakdown(route: RouteResponse, cruiseKmh: number): DurationBreakdown | null {
  if (route.durationMin === null) {
    return null;
  }
  const sumSegments = (getMinutes: (segment: RouteSegment) => number): number =>
    route.segments.reduce((sum, segment) => sum + getMinutes(segment), 0);
  const cruisingMin = sumSegments(({ startKm, endKm }) => getTravelMin(endKm - startKm, cruiseKmh));
  return {
    cruisingMin,
    speedLimitMin: sumSegments(getStillWaterMin) - cruisingMin,
    currentMin: sumSegments(getCurrentDelayMin),
    lockMin: route.lockCount * LOCK_DURATION_MIN,
    waitMin: route.waitMin,
  };
}
