/** The lowest speed of Beaufort forces 1 to 12, in whole km/h. */
const BEAUFORT_THRESHOLDS_KMH = [1, 6, 12, 20, 29, 39, 50, 62, 75, 89, 103, 118];

export function getBeaufortForce(windKmh: number): number {
  return BEAUFORT_THRESHOLDS_KMH.filter(thresholdKmh => Math.round(windKmh) >= thresholdKmh).length;
}
