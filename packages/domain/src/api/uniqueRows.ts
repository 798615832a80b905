import type { z } from 'zod';

/** Returns a check that refuses each row whose key repeats an earlier row's. The issue is reported on `field`. */
export function createUniqueRowCheck<Row>(
  getKey: (row: Row) => string,
  field: string,
  message: string,
): (rows: Row[], context: z.RefinementCtx) => void {
  return (rows, context) => {
    const seenKeys = new Set<string>();
    rows.map(getKey).forEach((key, rowIndex) => {
      if (seenKeys.has(key)) {
        context.addIssue({ code: 'custom', path: [rowIndex, field], input: key, message });
      }
      seenKeys.add(key);
    });
  };
}
