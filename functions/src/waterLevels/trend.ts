import { MS_PER_HOUR } from '@keelway/domain/time';
import type { WaterLevel } from '@keelway/domain/waterLevel';

import type { Reading } from '../feeds/gaugeFeed';

/** Smaller changes are waves, wash and rounding. */
const MIN_SIGNIFICANT_CHANGE_CM = 3;
const MIN_STEADY_PERIOD_MS = MS_PER_HOUR;

/**
 * Compares `latest` with the most recent reading that differs from it significantly. On a tidal gauge that is the last
 * few minutes' direction, and on a slow river that of several hours.
 */
export function computeTrend(latest: Reading, history: readonly Reading[]): WaterLevel['trend'] {
  const newestFirst = history.filter(reading => reading.timeMs < latest.timeMs).sort((a, b) => b.timeMs - a.timeMs);
  const reference = newestFirst.find(
    reading => Math.abs(latest.valueCm - reading.valueCm) >= MIN_SIGNIFICANT_CHANGE_CM,
  );
  if (reference) {
    return latest.valueCm > reference.valueCm ? 'rising' : 'falling';
  }
  return newestFirst.some(reading => latest.timeMs - reading.timeMs >= MIN_STEADY_PERIOD_MS) ? 'steady' : null;
}
