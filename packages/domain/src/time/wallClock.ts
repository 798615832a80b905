import { MS_PER_MINUTE } from './instant';

/** Returns a location's UTC offset at an instant. */
export type UtcOffsetLookup = (epochMs: number) => number;

// A wall-clock time is written as the epoch milliseconds at which a clock in UTC would show it.

export function toWallClockMs(epochMs: number, getOffsetMin: UtcOffsetLookup): number {
  return epochMs + getOffsetMin(epochMs) * MS_PER_MINUTE;
}

/** Reverses `toWallClockMs`, with the offset in force at the result, which differs across a daylight-saving change. */
export function fromWallClockMs(wallClockMs: number, getOffsetMin: UtcOffsetLookup): number {
  const estimateMs = wallClockMs - getOffsetMin(wallClockMs) * MS_PER_MINUTE;
  return wallClockMs - getOffsetMin(estimateMs) * MS_PER_MINUTE;
}
