import type { PassingDimensions, Warning } from '../route';
import { type Dimension, getLargestFitM } from './verdict';

function getLargestPassingM(warnings: readonly Warning[], dimension: Dimension): number | null {
  const limitsM = warnings.flatMap(({ reason, available }) =>
    reason === dimension && available !== null ? [available] : [],
  );
  return limitsM.length === 0 ? null : getLargestFitM(dimension, Math.min(...limitsM));
}

/** Returns the largest boat that clears the blocking warnings; null if a smaller boat would be blocked as well. */
export function getPassingDimensions(warnings: readonly Warning[]): PassingDimensions | null {
  const blockingWarnings = warnings.filter(warning => warning.isBlocking);
  if (blockingWarnings.length === 0 || blockingWarnings.some(({ code }) => code === 'CLOSED' || code === 'CURRENT')) {
    return null;
  }
  const dimensions = {
    airDraftM: getLargestPassingM(blockingWarnings, 'height'),
    draftM: getLargestPassingM(blockingWarnings, 'depth'),
    beamM: getLargestPassingM(blockingWarnings, 'width'),
    lengthM: getLargestPassingM(blockingWarnings, 'length'),
  };
  return Object.values(dimensions).every(valueM => valueM === null || valueM > 0) ? dimensions : null;
}
