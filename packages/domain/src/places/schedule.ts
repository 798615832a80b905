import type { Interval } from '../time';
import type { PoiSchedule } from './poiEndpoints';

export interface DaySchedule {
  day: Interval;
  /** Clipped to `day`. */
  openIntervals: Interval[];
  isOpen: boolean;
  /** When `isOpen` next changes; null if it does not within the schedule. */
  nextChangeMs: number | null;
}

/** Returns the local day that contains `nowMs`; null when the schedule does not cover it. */
export function getDaySchedule({ days, openIntervals }: PoiSchedule, nowMs: number): DaySchedule | null {
  const day = days.find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs);
  if (!day) {
    return null;
  }
  const nextInterval = openIntervals.find(interval => interval.endMs > nowMs);
  const isOpen = nextInterval !== undefined && nextInterval.startMs <= nowMs;
  const changeMs = (isOpen ? nextInterval.endMs : nextInterval?.startMs) ?? Infinity;
  return {
    day,
    openIntervals: openIntervals
      .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, day.startMs), endMs: Math.min(endMs, day.endMs) }))
      .filter(({ startMs, endMs }) => startMs < endMs),
    isOpen,
    nextChangeMs: changeMs < days[days.length - 1].endMs ? changeMs : null,
  };
}
