import type { HttpsFunction } from 'firebase-functions/https';

import type { Dependencies } from './dependencies';

/**
 * Returns every function by its deployed name. Each instance loads this module, so a feature imports its heavy modules
 * with `import()` inside the handler that needs them.
 */
export function createFunctions(_dependencies: Dependencies): Record<string, HttpsFunction> {
  return {};
}
