import type { HttpsFunction } from 'firebase-functions/https';

import { createAccountFunctions } from './account';
import type { Dependencies } from './dependencies';
import { createEntitlementFunctions } from './entitlement';
import { createFeedbackFunctions } from './feedback';
import { createPlaceFunctions } from './places';
import { createSavedRouteFunctions } from './savedRoutes';
import { createSignInFunctions } from './signIn';
import { createTileFunctions } from './tiles';

/**
 * Returns every function by its deployed name. Each instance loads this module, so a feature imports its heavy modules
 * with `import()` inside the handler that needs them.
 */
export function createFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    ...createAccountFunctions(dependencies),
    ...createEntitlementFunctions(dependencies),
    ...createFeedbackFunctions(dependencies),
    ...createPlaceFunctions(dependencies),
    ...createSavedRouteFunctions(dependencies),
    ...createSignInFunctions(dependencies),
    ...createTileFunctions(dependencies),
  };
}
