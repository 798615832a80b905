import type { Clock } from '../../src/services/AppServices';

export interface FakeClock extends Clock {
  setTime(epochMs: number): void;
  advance(durationMs: number): void;
}

/** A clock that runs at the real rate and can be shifted. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    setTime(epochMs) {
      offsetMs = epochMs - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
