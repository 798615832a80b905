import { verifyPurchaseEndpoint } from '@keelway/domain/entitlement';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { verifyPurchase } from './verifyPurchase';

export function createEntitlementFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    [verifyPurchaseEndpoint.name]: createCallable({
      endpoint: verifyPurchaseEndpoint,
      accessLevel: 'account',
      maxCallsPerMinute: 30,
      handleRequest: async ({ receipt }, caller) => ({
        entitlement: await verifyPurchase(dependencies, receipt, caller),
      }),
    }),
  };
}
