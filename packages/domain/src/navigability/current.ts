/** At or below this effective speed a stretch raises CURRENT. */
const MIN_HEADWAY_KMH = 2;

/** Speeds are compared in hundredths of a km/h, so that 6.2 - 4.2 is exactly 2. */
const SPEED_STEPS_PER_KMH = 100;

export interface CurrentVerdict {
  /** The cruise speed, capped by the speed limit. */
  waterSpeedKmh: number;
  effectiveSpeedKmh: number;
  /** `none` blocks the boat; `slow` only warns. */
  headway: 'normal' | 'slow' | 'none';
}

function classifyHeadway(effectiveSpeedKmh: number): CurrentVerdict['headway'] {
  if (effectiveSpeedKmh <= 0) {
    return 'none';
  }
  return effectiveSpeedKmh <= MIN_HEADWAY_KMH ? 'slow' : 'normal';
}

/** `flowKmh` is positive in the direction of travel. */
export function assessCurrent(cruiseKmh: number, speedLimitKmh: number | null, flowKmh: number): CurrentVerdict {
  const waterSpeedKmh = Math.min(cruiseKmh, speedLimitKmh ?? Infinity);
  const effectiveSpeedKmh = Math.round((waterSpeedKmh + flowKmh) * SPEED_STEPS_PER_KMH) / SPEED_STEPS_PER_KMH;
  return { waterSpeedKmh, effectiveSpeedKmh, headway: classifyHeadway(effectiveSpeedKmh) };
}
