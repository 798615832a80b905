import type { RouteResponse } from '../route';

export const LOCK_DURATION_MIN = 20;
export const OPENING_WAIT_MIN = 5;

const MINUTES_PER_HOUR = 60;

export function getTravelMin(lengthKm: number, speedKmh: number): number {
  return (lengthKm / speedKmh) * MINUTES_PER_HOUR;
}

/** Rounds to the precision that responses carry. */
export function roundMinutes(minutes: number): number {
  return Math.round(minutes * 10) / 10;
}

/** Returns length over effective speed plus the lock times, without waits; null when a segment has no headway. */
export function getDurationMin({
  segments,
  structures,
}: Pick<RouteResponse, 'segments' | 'structures'>): number | null {
  if (segments.some(segment => segment.effectiveSpeedKmh <= 0)) {
    return null;
  }
  const travelMin = segments.reduce(
    (sum, { startKm, endKm, effectiveSpeedKmh }) => sum + getTravelMin(endKm - startKm, effectiveSpeedKmh),
    0,
  );
  return roundMinutes(travelMin + LOCK_DURATION_MIN * structures.filter(({ kind }) => kind === 'lock').length);
}
