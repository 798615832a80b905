import type { HttpsFunction } from 'firebase-functions/https';

import { createAccountFunctions } from './account';
import { createAisFunctions } from './ais';
import type { Dependencies } from './dependencies';
import { createEntitlementFunctions } from './entitlement';
import { createFeedbackFunctions } from './feedback';
import { createFuelPriceFunctions } from './fuelPrices';
import { createNoticeFunctions } from './notices';
import { createOfflinePackFunctions } from './offlinePack';
import { createPlaceFunctions } from './places';
import { createRouteFunctions } from './route';
import { createSavedRouteFunctions } from './savedRoutes';
import { createSignInFunctions } from './signIn';
import { createTideFunctions } from './tides';
import { createTileFunctions } from './tiles';
import { createWaterLevelFunctions } from './waterLevels';
import { createWeatherFunctions } from './weather';

/**
 * Returns every function by its deployed name. Each instance loads this module, so a feature imports its heavy modules
 * with `import()` inside the handler that needs them.
 */
export function createFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    ...createAccountFunctions(dependencies),
    ...createEntitlementFunctions(dependencies),
    ...createFeedbackFunctions(dependencies),
    ...createOfflinePackFunctions(dependencies),
    ...createPlaceFunctions(dependencies),
    ...createRouteFunctions(dependencies),
    ...createSavedRouteFunctions(dependencies),
    ...createSignInFunctions(dependencies),
    ...createTileFunctions(dependencies),
    ...createAisFunctions(dependencies),
    ...createFuelPriceFunctions(dependencies),
    ...createNoticeFunctions(dependencies),
    ...createTideFunctions(dependencies),
    ...createWaterLevelFunctions(dependencies),
    ...createWeatherFunctions(dependencies),
  };
}
