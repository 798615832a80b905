import { saveRouteEndpoint } from '@keelway/domain/savedRoute';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import { ROUTE_INSTANCE } from '../callable/instanceSizes';
import type { Dependencies } from '../dependencies';
import { saveRoute } from './saveRoute';

export function createSavedRouteFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    [saveRouteEndpoint.name]: createCallable({
      endpoint: saveRouteEndpoint,
      accessLevel: 'account',
      maxBodyBytes: 16 * 1024 * 1024,
      maxCallsPerMinute: 30,
      runtimeOptions: ROUTE_INSTANCE,
      handleRequest: async (request, caller) => ({ route: await saveRoute(dependencies, request, caller) }),
    }),
  };
}
